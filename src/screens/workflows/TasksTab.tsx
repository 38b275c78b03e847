import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { PageTitle, SegmentedControl } from '../../components/ui';
import { FinishedRuns } from '../../components/workflows/FinishedRuns';
import { OpenRuns } from '../../components/workflows/OpenRuns';
import { useHasRole } from '../../hooks/session/useCurrentEcosystem';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useOpenRunCount, type OpenRunScope } from '../../hooks/workflows/useRunLists';
import { createThemedStyles, spacing } from '../../theme';

type Segment = OpenRunScope | 'finished';

export function TasksTab() {
  const { t } = useTranslation('workflows');
  const styles = useStyles();
  const navigation = useAppNavigation();
  const segments: Segment[] = useHasRole('supervisor') ? ['mine', 'team', 'finished'] : ['mine', 'finished'];
  const [selectedSegment, setSelectedSegment] = useState<Segment>('mine');
  const segment = segments.includes(selectedSegment) ? selectedSegment : 'mine';
  const counts = { mine: useOpenRunCount('mine'), team: useOpenRunCount('team'), finished: 0 };

  return (
    <View style={styles.tab}>
      <PageTitle
        title={t('tasks.title')}
        actions={[
          { icon: 'add', label: t('newRun.title'), onPress: () => navigation.navigate('NewRun', {}) },
        ]}
      />
      <SegmentedControl
        label={t('tasks.title')}
        options={segments.map((value) => ({
          value,
          label: [t(`tasks.segments.${value}`), counts[value]].filter(Boolean).join(' '),
        }))}
        value={segment}
        onChange={setSelectedSegment}
        style={styles.control}
      />
      {segment === 'finished' ? <FinishedRuns /> : <OpenRuns key={segment} scope={segment} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tab: { flex: 1, backgroundColor: colors.background },
  control: { marginHorizontal: spacing.gutter, marginBottom: spacing.md },
}));
