import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Bot } from '../../api/bots';
import type { Conversation } from '../../api/conversations';
import { useBots } from '../../hooks/bots/useBots';
import { addParticipants, removeBot } from '../../hooks/conversations/conversationActions';
import { useHasRole } from '../../hooks/session/useCurrentEcosystem';
import { useIsLive } from '../../hooks/useConnection';
import { spacing } from '../../theme';
import { ConfirmRequestSheet } from '../layout/ConfirmRequestSheet';
import { Avatar, IconButton, ListRow, ListSectionLabel, MenuSheet, showErrorToast } from '../ui';

export function InfoBots({ conversation }: { conversation: Conversation }) {
  const { t } = useTranslation(['conversations', 'common']);
  const { data: allBots = [] } = useBots(conversation.ecosystemId);
  const canManage = useHasRole('supervisor') && !conversation.archived;
  const isLive = useIsLive();
  const addition = useMutation({
    mutationFn: (botId: string) => addParticipants(conversation.id, { botIds: [botId] }),
    onError: showErrorToast,
  });
  const [isAdding, setIsAdding] = useState(false);
  const [botToRemove, setBotToRemove] = useState<Bot | null>(null);

  const bots = allBots.filter(({ id }) => conversation.botIds.includes(id));
  const candidates = canManage ? allBots.filter((bot) => bot.status === 'active' && !bots.includes(bot)) : [];
  if (bots.length === 0 && candidates.length === 0) return null;

  function getStateLabel({ status, isOnline }: Bot) {
    if (status === 'revoked') return t('info.botState.revoked');
    return isLive ? t(isOnline ? 'info.botState.online' : 'info.botState.offline') : undefined;
  }

  return (
    <>
      <ListSectionLabel>{t('info.bots')}</ListSectionLabel>
      {bots.map((bot) => (
        <ListRow
          key={bot.id}
          title={bot.name}
          subtitle={getStateLabel(bot)}
          leading={<Avatar kind="machine" />}
          trailing={
            canManage &&
            bot.id !== conversation.ownerBotId && (
              <IconButton
                icon="remove-circle-outline"
                tone="secondary"
                label={t('remove.label', { name: bot.name })}
                onPress={() => setBotToRemove(bot)}
                style={styles.removeButton}
              />
            )
          }
        />
      ))}
      {candidates.length > 0 && (
        <ListRow
          title={t('info.addBot')}
          tone="accent"
          leading={<Avatar kind="machine" icon="add" />}
          hasChevron={false}
          isDisabled={addition.isPending}
          onPress={() => setIsAdding(true)}
        />
      )}
      <MenuSheet
        isVisible={isAdding}
        onClose={() => setIsAdding(false)}
        title={t('info.addBot')}
        description={t('info.addBotHint')}
        items={candidates.map((bot) => ({
          label: bot.name,
          description: bot.description,
          icon: 'hardware-chip-outline',
          onPress: () => addition.mutate(bot.id),
        }))}
      />
      {botToRemove && (
        <ConfirmRequestSheet
          title={t('remove.title', { name: botToRemove.name })}
          description={t('remove.botMessage')}
          confirmLabel={t('common:actions.remove')}
          confirmVariant="destructive"
          request={() => removeBot(conversation.id, botToRemove.id)}
          onClose={() => setBotToRemove(null)}
        />
      )}
    </>
  );
}

// Aligns the icon with the chevrons of the other rows.
const styles = StyleSheet.create({ removeButton: { marginRight: -spacing.md } });
