import { z } from 'zod';
import { pageSizeSchema, timestampSchema } from '../../http/schemas.js';
import { roleSchema } from '../ecosystems/roles.js';

export const auditActionSchema = z
  .enum([
    'ecosystem_created',
    'ecosystem_renamed',
    'auto_escalation_changed',
    'member_invited',
    'member_role_changed',
    'member_profile_changed',
    'member_removed',
    'invite_reissued',
    'password_reset',
    'bot_registered',
    'bot_updated',
    'bot_secret_replaced',
    'bot_revoked',
    'workflow_template_created',
    'workflow_template_published',
    'workflow_template_deleted',
    'card_template_created',
    'card_template_updated',
    'card_template_deleted',
    'card_template_attached',
    'card_template_detached',
  ])
  .meta({ id: 'AuditAction' });
export type AuditAction = z.output<typeof auditActionSchema>;

export const auditEntrySchema = z
  .object({
    id: z.number(),
    action: auditActionSchema,
    actorId: z.string().nullable().describe('Null for a command that ran on the server'),
    actorName: z.string().nullable(),
    subjectName: z.string(),
    details: z
      .object({
        role: roleSchema,
        profile: z.string().nullable(),
        previousName: z.string(),
        autoEscalationSeconds: z.number().nullable(),
        gracePeriodHours: z.number(),
        botName: z.string(),
        version: z.number(),
      })
      .partial(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'AuditEntry' });
export type AuditEntry = z.output<typeof auditEntrySchema>;

export const auditPageSchema = z
  .object({ items: z.array(auditEntrySchema), nextCursor: z.string().nullable() })
  .meta({ id: 'AuditPage' });
export type AuditPage = z.output<typeof auditPageSchema>;

export const auditQuerySchema = z.object({
  cursor: z
    .string()
    .regex(/^\d{1,15}$/, 'expected the nextCursor of the previous page')
    .optional(),
  limit: pageSizeSchema,
});
export type AuditQuery = z.output<typeof auditQuerySchema>;
