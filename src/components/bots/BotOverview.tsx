import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Bot, BotConversation } from '../../api/bots';
import type { useBotDiagnostics } from '../../hooks/bots/useBotDiagnostics';
import { useFormatter } from '../../utils/formatter';
import { Banner, ListRow, ListSkeleton, ScreenScrollView, Surface } from '../ui';
import { BotActivitySheet } from './BotActivitySheet';
import { BotChatsSheet } from './BotChatsSheet';
import { BotCommandsSheet } from './BotCommandsSheet';
import { BotHeading } from './BotHeading';
import { BotStatistics } from './BotStatistics';
import { HeartbeatRow } from './HeartbeatRow';
import { RecentBotActivity } from './RecentBotActivity';

interface BotOverviewProps {
  bot: Bot;
  diagnosticsQuery: ReturnType<typeof useBotDiagnostics>;
  isAppOffline: boolean;
  onOpenConversation: (conversation: BotConversation) => void;
  onOpenCardTemplates: () => void;
}

export function BotOverview(props: BotOverviewProps) {
  const { bot, diagnosticsQuery, isAppOffline, onOpenConversation, onOpenCardTemplates } = props;
  const { t } = useTranslation(['bots', 'common']);
  const { formatDateTime } = useFormatter();
  const [openSheet, setOpenSheet] = useState<'activity' | 'chats' | 'commands' | null>(null);
  const { data: diagnostics, error, errorUpdateCount, refetch } = diagnosticsQuery;
  // Each poll resets `error` while there is no data, which would bring the skeleton back.
  const hasFailed = errorUpdateCount > 0;
  const isActive = bot.status === 'active';
  const closeSheet = () => setOpenSheet(null);

  function openConversation(conversation: BotConversation) {
    closeSheet();
    onOpenConversation(conversation);
  }

  return (
    <ScreenScrollView>
      <BotHeading bot={bot} isAppOffline={isAppOffline} />
      {!isActive && <Banner icon="ban-outline" message={t('detail.revokedNotice')} />}
      {isActive && diagnostics?.previousSecretExpiresAt ? (
        <Banner
          icon="key-outline"
          message={t('detail.previousSecret', { time: formatDateTime(diagnostics.previousSecretExpiresAt) })}
        />
      ) : null}
      <BotStatistics
        lastSeenAt={diagnostics?.lastSeenAt ?? bot.lastSeenAt}
        typicalReplyMs={diagnostics?.typicalReplyMs ?? null}
        isStale={isAppOffline || !diagnostics || error !== null}
      />
      {diagnostics && (isActive || diagnostics.activities.length > 0) && (
        <RecentBotActivity activities={diagnostics.activities} onOpen={() => setOpenSheet('activity')} />
      )}
      {!diagnostics && hasFailed && (
        <Banner
          message={t('activity.loadFailed')}
          action={{ label: t('common:actions.retry'), onPress: () => void refetch() }}
        />
      )}
      {!diagnostics && !hasFailed && (
        <Surface isPadded={false}>
          <ListSkeleton rowCount={2} avatarShape="none" />
        </Surface>
      )}
      <Surface isPadded={false}>
        <ListRow
          icon="chatbubbles-outline"
          title={t('chats.title')}
          value={
            diagnostics && String(diagnostics.conversations.length + diagnostics.hiddenConversationCount)
          }
          isDisabled={!diagnostics}
          onPress={() => setOpenSheet('chats')}
        />
        <ListRow
          icon="code-slash-outline"
          title={t('commands.title')}
          value={String(bot.commands.length)}
          onPress={() => setOpenSheet('commands')}
        />
        {isActive && (
          <ListRow icon="speedometer-outline" title={t('detail.addCard')} onPress={onOpenCardTemplates} />
        )}
        {isActive && <HeartbeatRow bot={bot} />}
      </Surface>

      {openSheet === 'activity' && diagnostics && (
        <BotActivitySheet activities={diagnostics.activities} onClose={closeSheet} />
      )}
      {openSheet === 'chats' && diagnostics && (
        <BotChatsSheet diagnostics={diagnostics} onOpen={openConversation} onClose={closeSheet} />
      )}
      {openSheet === 'commands' && <BotCommandsSheet commands={bot.commands} onClose={closeSheet} />}
    </ScreenScrollView>
  );
}
