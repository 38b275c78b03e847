import { z } from 'zod';
import { createTextSchema, idSchema, timestampSchema } from '../../http/schemas.js';
import { displayNameSchema, newUserIdSchema, userIdSchema } from '../accounts/schemas.js';
import { roleSchema } from './roles.js';

export const ecosystemSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    deployment: z.enum(['cloud', 'onprem']),
    autoEscalationSeconds: z.number().nullable(),
    createdBy: z.string(),
    createdAt: timestampSchema,
    role: roleSchema,
    profile: z.string().nullable(),
    unreadCount: z.number(),
    criticalAlarmCount: z.number().describe('Open critical alarms that nobody has acknowledged'),
  })
  .meta({ id: 'Ecosystem' });
export type Ecosystem = z.output<typeof ecosystemSchema>;

export const createEcosystemRequestSchema = z.object({ name: createTextSchema(3, 60) });

export const memberSchema = z
  .object({
    ecosystemId: z.string(),
    userId: z.string(),
    displayName: z.string(),
    role: roleSchema,
    profile: z.string().nullable(),
    joinedAt: timestampSchema,
    isInvitePending: z.boolean(),
  })
  .meta({ id: 'Member' });
export type Member = z.output<typeof memberSchema>;

export const membershipUpdateSchema = memberSchema
  .extend({ isRemoved: z.boolean() })
  .meta({ id: 'MembershipUpdate' });

export const memberParamsSchema = z.object({ id: idSchema, userId: userIdSchema });

/** An empty profile clears it. */
const profileSchema = createTextSchema(0, 60).nullable().optional();

export const inviteMemberRequestSchema = z
  .object({
    userId: newUserIdSchema.optional(),
    email: newUserIdSchema.regex(z.regexes.unicodeEmail, 'expected an e-mail address').optional(),
    role: roleSchema,
    profile: profileSchema,
    displayName: displayNameSchema.optional(),
  })
  .transform(({ userId, email, ...invitation }, validation) => {
    const inviteeId = userId ?? email;
    if (inviteeId && !(userId && email)) return { ...invitation, userId: inviteeId };
    validation.addIssue({ code: 'custom', path: ['userId'], message: 'expected either userId or email' });
    return z.NEVER;
  });
export type InviteMemberRequest = z.output<typeof inviteMemberRequestSchema>;

export const invitationSchema = z
  .object({ member: memberSchema, inviteCode: z.string().nullable() })
  .meta({ id: 'Invitation' });
export type Invitation = z.output<typeof invitationSchema>;

export const updateMemberRequestSchema = z.object({ role: roleSchema.optional(), profile: profileSchema });
export type UpdateMemberRequest = z.output<typeof updateMemberRequestSchema>;
