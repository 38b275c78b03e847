import type { Transaction } from '../../database/transaction.js';
import { publishAccessChange } from '../../realtime/access-change.js';
import { defineEvent, publishEvent } from '../../realtime/event.js';
import { getEcosystemRoom, getUserRoom } from '../../realtime/rooms.js';
import { listUserMemberships } from './member-queries.js';
import {
  type EcosystemUpdate,
  ecosystemUpdateSchema,
  type Member,
  membershipUpdateSchema,
} from './schemas.js';

export const ecosystemUpdateEvent = defineEvent('ecosystem:update', ecosystemUpdateSchema);
export const membershipUpdateEvent = defineEvent('membership:update', membershipUpdateSchema);

export function publishEcosystemUpdate(transaction: Transaction, ecosystem: EcosystemUpdate): void {
  publishEvent(transaction, ecosystemUpdateEvent, ecosystem, [getEcosystemRoom(ecosystem.id)]);
}

export function publishMembershipUpdate(
  transaction: Transaction,
  member: Member,
  { isRemoved = false } = {},
): void {
  publishAccessChange(transaction, [member.userId]);
  publishEvent(transaction, membershipUpdateEvent, { ...member, isRemoved }, [
    getEcosystemRoom(member.ecosystemId),
    getUserRoom(member.userId),
  ]);
}

/** Sends an account's display name and activation to each of its ecosystems. */
export async function publishAccountChange(transaction: Transaction, userId: string): Promise<void> {
  for (const member of await listUserMemberships(transaction, userId)) {
    publishMembershipUpdate(transaction, member);
  }
}
