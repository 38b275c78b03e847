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

type AccessFinder<Access> = (database: Queryable, id: string, userId: string) => Promise<Access | null>;

/** Returns the `:id` path parameter. A malformed ID gets the 404 of an unknown one. */
function getPathId(request: Request): string {
  const result = idSchema.safeParse(request.params.id);
  if (!result.success) throw createNotFoundError('ID', String(request.params.id));
  return result.data;
}

/** Admits the users for whom `findAccess` finds the entity that the path's `:id` names, with at least `minRole`. */
export function createMemberRule<Access extends MemberRole>(
  entityName: string,
  minRole: Role,
  findAccess: AccessFinder<Access>,
): AccessRule<UserCaller & Access> {
  return {
    name: minRole,
    async resolveCaller(context, request) {
      const user = await requireUser.resolveCaller(context, request);
      const id = getPathId(request);
      const access = await findAccess(context.database, id, user.userId);
      if (!access) throw createNotFoundError(entityName, id);
      assertRole(access.role, minRole);
      return { ...user, ...access };
    },
  };
}

/** Admits members, with at least `minRole`, of the ecosystem that the path's `:id` names. */
export function requireRole(minRole: Role): AccessRule<MemberCaller> {
  return createMemberRule('ID', minRole, findMembership);
}

/** Admits members, with at least `minRole`, of the ecosystem that owns the row `:id` of `table`. */
export function requireEntityRole(table: EcosystemTable, minRole: Role): AccessRule<MemberCaller> {
  return createMemberRule('ID', minRole, (database, id, userId) =>
    findEntityMembership(database, table, id, userId),
  );
}
