import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles, sizes } from '../../theme';

interface DividerProps {
  style?: StyleProp<ViewStyle>;
}

export function Divider({ style }: DividerProps) {
  const styles = useStyles();
  return <View style={[styles.divider, style]} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  divider: { height: sizes.border, backgroundColor: colors.border },
}));
