import type { BotKey, EcosystemKey, PersonKey } from './people.js';
import type { PhotoName } from './photos.js';

interface PersonMessageOptions {
  photo?: PhotoName;
  isPinned?: boolean;
  /** In a topic, a reply to the latest post. In a chat, a quote of the latest message that is no reply. */
  isReply?: boolean;
  /** The answer of the conversation's bot, for a command or a mention. */
  botReply?: string;
}

export interface PersonMessage extends PersonMessageOptions {
  time: number;
  sender: PersonKey;
  body: string;
}

export interface BotMessage {
  time: number;
  sender: 'bot';
  body: string;
}

export interface ConversationScript {
  ecosystem: EcosystemKey;
  kind: 'chat' | 'topic';
  /** Omitted for a direct chat. */
  title?: string;
  description?: string;
  /** The creator first. A conversation with only its creator is open to the ecosystem. */
  people: [PersonKey, ...PersonKey[]];
  bot?: BotKey;
  /** Archived after its last message. */
  isArchived?: boolean;
  /** Oldest first. */
  messages: (PersonMessage | BotMessage)[];
}

export function createMessage(
  time: number,
  sender: PersonKey,
  body: string,
  options: PersonMessageOptions = {},
): PersonMessage {
  return { time, sender, body, ...options };
}

export function createReply(time: number, sender: PersonKey, body: string): PersonMessage {
  return { time, sender, body, isReply: true };
}

export function createBotMessage(time: number, body: string): BotMessage {
  return { time, sender: 'bot', body };
}
