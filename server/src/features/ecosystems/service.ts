import type { ServerContext } from '../../context.js';
import { runTransaction } from '../../database/transaction.js';
import { ApiError } from '../../http/errors.js';
import { getUser } from '../accounts/queries.js';
import { recheckEscalationTimers } from '../alarms/timers.js';
import { recordAuditEntry } from '../audit/service.js';
import type { MemberCaller } from './access.js';
import { publishEcosystemUpdate, publishMembershipUpdate } from './events.js';
import { insertMembership } from './member-queries.js';
import { getMember } from './member-service.js';
import { getEcosystem, insertEcosystem, lockEcosystem, updateEcosystemSettings } from './queries.js';
import type { Ecosystem, UpdateEcosystemRequest } from './schemas.js';

export function createEcosystem(context: ServerContext, userId: string, name: string): Promise<Ecosystem> {
  return runTransaction(context, async (transaction) => {
    const { canCreateEcosystem } = await getUser(transaction, userId);
    if (!canCreateEcosystem) throw new ApiError('forbidden', 'Creating an ecosystem requires the role admin');

    const deployment = context.settings.DEPLOYMENT;
    const { id: ecosystemId } = await insertEcosystem(transaction, { name, deployment, createdBy: userId });
    await insertMembership(transaction, { ecosystemId, userId, role: 'admin', profile: null });
    await recordAuditEntry(transaction, { ecosystemId, userId }, 'ecosystem_created', name);
    publishMembershipUpdate(transaction, await getMember(transaction, ecosystemId, userId));
    return getEcosystem(transaction, ecosystemId, userId);
  });
}

export function updateEcosystem(
  context: ServerContext,
  caller: MemberCaller,
  changes: UpdateEcosystemRequest,
): Promise<Ecosystem> {
  return runTransaction(context, async (transaction) => {
    const previous = await lockEcosystem(transaction, caller.ecosystemId);
    const { name = previous.name, autoEscalationSeconds = previous.autoEscalationSeconds } = changes;
    const ecosystem = { id: previous.id, name, autoEscalationSeconds };

    await updateEcosystemSettings(transaction, ecosystem);
    if (name !== previous.name) {
      await recordAuditEntry(transaction, caller, 'ecosystem_renamed', name, { previousName: previous.name });
    }
    if (autoEscalationSeconds !== previous.autoEscalationSeconds) {
      await recordAuditEntry(transaction, caller, 'auto_escalation_changed', name, { autoEscalationSeconds });
      await recheckEscalationTimers(transaction, ecosystem.id);
    }
    publishEcosystemUpdate(transaction, ecosystem);
    return getEcosystem(transaction, ecosystem.id, caller.userId);
  });
}
