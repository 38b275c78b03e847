import { z } from 'zod';
import { createTextSchema, idSchema, timestampSchema } from '../../http/schemas.js';
import { displayNameSchema, newUserIdSchema, userIdSchema } from '../accounts/schemas.js';
import { roleSchema } from './roles.js';

const MIN_AUTO_ESCALATION_SECONDS = 60;
const MAX_AUTO_ESCALATION_SECONDS = 24 * 3_600;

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

export const ecosystemUpdateSchema = ecosystemSchema
  .pick({ id: true, name: true, autoEscalationSeconds: true })
  .meta({ id: 'EcosystemUpdate' });
export type EcosystemUpdate = z.output<typeof ecosystemUpdateSchema>;

const ecosystemNameSchema = createTextSchema(3, 60);

export const createEcosystemRequestSchema = z.object({ name: ecosystemNameSchema });

export const updateEcosystemRequestSchema = z.object({
  name: ecosystemNameSchema.optional(),
  autoEscalationSeconds: z
    .int()
    .min(MIN_AUTO_ESCALATION_SECONDS)
    .max(MAX_AUTO_ESCALATION_SECONDS)
    .nullable()
    .optional()
    .describe('Escalates a critical alarm that is unacknowledged for this long. Null turns it off'),
});
export type UpdateEcosystemRequest = z.output<typeof updateEcosystemRequestSchema>;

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

export const memberStatusSchema = z
  .object({
    userId: z.string(),
    isReachable: z.boolean().describe('A critical alarm reaches at least one phone while the app is closed'),
    inviteExpiresAt: timestampSchema.nullable().describe('Set while an invite or reset code is unused'),
  })
  .meta({ id: 'MemberStatus' });
export type MemberStatus = z.output<typeof memberStatusSchema>;

export const inviteeQuerySchema = z.object({ userId: newUserIdSchema });

export const inviteeSchema = z
  .object({ userId: z.string(), displayName: z.string().nullable().describe('Null if there is no account') })
  .meta({ id: 'Invitee' });
export type Invitee = z.output<typeof inviteeSchema>;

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

export const inviteCodeSchema = z.object({ inviteCode: z.string() }).meta({ id: 'InviteCode' });

export const updateMemberRequestSchema = z.object({ role: roleSchema.optional(), profile: profileSchema });
export type UpdateMemberRequest = z.output<typeof updateMemberRequestSchema>;
