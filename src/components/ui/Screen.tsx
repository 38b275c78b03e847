import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, sizes } from '../../theme';

interface ScreenProps {
  /** A ScreenHeader and any strips under it. Spans the full width. */
  header?: ReactNode;
  /** A BottomBar. Spans the full width. */
  footer?: ReactNode;
  /** The vertical safe areas to keep clear. A tab inside the Inbox frame passes none. */
  edges?: readonly ('top' | 'bottom')[];
  /** Applies to the content column, which has no padding of its own. */
  style?: StyleProp<ViewStyle>;
  testID?: string;
  children: ReactNode;
}

export function Screen({ header, footer, edges = ['top', 'bottom'], style, testID, children }: ScreenProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const safeAreaPadding = {
    paddingTop: edges.includes('top') ? insets.top : 0,
    paddingBottom: edges.includes('bottom') ? insets.bottom : 0,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <View testID={testID} style={[styles.screen, safeAreaPadding]}>
      {header}
      <View style={[styles.content, style]}>{children}</View>
      {footer}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flex: 1, alignSelf: 'center', width: '100%', maxWidth: sizes.maxContentWidth },
}));
