import type { ServerContext } from '../../context.js';
import { runTransaction } from '../../database/transaction.js';
import { ApiError } from '../../http/errors.js';
import { getUser } from '../accounts/queries.js';
import { recordAuditEntry } from '../audit/service.js';
import { insertMembership } from './member-queries.js';
import { getMember, publishMembershipUpdate } from './member-service.js';
import { getEcosystem, insertEcosystem } from './queries.js';
import type { Ecosystem } from './schemas.js';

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
