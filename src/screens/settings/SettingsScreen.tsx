import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SignOutSheet } from '../../components/entry/SignOutSheet';
import { AppScreen } from '../../components/layout/AppScreen';
import { PersonHeading } from '../../components/members/PersonHeading';
import { NotificationSettings } from '../../components/push/NotificationSettings';
import { AboutSection } from '../../components/settings/AboutSection';
import { AppearanceSettings } from '../../components/settings/AppearanceSettings';
import { DisplayNameRow } from '../../components/settings/DisplayNameRow';
import { BottomBar, Button, ListRow, ScreenScrollView, Section, Surface } from '../../components/ui';
import { useCurrentUser } from '../../hooks/session/useSession';
import type { ScreenProps } from '../../navigation/routes';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { t } = useTranslation(['settings', 'entry', 'navigation']);
  const user = useCurrentUser();
  const [isSigningOut, setIsSigningOut] = useState(false);

  return (
    <AppScreen
      title={t('navigation:settings')}
      footer={
        <BottomBar>
          <Button
            label={t('entry:signOut.confirm')}
            icon="log-out-outline"
            variant="destructive"
            onPress={() => setIsSigningOut(true)}
          />
        </BottomBar>
      }
    >
      <ScreenScrollView>
        <PersonHeading displayName={user.displayName} userId={user.id} />
        <Surface isPadded={false}>
          <DisplayNameRow />
          <ListRow
            icon="key-outline"
            title={t('password.title')}
            hasDivider
            onPress={() => navigation.navigate('ChangePassword')}
          />
          <ListRow
            icon="phone-portrait-outline"
            title={t('devices.title')}
            onPress={() => navigation.navigate('Devices')}
          />
        </Surface>
        <AppearanceSettings />
        <NotificationSettings />
        {user.isServerAdmin && (
          <Section title={t('sections.serverAdmin')}>
            <Surface isPadded={false}>
              <ListRow
                icon="lock-open-outline"
                title={t('reset.title')}
                onPress={() => navigation.navigate('ResetPassword')}
              />
            </Surface>
          </Section>
        )}
        <AboutSection />
      </ScreenScrollView>
      <SignOutSheet isVisible={isSigningOut} onClose={() => setIsSigningOut(false)} />
    </AppScreen>
  );
}
