import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CardActionsState } from '../../hooks/cards/useCardActions';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import { spacing } from '../../theme';
import { Banner, SectionLabel, Skeleton, SkeletonGroup, Text } from '../ui';
import { ActionEntryRow } from './ActionEntryRow';

interface RecentActionsProps {
  state: CardActionsState;
  nowMs: number;
}

export function RecentActions({ state: { entries, query }, nowMs }: RecentActionsProps) {
  const { t } = useTranslation(['cards', 'common']);
  const listedEntries = entries.filter(({ userName, mayHaveRun }) => userName !== null || mayHaveRun);
  const retry = { label: t('common:actions.retry'), onPress: () => void query.refetch() };

  return (
    <View testID="recent-actions" style={styles.section}>
      <SectionLabel>{t('recentActions.title')}</SectionLabel>
      {listedEntries.map((entry) => (
        <ActionEntryRow key={entry.clientId} entry={entry} nowMs={nowMs} />
      ))}
      {query.data && listedEntries.length === 0 && (
        <Text variant="small" tone="secondary">
          {t('recentActions.empty')}
        </Text>
      )}
      {!query.data && query.error && <Banner message={getErrorMessage(query.error)} action={retry} />}
      {query.isPending && (
        <SkeletonGroup>
          <Skeleton width="70%" />
        </SkeletonGroup>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.md } });
