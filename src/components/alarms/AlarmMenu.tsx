import { useTranslation } from 'react-i18next';

import type { Alarm } from '../../api/alarms';
import { performAlarmAction } from '../../hooks/alarms/alarmActions';
import { useBot } from '../../hooks/bots/useBots';
import { useHasRole } from '../../hooks/session/useCurrentEcosystem';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { needsAcknowledgement } from '../../utils/alarmRules';
import { MenuSheet, type MenuItem } from '../ui';
import type { AlarmSheetKind } from './AlarmActionSheet';

interface AlarmMenuProps {
  alarm: Alarm;
  onClose: () => void;
  onOpenSheet: (kind: AlarmSheetKind) => void;
}

export function AlarmMenu({ alarm, onClose, onOpenSheet }: AlarmMenuProps) {
  const { t } = useTranslation('alarms');
  const navigation = useAppNavigation();
  const isSupervisor = useHasRole('supervisor');
  const isBotOnline = useBot(alarm.ecosystemId, alarm.botId)?.isOnline ?? false;
  const isCritical = alarm.severity === 'critical';

  const acknowledgeItem: MenuItem = {
    label: t('actions.acknowledgeWithComment'),
    icon: 'checkmark-circle-outline',
    onPress: () => onOpenSheet('acknowledge'),
  };
  const memberItems: MenuItem[] = [
    { label: t('actions.comment'), icon: 'create-outline', onPress: () => onOpenSheet('comment') },
    {
      label: t('actions.openChat'),
      icon: 'chatbubbles-outline',
      onPress: () => navigation.navigate('Chat', { conversationId: alarm.conversationId }),
    },
  ];
  const supervisorItems: MenuItem[] = [
    alarm.shelvedUntil
      ? {
          label: t('actions.unshelve'),
          icon: 'return-up-back',
          onPress: () => void performAlarmAction(alarm.id, { kind: 'unshelve' }),
        }
      : {
          label: t('actions.shelve'),
          description: isCritical ? t('errors.alarm_not_shelvable') : undefined,
          icon: 'moon-outline',
          isDisabled: isCritical,
          onPress: () => onOpenSheet('shelve'),
        },
    {
      label: t('actions.close'),
      description: isBotOnline ? t('errors.alarm_bot_online') : undefined,
      icon: 'close-circle-outline',
      isDestructive: !isBotOnline,
      isDisabled: isBotOnline,
      onPress: () => onOpenSheet('close'),
    },
  ];

  const items = [
    ...(needsAcknowledgement(alarm) ? [acknowledgeItem] : []),
    ...memberItems,
    ...(isSupervisor && alarm.state !== 'resolved' ? supervisorItems : []),
  ];
  return <MenuSheet isVisible onClose={onClose} items={items} />;
}
