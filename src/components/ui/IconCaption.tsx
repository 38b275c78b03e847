import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface IconCaptionProps {
  icon: IconName;
  text: string;
}

export function IconCaption({ icon, text }: IconCaptionProps) {
  return (
    <View style={styles.row}>
      <Icon name={icon} size="sm" tone="tertiary" />
      <Text variant="small" tone="tertiary" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flexShrink: 1 },
});
