import { useTranslation } from 'react-i18next';

import type { BotConversation, BotDiagnostics } from '../../api/bots';
import { ListRow, ListSheet } from '../ui';

interface BotChatsSheetProps {
  diagnostics: BotDiagnostics;
  onOpen: (conversation: BotConversation) => void;
  onClose: () => void;
}

export function BotChatsSheet({ diagnostics, onOpen, onClose }: BotChatsSheetProps) {
  const { t } = useTranslation(['bots', 'common']);
  const { conversations, hiddenConversationCount } = diagnostics;

  return (
    <ListSheet
      isVisible
      closeLabel={t('common:actions.close')}
      title={t('chats.title')}
      description={t('chats.hint')}
      onClose={onClose}
    >
      {conversations.map((conversation) => (
        <ListRow
          key={conversation.id}
          icon={conversation.kind === 'topic' ? 'albums-outline' : 'chatbubbles-outline'}
          title={conversation.title}
          onPress={() => onOpen(conversation)}
        />
      ))}
      {hiddenConversationCount > 0 && (
        <ListRow
          icon="lock-closed-outline"
          tone="secondary"
          title={t('chats.hidden', { count: hiddenConversationCount })}
        />
      )}
    </ListSheet>
  );
}
