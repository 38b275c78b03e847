import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ConversationMember } from '../../api/conversations';
import { removePerson } from '../../hooks/conversations/conversationActions';
import { useOpenDirectChat } from '../../hooks/conversations/useOpenDirectChat';
import { ConfirmRequestSheet } from '../layout/ConfirmRequestSheet';
import { MenuSheet, type MenuItem } from '../ui';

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
        <ConfirmRequestSheet
          title={t('remove.title', { name: personToRemove.displayName })}
          description={t('remove.personMessage')}
          confirmLabel={t('common:actions.remove')}
          confirmVariant="destructive"
          request={() => removePerson(conversationId, personToRemove.userId)}
          onClose={() => setPersonToRemove(null)}
        />
      )}
    </>
  );
}
