import type { Request } from 'express';
import type { Queryable } from '../../database/database.js';
import type { AccessRule } from '../../http/access.js';
import { createNotFoundError } from '../../http/errors.js';
import { idSchema } from '../../http/schemas.js';
import { requireUser, type UserCaller } from '../accounts/authentication.js';
import {
  type EcosystemTable,
  findEntityMembership,
  findMembership,
  type MemberRole,
} from './member-queries.js';
import { assertRole, type Role } from './roles.js';

export type MemberCaller = UserCaller & MemberRole;

type MembershipFinder = (database: Queryable, id: string, userId: string) => Promise<MemberRole | null>;

/** Returns the `:id` path parameter. A malformed one is as unknown as any other. */
export function getPathId(request: Request): string {
  const result = idSchema.safeParse(request.params.id);
  if (!result.success) throw createNotFoundError('ID', String(request.params.id));
  return result.data;
}

function createMembershipRule(
  minRole: Role,
  findCallerMembership: MembershipFinder,
): AccessRule<MemberCaller> {
  return {
    name: minRole,
    async resolveCaller(context, request) {
      const user = await requireUser.resolveCaller(context, request);
      const id = getPathId(request);
      const membership = await findCallerMembership(context.database, id, user.userId);
      if (!membership) throw createNotFoundError('ID', id);
      assertRole(membership.role, minRole);
      return { ...user, ...membership };
    },
  };
}

/** Admits members, with at least `minRole`, of the ecosystem that the path's `:id` names. */
export function requireRole(minRole: Role): AccessRule<MemberCaller> {
  return createMembershipRule(minRole, findMembership);
}

/** Admits members, with at least `minRole`, of the ecosystem that owns the row `:id` of `table`. */
export function requireEntityRole(table: EcosystemTable, minRole: Role): AccessRule<MemberCaller> {
  return createMembershipRule(minRole, (database, id, userId) =>
    findEntityMembership(database, table, id, userId),
  );
}
