import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { sendTestAlarm, updateNotificationSettings } from '../../api/push';
import { showErrorToast, showToast } from '../../components/ui';
import { setCurrentUser } from '../../stores/sessionStore';
import { useCurrentUser } from '../session/useSession';

export function useNotificationSettings() {
  const { t } = useTranslation('push');
  const { notificationSettings } = useCurrentUser();
  const update = useMutation({
    mutationFn: updateNotificationSettings,
    scope: { id: 'notificationSettings' },
    onSuccess: setCurrentUser,
    onError: showErrorToast,
  });
  const testAlarm = useMutation({
    mutationFn: sendTestAlarm,
    onSuccess: () => showToast(t('testAlarm.sent'), { tone: 'ok' }),
    onError: showErrorToast,
  });

  return {
    settings: { ...notificationSettings, ...(update.isPending && update.variables) },
    updateSettings: update.mutate,
    sendTestAlarm: () => testAlarm.mutate(),
    isSendingTestAlarm: testAlarm.isPending,
  };
}
