import { useTranslation } from 'react-i18next';

import { openAlarm } from '../../hooks/alarms/alarmActions';
import { useAlarm } from '../../hooks/alarms/useAlarm';
import { useCurrentEcosystem } from '../../hooks/session/useCurrentEcosystem';
import { ListRow, Skeleton, SkeletonGroup, Surface } from '../ui';
import { AlarmCard } from './AlarmCard';

interface AlarmMessageProps {
  alarmId: string;
  /** The message's text, shown when the alarm cannot be loaded. */
  body?: string;
  onLongPress?: () => void;
}

/** An alarm's message in its bot's chat. It follows the alarm's state. */
export function AlarmMessage({ alarmId, body, onLongPress }: AlarmMessageProps) {
  const { t } = useTranslation('alarms');
  const ecosystem = useCurrentEcosystem();
  const { alarm, detailQuery } = useAlarm(alarmId);
  if (alarm) return <AlarmCard alarm={alarm} onLongPress={onLongPress} />;

  if (detailQuery.isError) {
    return (
      <Surface isPadded={false}>
        <ListRow
          icon="notifications-outline"
          title={body ?? t('detail.title')}
          subtitle={t('stateUnknown')}
          onPress={() => openAlarm({ id: alarmId, ecosystemId: ecosystem.id })}
          onLongPress={onLongPress}
        />
      </Surface>
    );
  }
  return (
    <SkeletonGroup>
      <Surface>
        <Skeleton width="30%" />
        <Skeleton width="55%" height={24} />
        <Skeleton width="75%" />
        <Skeleton width="45%" />
      </Surface>
    </SkeletonGroup>
  );
}
