import { useQuery } from '@tanstack/react-query';
import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';

import { getServerInfoQuery } from '../../api/profile';
import { useSession } from '../../hooks/session/useSession';
import { MISSING_VALUE } from '../../utils/numberFormatter';
import { ListRow, Section, Surface } from '../ui';

export function AboutSection() {
  const { t } = useTranslation('settings');
  const { serverAddress } = useSession();
  const { data: serverInfo } = useQuery(getServerInfoQuery());

  return (
    <Section title={t('sections.about')}>
      <Surface isPadded={false}>
        <ListRow icon="globe-outline" title={t('about.server')} subtitle={serverAddress} hasDivider />
        <ListRow
          icon="server-outline"
          title={t('about.serverVersion')}
          value={serverInfo?.version ?? MISSING_VALUE}
          hasDivider
        />
        <ListRow
          icon="phone-portrait-outline"
          title={t('about.appVersion')}
          value={Constants.expoConfig?.version ?? MISSING_VALUE}
        />
      </Surface>
    </Section>
  );
}
