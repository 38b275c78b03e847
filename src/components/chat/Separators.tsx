import { millisecondsInMinute } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useNow } from '../../hooks/useNow';
import { createThemedStyles, sizes, spacing } from '../../theme';
import { useFormatter } from '../../utils/formatter';
import { Text } from '../ui';

export function DaySeparator({ time }: { time: string }) {
  const styles = useStyles();
  const { formatDay } = useFormatter();
  const nowMs = useNow(millisecondsInMinute);
  return (
    <Text role="heading" variant="caption" tone="tertiary" align="center" style={styles.day}>
      {formatDay(time, nowMs)}
    </Text>
  );
}

export function UnreadSeparator() {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  return (
    <View style={styles.unread}>
      <View style={styles.line} />
      <Text role="heading" variant="caption" weight="medium" tone="accent">
        {t('stream.newMessages')}
      </Text>
      <View style={styles.line} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  day: { paddingTop: spacing.lg },
  unread: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.gutter,
  },
  line: { flex: 1, height: sizes.border, backgroundColor: colors.accent },
}));
