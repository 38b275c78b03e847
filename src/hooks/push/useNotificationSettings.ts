import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { sendTestAlarm, updateNotificationSettings } from '../../api/push';
import { showToast } from '../../components/ui';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import { setCurrentUser } from '../../stores/sessionStore';
import { useCurrentUser } from '../session/useSession';

function showFailure(error: unknown): void {
  showToast(getErrorMessage(error), { tone: 'critical' });
}

export function useNotificationSettings() {
  const { t } = useTranslation('push');
  const { notificationSettings } = useCurrentUser();
  const update = useMutation({
    mutationFn: updateNotificationSettings,
    scope: { id: 'notificationSettings' },
    onSuccess: setCurrentUser,
    onError: showFailure,
  });
  const testAlarm = useMutation({
    mutationFn: sendTestAlarm,
    onSuccess: () => showToast(t('testAlarm.sent'), { tone: 'ok' }),
    onError: showFailure,
  });

  return {
    settings: { ...notificationSettings, ...(update.isPending && update.variables) },
    updateSettings: update.mutate,
    sendTestAlarm: () => testAlarm.mutate(),
    isSendingTestAlarm: testAlarm.isPending,
  };
}
