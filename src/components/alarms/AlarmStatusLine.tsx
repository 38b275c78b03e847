import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { AlarmStatus } from '../../hooks/alarms/useAlarmStatus';
import { spacing } from '../../theme';
import { Icon, Text } from '../ui';

interface AlarmStatusLineProps {
  status: AlarmStatus;
  style?: StyleProp<ViewStyle>;
}

export function AlarmStatusLine({ status, style }: AlarmStatusLineProps) {
  return (
    <View style={[styles.line, style]}>
      <Icon name={status.icon} size="sm" tone={status.tone} />
      <Text variant="small" tone="secondary" numberOfLines={2} style={styles.text}>
        {status.text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
});
