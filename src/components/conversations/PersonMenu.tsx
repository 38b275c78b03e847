import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  getConversationMembersQuery,
  removeConversationMember,
  type ConversationMember,
} from '../../api/conversations';
import { useOpenDirectChat } from '../../hooks/conversations/useOpenDirectChat';
import { updateCachedData } from '../../sync/cacheUpdates';
import { MenuSheet, type MenuItem } from '../ui';
import { ConfirmChangeSheet } from './ConfirmChangeSheet';

interface PersonMenuProps {
  conversationId: string;
  /** Null hides the menu. */
  person: ConversationMember | null;
  canRemove: boolean;
  onClose: () => void;
}

export function PersonMenu({ conversationId, person, canRemove, onClose }: PersonMenuProps) {
  const { t } = useTranslation(['conversations', 'common']);
  const openDirectChat = useOpenDirectChat();
  const [personToRemove, setPersonToRemove] = useState<ConversationMember | null>(null);

  async function removePerson(userId: string) {
    await removeConversationMember(conversationId, userId);
    updateCachedData(getConversationMembersQuery(conversationId).queryKey, (people) =>
      people.filter((other) => other.userId !== userId),
    );
  }

  function createItems({ userId }: ConversationMember): MenuItem[] {
    const items: MenuItem[] = [
      { label: t('info.message'), icon: 'chatbubble-outline', onPress: () => void openDirectChat(userId) },
    ];
    if (canRemove) {
      const onPress = () => setPersonToRemove(person);
      items.push({
        label: t('common:actions.remove'),
        icon: 'person-remove-outline',
        isDestructive: true,
        onPress,
      });
    }
    return items;
  }

  return (
    <>
      {person && (
        <MenuSheet isVisible onClose={onClose} title={person.displayName} items={createItems(person)} />
      )}
      {personToRemove && (
        <ConfirmChangeSheet
          title={t('remove.title', { name: personToRemove.displayName })}
          description={t('remove.personMessage')}
          confirmLabel={t('common:actions.remove')}
          applyChange={() => removePerson(personToRemove.userId)}
          onClose={() => setPersonToRemove(null)}
        />
      )}
    </>
  );
}
