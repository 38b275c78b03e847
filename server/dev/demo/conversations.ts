import { randomUUID } from 'node:crypto';
import type { ServerContext } from '../../src/context.js';
import type { Queryable } from '../../src/database/database.js';
import type { Conversation } from '../../src/features/conversations/schemas.js';
import type { Media } from '../../src/features/media/schemas.js';
import type { Message } from '../../src/features/messages/schemas.js';
import type { DemoApiClient } from './api-client.js';
import { chatScripts } from './chat-scripts.js';
import type { ConversationScript } from './conversation-scripts.js';
import { drawGaugePhoto } from './gauge-photo.js';
import type { DemoPlant } from './plant.js';
import { topicScripts } from './topic-scripts.js';

const MINUTE_MS = 60_000;

async function uploadPhoto(api: DemoApiClient, ecosystemId: string): Promise<string> {
  const form = new FormData();
  form.set('file', new Blob([new Uint8Array(await drawGaugePhoto())]), 'gauge.jpg');
  return (await api.post<Media>(`/media?ecosystemId=${ecosystemId}`, form)).id;
}

async function backdateMessage(database: Queryable, message: Message, minutesAgo: number): Promise<void> {
  const createdAt = new Date(Date.now() - minutesAgo * MINUTE_MS);
  await database.execute('update messages set created_at = $2 where id = $1', [message.id, createdAt]);
  await database.execute('update messages set last_reply_at = $2 where id = $1 and reply_count > 0', [
    message.parentId,
    createdAt,
  ]);
  await database.execute(
    'update conversations set created_at = least(created_at, $2), last_message_at = $2 where id = $1',
    [message.conversationId, createdAt],
  );
}

/** Written directly, because the API moves a read mark only forward. */
async function setReadMarks(database: Queryable, conversationId: string, unreadCount: number): Promise<void> {
  await database.execute(
    `insert into conversation_users (conversation_id, ecosystem_id, user_id, last_read_at)
     select conversation_id, ecosystem_id, user_id,
            (select created_at from messages where conversation_id = $1 order by created_at desc offset $2 limit 1)
     from conversation_readers
     where conversation_id = $1
     on conflict (user_id, conversation_id) do update set last_read_at = excluded.last_read_at`,
    [conversationId, unreadCount],
  );
}

async function seedConversation(plant: DemoPlant, database: Queryable, script: ConversationScript) {
  const { kind, title, description, people } = script;
  const creator = plant.people[people[0]];
  const ecosystemId = plant.ecosystems[script.ecosystem].id;
  const { id: conversationId } = await creator.api.post<Conversation>(
    `/ecosystems/${ecosystemId}/conversations`,
    {
      kind,
      title,
      description,
      memberIds: people.slice(1).map((key) => plant.people[key].userId),
      botIds: script.hasPressBot ? [plant.bots.press.id] : [],
    },
  );

  let replyTargetId: string | undefined;
  for (const { minutesAgo, sender, body, hasPhoto, isPinned, isReply } of script.messages) {
    const { api } = plant.people[sender];
    const message = await api.post<Message>('/messages', {
      conversationId,
      clientId: randomUUID(),
      body,
      parentId: isReply ? replyTargetId : undefined,
      attachmentIds: hasPhoto ? [await uploadPhoto(api, ecosystemId)] : [],
    });
    if (!isReply) replyTargetId = message.id;
    if (isPinned) await creator.api.patch(`/messages/${message.id}`, { pinned: true });
    await backdateMessage(database, message, minutesAgo);
  }

  await setReadMarks(database, conversationId, script.unreadCount ?? 0);
  if (script.isArchived) await creator.api.patch(`/conversations/${conversationId}`, { archived: true });
}

export async function seedConversations(plant: DemoPlant, context: ServerContext): Promise<void> {
  for (const script of [...chatScripts, ...topicScripts])
    await seedConversation(plant, context.database, script);
}
