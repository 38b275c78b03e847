import { millisecondsInMinute } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';

import { useAlarmCount, useAlarmHistory } from '../../hooks/alarms/useAlarmLists';
import { useBots } from '../../hooks/bots/useBots';
import { useCurrentEcosystem, useHasRole } from '../../hooks/session/useCurrentEcosystem';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useNow } from '../../hooks/useNow';
import { useFormatter } from '../../utils/formatter';
import { EmptyState } from '../ui';

/** The empty state of the open list, with the bots' status. Render it only while the data is live. */
export function NoOpenAlarms() {
  const { t } = useTranslation(['alarms', 'bots']);
  const navigation = useAppNavigation();
  const isAdmin = useHasRole('admin');
  const { formatAgo } = useFormatter();
  const nowMs = useNow(millisecondsInMinute);
  const bots = useBots(useCurrentEcosystem().id).data?.filter((bot) => bot.status === 'active');
  const lastResolvedAt = useAlarmHistory({}).data?.[0]?.resolvedAt;
  const shelvedCount = useAlarmCount('shelved').count;
  const offlineCount = bots?.filter((bot) => !bot.isOnline).length ?? 0;

  function describeMachines(count: number): string {
    if (count === 0) return t('empty.noMachines');
    return offlineCount > 0
      ? t('empty.machinesOffline', { count: offlineCount })
      : t('empty.machinesReporting', { count });
  }

  const sentences = [
    bots && describeMachines(bots.length),
    shelvedCount > 0 && t('empty.shelvedCount', { count: shelvedCount }),
    lastResolvedAt && t('empty.lastResolved', { ago: formatAgo(lastResolvedAt, nowMs) }),
  ];

  const registerAction = {
    icon: 'add',
    label: t('bots:register.title'),
    onPress: () => navigation.navigate('RegisterBot'),
  } as const;

  return (
    <EmptyState
      icon="shield-checkmark-outline"
      tone={offlineCount > 0 ? 'neutral' : 'ok'}
      title={t('empty.open')}
      message={sentences.filter(Boolean).join('\n')}
      action={isAdmin && bots?.length === 0 ? registerAction : undefined}
    />
  );
}
