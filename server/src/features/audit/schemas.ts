import { z } from 'zod';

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
