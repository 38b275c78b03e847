import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import type { AlarmListName } from '../../api/alarms';
import { AlarmHistory } from '../../components/alarms/AlarmHistory';
import { CriticalAlarmStrip } from '../../components/alarms/CriticalAlarmStrip';
import { UnresolvedAlarms } from '../../components/alarms/UnresolvedAlarms';
import { PushBanner } from '../../components/push/PushBanner';
import { PageTitle, SegmentedControl } from '../../components/ui';
import { useAlarmCount } from '../../hooks/alarms/useAlarmLists';
import { useCurrentEcosystem } from '../../hooks/session/useCurrentEcosystem';
import { createThemedStyles, spacing } from '../../theme';

type Segment = AlarmListName | 'history';

/** Scrolled further than this, the first row is out of sight. */
const FIRST_ROW_HEIGHT = 150;

export function AlarmsTab() {
  const { t } = useTranslation('alarms');
  const styles = useStyles();
  const ecosystem = useCurrentEcosystem();
  const [segment, setSegment] = useState<Segment>('open');
  const [isScrolled, setIsScrolled] = useState(false);
  const counts = { open: useAlarmCount('open').count, shelved: useAlarmCount('shelved').count, history: 0 };

  const options = (['open', 'shelved', 'history'] as const).map((value) => ({
    value,
    label: [t(`segments.${value}`), counts[value]].filter(Boolean).join(' '),
  }));

  function selectSegment(value: Segment) {
    if (value !== segment) setIsScrolled(false);
    setSegment(value);
  }

  return (
    <View style={styles.tab}>
      <ScrollView alwaysBounceVertical={false} style={styles.heading}>
        <PageTitle title={t('title')} />
        <PushBanner style={styles.control} />
      </ScrollView>
      <SegmentedControl
        label={t('title')}
        options={options}
        value={segment}
        onChange={selectSegment}
        style={styles.control}
      />
      <View style={styles.tab}>
        {segment === 'history' ? (
          <AlarmHistory />
        ) : (
          <UnresolvedAlarms
            key={segment}
            listName={segment}
            onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > FIRST_ROW_HEIGHT)}
          />
        )}
      </View>
      {/* Below the list, where its appearance moves no row. */}
      <CriticalAlarmStrip
        isOnScreen={(alarm) => alarm.ecosystemId === ecosystem.id && segment === 'open' && !isScrolled}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tab: { flex: 1, backgroundColor: colors.background },
  // With large text on a small phone, the banner would otherwise fill the screen.
  heading: { flexGrow: 0, flexShrink: 0, maxHeight: '45%' },
  control: { marginHorizontal: spacing.gutter, marginBottom: spacing.md },
}));
