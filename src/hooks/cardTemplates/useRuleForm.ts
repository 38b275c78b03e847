import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { AlarmRule } from '../../api/cards';
import { cardLimits } from '../../api/cardTemplates';
import { useFormatter } from '../../utils/formatter';
import { useInputSchemas } from '../useInputSchemas';

export const RULE_DIRECTIONS = ['above', 'below'] as const;
export const RULE_SEVERITIES = ['info', 'warning', 'critical'] as const;

/** The form of one alarm rule. A field has one rule per direction and severity. */
export function useRuleForm(rule: AlarmRule | undefined, otherRules: AlarmRule[]) {
  const { t } = useTranslation('cardTemplates');
  const { formatNumberInput } = useFormatter();
  const { optionalText, requiredNumber, optionalNumber, createWholeNumberSchema } = useInputSchemas();
  const isTaken = (direction: string, severity: string) =>
    otherRules.some((other) => other.direction === direction && other.severity === severity);

  const schema = z
    .object({
      direction: z.enum(RULE_DIRECTIONS),
      threshold: requiredNumber,
      severity: z.enum(RULE_SEVERITIES),
      deadband: optionalNumber
        .transform((value) => value ?? 0)
        .refine((value) => value >= 0, t('validation.notNegative')),
      delaySeconds: createWholeNumberSchema(cardLimits.delaySeconds).transform((value) => value ?? 0),
      title: optionalText,
      workflowTemplateId: z.string().nullable(),
    })
    .refine(({ direction, severity }) => !isTaken(direction, severity), {
      path: ['severity'],
      error: t('validation.ruleTaken'),
    });

  return useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      direction: rule?.direction ?? 'above',
      threshold: formatNumberInput(rule?.threshold),
      severity: rule?.severity ?? (isTaken('above', 'warning') ? 'critical' : 'warning'),
      deadband: formatNumberInput(rule?.deadband || null),
      delaySeconds: formatNumberInput(rule?.delaySeconds || null),
      title: rule?.title ?? '',
      workflowTemplateId: rule?.workflowTemplateId ?? null,
    },
  });
}
