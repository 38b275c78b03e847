import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { usePushUnavailableReason } from '../../hooks/push/usePushUnavailableReason';
import { openSystemSettings } from '../../utils/openSystemSettings';
import { Banner } from '../ui';

interface PushBannerProps {
  style?: StyleProp<ViewStyle>;
}

/** Shows why alarms will not arrive while the app is closed. Renders nothing when they will. */
export function PushBanner({ style }: PushBannerProps) {
  const { t } = useTranslation('push');
  const reason = usePushUnavailableReason();
  if (!reason) return null;

  return (
    <Banner
      tone="warning"
      icon="notifications-off-outline"
      message={t(`problems.${reason}`)}
      action={
        reason === 'permissionDenied' ? { label: t('openSettings'), onPress: openSystemSettings } : undefined
      }
      style={style}
    />
  );
}
