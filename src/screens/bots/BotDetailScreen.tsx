import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { BotConversation } from '../../api/bots';
import { BotOverview } from '../../components/bots/BotOverview';
import { BotSecretView } from '../../components/bots/BotSecretView';
import { EditBotSheet } from '../../components/bots/EditBotSheet';
import { ReplaceSecretSheet, type ReplacedSecret } from '../../components/bots/ReplaceSecretSheet';
import { RevokeBotSheet } from '../../components/bots/RevokeBotSheet';
import { AppScreen } from '../../components/layout/AppScreen';
import { Banner, BottomBar, Button, ButtonRow, EmptyState, QueryBoundary } from '../../components/ui';
import { useBotDiagnostics } from '../../hooks/bots/useBotDiagnostics';
import { useBots } from '../../hooks/bots/useBots';
import { useCurrentEcosystem } from '../../hooks/session/useCurrentEcosystem';
import { useIsOffline } from '../../hooks/useConnection';
import type { ScreenProps } from '../../navigation/routes';

export function BotDetailScreen({ navigation, route }: ScreenProps<'BotDetail'>) {
  const { t } = useTranslation('bots');
  const { botId } = route.params;
  const botsQuery = useBots(useCurrentEcosystem().id);
  const diagnosticsQuery = useBotDiagnostics(botId);
  const isOffline = useIsOffline();
  const [openSheet, setOpenSheet] = useState<'edit' | 'replaceSecret' | 'revoke' | null>(null);
  const [replaced, setReplaced] = useState<ReplacedSecret | null>(null);
  const bot = botsQuery.data?.find(({ id }) => id === botId);
  const isActive = bot?.status === 'active';
  const closeSheet = () => setOpenSheet(null);

  function showSecret(result: ReplacedSecret) {
    closeSheet();
    setReplaced(result);
    void diagnosticsQuery.refetch();
  }

  function openConversation({ id, kind }: BotConversation) {
    navigation.navigate(kind === 'topic' ? 'Topic' : 'Chat', { conversationId: id });
  }

  if (replaced) {
    return (
      <BotSecretView
        title={t('replace.done')}
        botName={replaced.bot.name}
        secret={replaced.secret}
        onDone={() => setReplaced(null)}
      >
        <Banner
          message={t(replaced.gracePeriodHours > 0 ? 'replace.oldSecretWorks' : 'replace.oldSecretEnded')}
        />
      </BotSecretView>
    );
  }

  return (
    <AppScreen
      title={t('detail.title')}
      actions={
        isActive
          ? [{ icon: 'create-outline', label: t('detail.edit'), onPress: () => setOpenSheet('edit') }]
          : []
      }
      footer={
        isActive ? (
          <BottomBar>
            <ButtonRow>
              <Button
                label={t('replace.title')}
                variant="secondary"
                onPress={() => setOpenSheet('replaceSecret')}
              />
              <Button
                label={t('revoke.title')}
                variant="destructive"
                onPress={() => setOpenSheet('revoke')}
              />
            </ButtonRow>
          </BottomBar>
        ) : undefined
      }
    >
      <QueryBoundary query={botsQuery}>
        {() =>
          bot ? (
            <BotOverview
              bot={bot}
              diagnosticsQuery={diagnosticsQuery}
              isAppOffline={isOffline}
              onOpenConversation={openConversation}
              onOpenCardTemplates={() => navigation.navigate('CardTemplates')}
            />
          ) : (
            <EmptyState icon="help-circle-outline" title={t('detail.notFound')} />
          )
        }
      </QueryBoundary>
      {bot && openSheet === 'edit' && <EditBotSheet bot={bot} onClose={closeSheet} />}
      {bot && openSheet === 'revoke' && <RevokeBotSheet bot={bot} onClose={closeSheet} />}
      {openSheet === 'replaceSecret' && (
        <ReplaceSecretSheet
          botId={botId}
          hasValidPreviousSecret={Boolean(diagnosticsQuery.data?.previousSecretExpiresAt)}
          onReplaced={showSecret}
          onClose={closeSheet}
        />
      )}
    </AppScreen>
  );
}
