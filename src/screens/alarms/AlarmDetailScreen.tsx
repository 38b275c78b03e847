import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AlarmActionBar } from '../../components/alarms/AlarmActionBar';
import { AlarmActionSheet, type AlarmSheetKind } from '../../components/alarms/AlarmActionSheet';
import { AlarmDetailContent } from '../../components/alarms/AlarmDetailContent';
import { AlarmHeader } from '../../components/alarms/AlarmHeader';
import { AlarmMenu } from '../../components/alarms/AlarmMenu';
import { CriticalAlarmStrip } from '../../components/alarms/CriticalAlarmStrip';
import { AppScreen } from '../../components/layout/AppScreen';
import { CardSkeleton, QueryBoundary } from '../../components/ui';
import { useAlarm } from '../../hooks/alarms/useAlarm';
import type { ScreenProps } from '../../navigation/routes';

export function AlarmDetailScreen({ route, navigation }: ScreenProps<'AlarmDetail'>) {
  const { t } = useTranslation('alarms');
  const { alarm, detailQuery } = useAlarm(route.params.alarmId);
  const [openSheet, setOpenSheet] = useState<AlarmSheetKind | 'menu' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  if (!alarm) {
    return (
      <AppScreen title={t('detail.title')} hidesAlarmStrip>
        <QueryBoundary query={detailQuery} skeleton={<CardSkeleton />} />
      </AppScreen>
    );
  }

  return (
    <AppScreen
      header={
        <AlarmHeader
          alarm={alarm}
          onBack={() => navigation.goBack()}
          onOpenMenu={() => setOpenSheet('menu')}
        />
      }
      footer={
        <>
          <CriticalAlarmStrip isOnScreen={({ id }) => id === alarm.id} />
          <AlarmActionBar alarm={alarm} onOpenSheet={setOpenSheet} />
        </>
      }
      edges={['bottom']}
      hidesAlarmStrip
      testID="alarm-detail"
    >
      <AlarmDetailContent alarm={alarm} detailQuery={detailQuery} />
      {openSheet === 'menu' && <AlarmMenu alarm={alarm} onClose={closeSheet} onOpenSheet={setOpenSheet} />}
      {openSheet && openSheet !== 'menu' && (
        <AlarmActionSheet alarmId={alarm.id} kind={openSheet} onClose={closeSheet} />
      )}
    </AppScreen>
  );
}
