import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsOffline } from '../../hooks/useConnection';
import { useOpenRuns, type OpenRunScope } from '../../hooks/workflows/useRunLists';
import { CardSkeleton, EmptyState, QueryBoundary } from '../ui';
import { RunList } from './RunList';

export function OpenRuns({ scope }: { scope: OpenRunScope }) {
  const { t } = useTranslation('workflows');
  const navigation = useAppNavigation();
  const query = useOpenRuns(scope);
  const isOffline = useIsOffline();

  const emptyState = isOffline ? (
    <EmptyState
      icon="cloud-offline-outline"
      title={t('tasks.empty.outdated.title')}
      message={t('tasks.empty.outdated.message')}
    />
  ) : (
    <EmptyState
      icon="checkbox-outline"
      title={t(`tasks.empty.${scope}.title`)}
      message={t(`tasks.empty.${scope}.message`)}
      action={{ label: t('tasks.start'), icon: 'add', onPress: () => navigation.navigate('NewRun', {}) }}
    />
  );

  return (
    <QueryBoundary query={query} skeleton={<CardSkeleton style={styles.skeleton} />}>
      {(runs) => <RunList runs={runs} emptyState={emptyState} />}
    </QueryBoundary>
  );
}

const styles = StyleSheet.create({ skeleton: { paddingTop: 0 } });
