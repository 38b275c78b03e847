import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { BotList } from '../../components/bots/BotList';
import { AppScreen } from '../../components/layout/AppScreen';
import { BottomBar, Button, ListSkeleton, QueryBoundary } from '../../components/ui';
import { useBots } from '../../hooks/bots/useBots';
import { useCurrentEcosystem } from '../../hooks/session/useCurrentEcosystem';
import { useIsOffline } from '../../hooks/useConnection';
import type { ScreenProps } from '../../navigation/routes';

export function BotsScreen({ navigation }: ScreenProps<'Bots'>) {
  const { t } = useTranslation('bots');
  const ecosystem = useCurrentEcosystem();
  const botsQuery = useBots(ecosystem.id);
  const isOffline = useIsOffline();
  const openBot = useCallback((botId: string) => navigation.navigate('BotDetail', { botId }), [navigation]);

  return (
    <AppScreen
      title={t('list.title')}
      subtitle={ecosystem.name}
      footer={
        <BottomBar>
          <Button label={t('register.title')} icon="add" onPress={() => navigation.navigate('RegisterBot')} />
        </BottomBar>
      }
    >
      <QueryBoundary query={botsQuery} skeleton={<ListSkeleton avatarShape="square" />}>
        {(bots) => <BotList bots={bots} isAppOffline={isOffline} onOpen={openBot} />}
      </QueryBoundary>
    </AppScreen>
  );
}
