import type { AccessFixture, CallerName } from './access-fixture.js';

/** `empty` is a 200 whose lists hold nothing, although the route's preparation created an entry. */
export type Outcome = 'allowed' | 'empty' | 401 | 403 | 404;
export type Policy = Record<CallerName, Outcome>;

/** The path parameters by name, and the rest of the request. */
export interface RouteRequest {
  [pathParameter: string]: unknown;
  query?: object;
  body?: object;
  hasFile?: boolean;
}

/** The preparation runs once per caller, so that one caller's change does not affect the next. */
export type RouteTable = Record<
  string,
  [Policy, ((fixture: AccessFixture, caller) => RouteRequest | Promise<RouteRequest>)?]
>;

export const BOTS: Policy = {
  anonymous: 401,
  nonMember: 401,
  nonMemberServerAdmin: 401,
  operatorOutsideChat: 401,
  adminOutsideChat: 401,
  operator: 401,
  supervisor: 401,
  admin: 401,
  bot: 'allowed',
  revokedBot: 401,
};

export const USERS: Policy = {
  anonymous: 401,
  nonMember: 'allowed',
  nonMemberServerAdmin: 'allowed',
  operatorOutsideChat: 'allowed',
  adminOutsideChat: 'allowed',
  operator: 'allowed',
  supervisor: 'allowed',
  admin: 'allowed',
  bot: 401,
  revokedBot: 401,
};

export const ANYONE: Policy = { ...USERS, anonymous: 'allowed', bot: 'allowed', revokedBot: 'allowed' };

export const MEMBERS: Policy = { ...USERS, nonMember: 404, nonMemberServerAdmin: 404 };
export const SUPERVISORS: Policy = { ...MEMBERS, operatorOutsideChat: 403, operator: 403 };
export const ADMINS: Policy = { ...SUPERVISORS, supervisor: 403 };
export const SERVER_ADMINS: Policy = {
  ...ADMINS,
  nonMember: 403,
  nonMemberServerAdmin: 'allowed',
  adminOutsideChat: 403,
  admin: 403,
};

export const CHAT_MEMBERS: Policy = { ...MEMBERS, operatorOutsideChat: 404, adminOutsideChat: 404 };
export const CHAT_SUPERVISORS: Policy = { ...CHAT_MEMBERS, operator: 403 };

export const RUN_READERS: Policy = { ...MEMBERS, operatorOutsideChat: 404 };
export const RUN_ASSIGNEE: Policy = { ...RUN_READERS, adminOutsideChat: 403, supervisor: 403, admin: 403 };

/** A list is empty where a single entity would be unknown. */
export function createListPolicy(policy: Policy): Policy {
  const entries = Object.entries(policy).map(([name, outcome]) => [
    name,
    outcome === 404 ? 'empty' : outcome,
  ]);
  return Object.fromEntries(entries);
}
