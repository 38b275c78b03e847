import type { Conversation } from '../../api/conversations';
import { Avatar } from '../ui';

interface ConversationAvatarProps {
  conversation: Pick<Conversation, 'kind' | 'title' | 'ownerBotId' | 'archived'>;
  size?: 'md' | 'lg';
}

export function ConversationAvatar({ conversation, size }: ConversationAvatarProps) {
  if (conversation.kind === 'topic') {
    const icon = conversation.archived ? 'archive-outline' : 'albums-outline';
    return <Avatar icon={icon} size={size} />;
  }
  return (
    <Avatar kind={conversation.ownerBotId ? 'machine' : 'person'} name={conversation.title} size={size} />
  );
}
