import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { getDeviceSessionsQuery, type DeviceSession } from '../../api/profile';
import { AppScreen } from '../../components/layout/AppScreen';
import { DeviceRow } from '../../components/settings/DeviceRow';
import {
  ListRow,
  ListSkeleton,
  QueryBoundary,
  ScreenScrollView,
  Section,
  Surface,
  Text,
} from '../../components/ui';

function DeviceList({ sessions }: { sessions: readonly DeviceSession[] }) {
  const { t } = useTranslation('settings');
  const currentSession = sessions.find(({ isCurrent }) => isCurrent);
  const otherSessions = sessions.filter(({ isCurrent }) => !isCurrent);

  return (
    <ScreenScrollView>
      <Section title={t('sections.phone')}>
        <Surface isPadded={false}>{currentSession && <DeviceRow session={currentSession} />}</Surface>
      </Section>
      <Section title={t('devices.others')}>
        <Surface isPadded={false}>
          {otherSessions.length === 0 && (
            <ListRow icon="checkmark-circle-outline" tone="secondary" title={t('devices.noOthers')} />
          )}
          {otherSessions.map((session, index) => (
            <DeviceRow key={session.id} session={session} hasDivider={index < otherSessions.length - 1} />
          ))}
        </Surface>
      </Section>
      <Text variant="small" tone="secondary">
        {t('devices.hint')}
      </Text>
    </ScreenScrollView>
  );
}

export function DevicesScreen() {
  const { t } = useTranslation('settings');
  const query = useQuery(getDeviceSessionsQuery());

  return (
    <AppScreen title={t('devices.title')}>
      <QueryBoundary query={query} skeleton={<ListSkeleton rowCount={3} avatarShape="none" />}>
        {(sessions) => <DeviceList sessions={sessions} />}
      </QueryBoundary>
    </AppScreen>
  );
}
