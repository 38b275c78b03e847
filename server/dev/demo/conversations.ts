import { randomUUID } from 'node:crypto';
import type { Queryable } from '../../src/database/database.js';
import type { DeliveredCommand } from '../../src/features/commands/schemas.js';
import type { Conversation } from '../../src/features/conversations/schemas.js';
import type { Message } from '../../src/features/messages/schemas.js';
import type { DemoApiClient } from './api-client.js';
import { botChatScripts } from './bot-chat-scripts.js';
import { chatScripts } from './chat-scripts.js';
import type { ConversationScript, PersonMessage } from './conversation-scripts.js';
import type { DemoEvent } from './events.js';
import { uploadPhoto } from './photos.js';
import type { DemoPlant } from './plant.js';
import { getRecentTime } from './shift-clock.js';
import { topicScripts } from './topic-scripts.js';

const UNREAD_PERIOD_MINUTES = 45;

type MessageScript = Pick<ConversationScript, 'bot' | 'messages'>;
type ConversationReference = Pick<Conversation, 'id' | 'ecosystemId'>;

async function answerCommand(botApi: DemoApiClient, body: string): Promise<void> {
  const { items } = await botApi.post<{ items: DeliveredCommand[] }>('/bot/commands/poll', {
    timeoutSeconds: 0,
  });
  for (const { id } of items) await botApi.post(`/bot/commands/${id}/reply`, { status: 'done', body });
}

function createMessageEvents(
  plant: DemoPlant,
  { id: conversationId, ecosystemId }: ConversationReference,
  { bot = 'press', messages }: MessageScript,
): DemoEvent[] {
  const botApi = plant.bots[bot].api;
  let replyTargetId: string | undefined;

  async function sendMessage({ sender, body, photo, isPinned, isReply, botReply }: PersonMessage) {
    const { api } = plant.people[sender];
    const message = await api.post<Message>('/messages', {
      conversationId,
      clientId: randomUUID(),
      body,
      parentId: isReply ? replyTargetId : undefined,
      attachmentIds: photo ? [await uploadPhoto(api, ecosystemId, photo)] : [],
    });
    if (!isReply) replyTargetId = message.id;
    if (isPinned) await api.patch(`/messages/${message.id}`, { pinned: true });
    if (botReply) await answerCommand(botApi, botReply);
  }

  return messages.map((message) => ({
    time: message.time,
    run: () =>
      message.sender === 'bot'
        ? botApi.post('/bot/messages', { conversationId, body: message.body })
        : sendMessage(message),
  }));
}

async function createConversation(plant: DemoPlant, script: ConversationScript): Promise<DemoEvent[]> {
  const { ecosystem, kind, title, description, people, bot, isArchived } = script;
  const { api } = plant.people[people[0]];
  const path = `/ecosystems/${plant.ecosystems[ecosystem].id}/conversations`;
  const conversation = await api.post<Conversation>(path, {
    kind,
    title,
    description,
    isOpen: people.length === 1,
    memberIds: people.slice(1).map((key) => plant.people[key].userId),
    botIds: bot ? [plant.bots[bot].id] : [],
  });

  const events = createMessageEvents(plant, conversation, script);
  const archiveEvent = {
    time: Math.max(...events.map(({ time }) => time)),
    run: () => api.patch(`/conversations/${conversation.id}`, { archived: true }),
  };
  return isArchived ? [...events, archiveEvent] : events;
}

/** Creates the chats and topics, and returns the events that write to them and to the bots' own chats. */
export async function createConversations(plant: DemoPlant): Promise<DemoEvent[]> {
  const events = botChatScripts.flatMap((script) => {
    const { conversationId, ecosystemId } = plant.bots[script.bot];
    return createMessageEvents(plant, { id: conversationId, ecosystemId }, script);
  });
  for (const script of [...chatScripts, ...topicScripts]) {
    events.push(...(await createConversation(plant, script)));
  }
  return events;
}

/** Leaves unread only the recent messages that follow the reader's own last one. */
export async function setReadMarks(database: Queryable): Promise<void> {
  await database.execute(
    `insert into conversation_users (conversation_id, ecosystem_id, user_id, last_read_at)
     select r.conversation_id, r.ecosystem_id, r.user_id, greatest($1, max(m.created_at))
     from conversation_readers r
     left join messages m on m.conversation_id = r.conversation_id and m.sender_id = r.user_id
     group by r.conversation_id, r.ecosystem_id, r.user_id
     on conflict (user_id, conversation_id) do update set last_read_at = excluded.last_read_at`,
    [new Date(getRecentTime(UNREAD_PERIOD_MINUTES))],
  );
}
