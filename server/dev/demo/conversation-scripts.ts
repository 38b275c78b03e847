import type { demoPeople, EcosystemKey } from './people.js';

export type PersonKey = keyof typeof demoPeople;

export interface ScriptMessage {
  minutesAgo: number;
  sender: PersonKey;
  body: string;
  hasPhoto?: boolean;
  isPinned?: boolean;
  /** In a topic, a reply to the latest post. In a chat, a quote of the message before. */
  isReply?: boolean;
}

export interface ConversationScript {
  ecosystem: EcosystemKey;
  kind: 'chat' | 'topic';
  /** Omitted for a direct chat. */
  title?: string;
  description?: string;
  /** The creator first. A conversation with only its creator is open to the ecosystem. */
  people: [PersonKey, ...PersonKey[]];
  hasPressBot?: boolean;
  isArchived?: boolean;
  /** The number of final messages that nobody has read yet. */
  unreadCount?: number;
  /** Oldest first. */
  messages: ScriptMessage[];
}

export const HOUR_MINUTES = 60;
export const DAY_MINUTES = 24 * HOUR_MINUTES;

export function createMessage(
  minutesAgo: number,
  sender: PersonKey,
  body: string,
  options: Pick<ScriptMessage, 'hasPhoto' | 'isPinned' | 'isReply'> = {},
): ScriptMessage {
  return { minutesAgo, sender, body, ...options };
}
