import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { removeConversationMember, type Conversation } from '../../api/conversations';
import { saveConversation } from '../../hooks/conversations/conversationActions';
import { useHasRole } from '../../hooks/session/useCurrentEcosystem';
import { useCurrentUser } from '../../hooks/session/useSession';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { removeCachedConversation } from '../../sync/conversationCache';
import { spacing } from '../../theme';
import { ConfirmRequestSheet } from '../layout/ConfirmRequestSheet';
import { Button } from '../ui';
import { RestoreTopicButton } from './RestoreTopicButton';

export function InfoActions({ conversation }: { conversation: Conversation }) {
  const { t } = useTranslation('conversations');
  const navigation = useAppNavigation();
  const userId = useCurrentUser().id;
  const isSupervisor = useHasRole('supervisor');
  const [pendingAction, setPendingAction] = useState<'archive' | 'leave' | null>(null);
  const { id, kind, title, archived, isOpen, isDirect, memberCount } = conversation;

  async function leaveConversation() {
    await removeConversationMember(id, userId);
    navigation.popTo('Inbox');
    removeCachedConversation(conversation);
  }

  return (
    <View style={styles.actions}>
      {archived && <RestoreTopicButton conversationId={id} />}
      {kind === 'topic' && !archived && isSupervisor && (
        <Button
          label={t('archive.action')}
          icon="archive-outline"
          variant="secondary"
          size="regular"
          onPress={() => setPendingAction('archive')}
        />
      )}
      {!isOpen && !isDirect && (
        <Button
          label={t(`leave.action.${kind}`)}
          icon="exit-outline"
          variant="destructive"
          size="regular"
          onPress={() => setPendingAction('leave')}
        />
      )}
      {pendingAction === 'archive' && (
        <ConfirmRequestSheet
          title={t('archive.title', { title })}
          description={t('archive.message')}
          confirmLabel={t('archive.confirm')}
          confirmVariant="inverse"
          request={() => saveConversation(id, { archived: true })}
          onClose={() => setPendingAction(null)}
        />
      )}
      {pendingAction === 'leave' && (
        <ConfirmRequestSheet
          title={t('leave.title', { title })}
          description={t(memberCount === 1 ? 'leave.lastPersonMessage' : 'leave.message')}
          confirmLabel={t('leave.confirm')}
          confirmVariant="destructive"
          request={leaveConversation}
          onClose={() => setPendingAction(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ actions: { gap: spacing.sm, padding: spacing.gutter } });
