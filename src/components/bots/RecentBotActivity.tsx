import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { BotActivity } from '../../api/bots';
import { spacing } from '../../theme';
import { Icon, SectionLabel, Surface, Text } from '../ui';
import { BotActivityRow } from './BotActivityRow';

const PREVIEW_ROW_COUNT = 3;

interface RecentBotActivityProps {
  activities: readonly BotActivity[];
  onOpen: () => void;
}

/** The newest entries. The newest refusal replaces the last row if it is not among them. */
function selectPreview(activities: readonly BotActivity[]): readonly BotActivity[] {
  const newest = activities.slice(0, PREVIEW_ROW_COUNT);
  const newestRefusal = activities.find(({ refusal }) => refusal !== null);
  return !newestRefusal || newest.includes(newestRefusal) ? newest : [...newest.slice(0, -1), newestRefusal];
}

export function RecentBotActivity({ activities, onOpen }: RecentBotActivityProps) {
  const { t } = useTranslation('bots');
  const hasActivities = activities.length > 0;

  return (
    <Surface onPress={hasActivities ? onOpen : undefined}>
      <View style={styles.header}>
        <SectionLabel style={styles.label}>{t('activity.title')}</SectionLabel>
        {hasActivities && <Icon name="chevron-forward" tone="tertiary" />}
      </View>
      <View style={styles.rows}>
        {selectPreview(activities).map((activity) => (
          <BotActivityRow key={activity.id} activity={activity} />
        ))}
        {!hasActivities && (
          <Text variant="small" tone="secondary">
            {t('activity.empty')}
          </Text>
        )}
      </View>
    </Surface>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center' },
  label: { flex: 1 },
  rows: { gap: spacing.sm },
});
