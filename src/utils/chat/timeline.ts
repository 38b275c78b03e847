import { z } from 'zod';

import type { Message } from '../../api/messages';

export const timelineScopeSchema = z.object({
  conversationId: z.string(),
  filter: z.enum(['posts', 'pinned', 'attachments']).optional(),
  /** Lists the replies to this topic post. */
  threadId: z.string().optional(),
  /** Starts around this message instead of at the newest. */
  anchorId: z.string().optional(),
});

/** Which of a conversation's messages a timeline lists. */
export type TimelineScope = z.infer<typeof timelineScopeSchema>;

/** A range of consecutive messages. */
export interface Timeline {
  scope: TimelineScope;
  /** Oldest first. */
  messages: Message[];
  /**
   * No message up to this `createdAt` is missing. Only a fetch advances it: messages may be missing before an
   * event that follows a disconnection.
   */
  syncedUntil: string;
  hasOlder: boolean;
  hasNewer: boolean;
}

export const EPOCH = new Date(0).toISOString();

function isInScope(message: Message, { filter, threadId }: TimelineScope): boolean {
  if (threadId) return message.parentId === threadId;
  if (filter === 'posts') return message.parentId === null;
  if (filter === 'pinned') return message.pinned;
  if (filter === 'attachments') return message.attachments.length > 0;
  return true;
}

function isInRange({ createdAt }: Message, { messages, syncedUntil, hasOlder, hasNewer }: Timeline): boolean {
  if (hasOlder && createdAt < (messages[0]?.createdAt ?? EPOCH)) return false;
  return !hasNewer || createdAt <= syncedUntil;
}

/** True if messages that follow `time` may be missing before the oldest loaded one. */
export function startsAfter(
  { messages, hasOlder }: { messages: readonly Message[]; hasOlder: boolean },
  time: string,
): boolean {
  return hasOlder && (messages[0]?.createdAt ?? EPOCH) > time;
}

/** Adds `incoming` in order and keeps the higher revision of each. Unchanged messages keep their identity. */
export function mergeMessages(timeline: Timeline, incoming: readonly Message[]): Timeline {
  const messagesById = new Map(timeline.messages.map((message) => [message.id, message]));
  for (const message of incoming) {
    if (message.revision > (messagesById.get(message.id)?.revision ?? 0))
      messagesById.set(message.id, message);
  }
  const messages = [...messagesById.values()]
    .filter((message) => isInScope(message, timeline.scope))
    .sort((first, second) => (first.createdAt < second.createdAt ? -1 : 1));
  return { ...timeline, messages };
}

/** Applies new or changed messages, except those outside the loaded range, where they would hide a gap. */
export function applyMessages(timeline: Timeline, incoming: readonly Message[]): Timeline {
  const inRange = incoming.filter((message) => isInRange(message, timeline));
  return inRange.length > 0 ? mergeMessages(timeline, inRange) : timeline;
}

export function keepNewestMessages(timeline: Timeline, maxCount: number): Timeline {
  if (timeline.messages.length <= maxCount) return timeline;
  return { ...timeline, messages: timeline.messages.slice(-maxCount), hasOlder: true };
}
