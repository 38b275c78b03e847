import { useTranslation } from 'react-i18next';

import { useNotificationSettings } from '../../hooks/push/useNotificationSettings';
import { Button, Section, Surface, SwitchRow } from '../ui';
import { PushBanner } from './PushBanner';

const TOGGLES = [
  { setting: 'warning', icon: 'warning-outline' },
  { setting: 'info', icon: 'information-circle-outline' },
  { setting: 'messages', icon: 'chatbubble-outline' },
] as const;

/** The notifications section of the Settings screen. */
export function NotificationSettings() {
  const { t } = useTranslation('push');
  const { settings, updateSettings, sendTestAlarm, isSendingTestAlarm } = useNotificationSettings();

  return (
    <Section title={t('settings.heading')}>
      <PushBanner />
      <Surface isPadded={false}>
        <SwitchRow
          icon="alert-circle-outline"
          title={t('settings.critical.title')}
          subtitle={t('settings.critical.subtitle')}
          value
          hasDivider
        />
        {TOGGLES.map(({ setting, icon }, index) => (
          <SwitchRow
            key={setting}
            icon={icon}
            title={t(`settings.${setting}.title`)}
            subtitle={t(`settings.${setting}.subtitle`)}
            value={settings[setting]}
            onChange={(isOn) => updateSettings({ [setting]: isOn })}
            hasDivider={index < TOGGLES.length - 1}
          />
        ))}
      </Surface>
      <Button
        variant="secondary"
        icon="notifications-outline"
        label={t('testAlarm.send')}
        isBusy={isSendingTestAlarm}
        onPress={sendTestAlarm}
      />
    </Section>
  );
}
