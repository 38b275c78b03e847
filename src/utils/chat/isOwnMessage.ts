import type { Message } from '../../api/messages';

export function isOwnMessage(message: Message, userId: string | undefined): boolean {
  return message.senderType === 'user' && message.senderId === userId;
}
