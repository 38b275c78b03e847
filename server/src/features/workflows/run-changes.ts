import type { Transaction } from '../../database/transaction.js';
import { publishEvent } from '../../realtime/event.js';
import { getConversationRoom, getSupervisorRoom, getUserRoom } from '../../realtime/rooms.js';
import { getConversationHeader } from '../conversations/access-queries.js';
import { runUpdateEvent } from './events.js';
import { getRun, listParticipantIds, type RunRecord } from './run-queries.js';
import { updateRun } from './run-write-queries.js';

/** Sends the stored run to everyone who can read it, and returns it. */
export async function publishRun(transaction: Transaction, runId: string): Promise<RunRecord> {
  const run = await getRun(transaction, runId);
  const participantIds = await listParticipantIds(transaction, run);
  const conversation = run.conversationId && (await getConversationHeader(transaction, run.conversationId));
  const rooms = [getSupervisorRoom(run.ecosystemId), ...participantIds.map(getUserRoom)];
  if (conversation) rooms.push(getConversationRoom(conversation));
  publishEvent(transaction, runUpdateEvent, run, rooms);
  return run;
}

/** Stores and publishes `changes` to a locked run. */
export async function saveRun(transaction: Transaction, run: RunRecord, changes: Partial<RunRecord>) {
  await updateRun(transaction, { ...run, ...changes });
  return publishRun(transaction, run.id);
}
