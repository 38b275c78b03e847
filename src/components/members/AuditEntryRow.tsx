import { millisecondsInMinute } from 'date-fns/constants';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { AuditEntry } from '../../api/ecosystemSettings';
import { useAuditText } from '../../hooks/members/useAuditText';
import { useNow } from '../../hooks/useNow';
import { createThemedStyles, sizes, spacing } from '../../theme';
import { useFormatter } from '../../utils/formatter';
import { Icon, Text, type IconName } from '../ui';

const ICONS_BY_ACTION_PREFIX: [string, IconName][] = [
  ['member_', 'person-outline'],
  ['invite_', 'key-outline'],
  ['password_', 'key-outline'],
  ['bot_', 'hardware-chip-outline'],
  ['workflow_', 'list-outline'],
  ['card_', 'grid-outline'],
];

interface AuditEntryRowProps {
  entry: AuditEntry;
}

export const AuditEntryRow = memo(function AuditEntryRow({ entry }: AuditEntryRowProps) {
  const { t } = useTranslation('members');
  const styles = useStyles();
  const { formatDateTime } = useFormatter();
  const nowMs = useNow(millisecondsInMinute);
  const text = useAuditText(entry);
  const icon = ICONS_BY_ACTION_PREFIX.find(([prefix]) => entry.action.startsWith(prefix))?.[1];

  return (
    <View accessible style={styles.row}>
      <Icon name={icon ?? 'options-outline'} tone="secondary" />
      <View style={styles.texts}>
        <Text variant="small">{text}</Text>
        <Text variant="caption" tone="tertiary">
          {t('log.author', {
            name: entry.actorName ?? t('log.serverCommand'),
            time: formatDateTime(entry.createdAt, nowMs),
          })}
        </Text>
      </View>
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.row,
    marginHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
    borderBottomWidth: sizes.border,
    borderBottomColor: colors.border,
  },
  texts: { flex: 1, gap: spacing.xs },
}));
