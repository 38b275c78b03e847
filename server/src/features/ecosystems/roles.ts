import { z } from 'zod';
import { ApiError } from '../../http/errors.js';

/** In ascending order: each role includes those before it. */
export const roleSchema = z.enum(['operator', 'supervisor', 'admin']).meta({ id: 'Role' });
export type Role = z.output<typeof roleSchema>;

export function hasRole(role: Role, minRole: Role): boolean {
  return roleSchema.options.indexOf(role) >= roleSchema.options.indexOf(minRole);
}

export function assertRole(role: Role, minRole: Role): void {
  if (!hasRole(role, minRole)) {
    throw new ApiError('forbidden', `This requires the role ${minRole}; the caller is ${role}`, { minRole });
  }
}
