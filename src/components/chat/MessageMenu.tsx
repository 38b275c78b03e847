import { useTranslation } from 'react-i18next';

import type { Conversation } from '../../api/conversations';
import type { Message } from '../../api/messages';
import { pinMessage } from '../../hooks/chat/pinMessage';
import { useHasRole } from '../../hooks/session/useCurrentEcosystem';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { getMessagePreview } from '../../utils/chat/messagePreview';
import { copyText, MenuSheet, type MenuItem } from '../ui';

interface MessageMenuProps {
  message: Message;
  conversation: Conversation;
  /** Absent for the post of an open thread, which every message there replies to. */
  onReply?: (message: Message) => void;
  onClose: () => void;
}

export function MessageMenu({ message, conversation, onReply, onClose }: MessageMenuProps) {
  const { t } = useTranslation('chat');
  const navigation = useAppNavigation();
  const isSupervisor = useHasRole('supervisor');
  const isWritable = !conversation.archived;
  const isPost = conversation.kind === 'topic' && message.parentId === null;

  const items: (MenuItem | false)[] = [
    isWritable &&
      onReply !== undefined && {
        label: t('menu.reply'),
        icon: 'arrow-undo-outline',
        onPress: () => onReply(message),
      },
    message.body !== '' && {
      label: t('menu.copy'),
      icon: 'copy-outline',
      onPress: () => void copyText(message.body),
    },
    isSupervisor &&
      isWritable &&
      isPost && {
        label: t(message.pinned ? 'menu.unpin' : 'menu.pin'),
        icon: 'pin-outline',
        onPress: () => pinMessage(message, !message.pinned),
      },
    isSupervisor && {
      label: t('menu.createTask'),
      icon: 'checkbox-outline',
      onPress: () => navigation.navigate('NewRun', { sourceMessageId: message.id }),
    },
  ];

  return (
    <MenuSheet
      isVisible
      onClose={onClose}
      title={message.senderName}
      description={getMessagePreview(message, t)}
      items={items.filter((item) => item !== false)}
    />
  );
}
