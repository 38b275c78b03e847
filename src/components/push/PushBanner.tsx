import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { usePushProblem } from '../../hooks/push/usePushProblem';
import { openSystemSettings } from '../../utils/openSystemSettings';
import { Banner } from '../ui';

interface PushBannerProps {
  style?: StyleProp<ViewStyle>;
}

/** Says why alarms will not arrive while the app is closed. Renders nothing when they will. */
export function PushBanner({ style }: PushBannerProps) {
  const { t } = useTranslation('push');
  const problem = usePushProblem();
  if (!problem) return null;

  return (
    <Banner
      tone="warning"
      icon="notifications-off-outline"
      message={t(`problems.${problem}`)}
      action={
        problem === 'permissionDenied' ? { label: t('openSettings'), onPress: openSystemSettings } : undefined
      }
      style={style}
    />
  );
}
