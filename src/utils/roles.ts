import type { Role } from '../api/ecosystems';

/** In ascending order: each role includes the ones before it. */
export const ROLES: readonly Role[] = ['operator', 'supervisor', 'admin'];

export function includesRole(role: Role, minimumRole: Role): boolean {
  return ROLES.indexOf(role) >= ROLES.indexOf(minimumRole);
}
