import { StyleSheet, View } from 'react-native';

import { radii, spacing, useTheme } from '../../theme';
import { LineIcon, statusIcons, Text, useIosAnnouncement } from '../ui';

interface EntryNoticeProps {
  tone: 'critical' | 'info';
  title: string;
  hint?: string;
}

export function EntryNotice({ tone, title, hint }: EntryNoticeProps) {
  const { colors } = useTheme();
  useIosAnnouncement([title, hint].filter(Boolean).join('. '));

  return (
    <View role="alert" aria-live="polite" style={[styles.notice, { backgroundColor: colors.tint[tone] }]}>
      <LineIcon name={statusIcons[tone]} tone={tone} />
      <View style={styles.texts}>
        <Text variant="small" weight="semibold" tone={tone}>
          {title}
        </Text>
        {hint ? (
          <Text variant="small" tone={tone}>
            {hint}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: spacing.md, padding: spacing.md, borderRadius: radii.control },
  texts: { flex: 1, gap: spacing.xxs },
});
