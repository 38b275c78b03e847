import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { workflowLimits, type Step } from '../../api/workflowTemplates';
import { useFormatter } from '../../utils/formatter';
import { useInputSchemas } from '../useInputSchemas';

const { entryCount, labelLength } = workflowLimits;

/** The form of one step. It accepts an incomplete step, which a draft may hold. */
export function useStepForm(step: Step) {
  const { t } = useTranslation('workflows');
  const { formatNumberInput } = useFormatter();
  const { optionalText, optionalNumber } = useInputSchemas();

  const lines = z
    .string()
    .transform((text) => text.split('\n').flatMap((line) => line.trim() || []))
    .refine((entries) => new Set(entries).size === entries.length, t('stepForm.duplicate'))
    .refine((entries) => entries.length <= entryCount, t('stepForm.tooManyLines', { limit: entryCount }))
    .refine(
      (entries) => entries.every((entry) => entry.length <= labelLength),
      t('stepForm.lineTooLong', { limit: labelLength }),
    );

  const schema = z
    .object({
      label: z.string().trim(),
      description: optionalText,
      items: lines,
      options: lines,
      unit: optionalText,
      min: optionalNumber,
      max: optionalNumber,
    })
    .refine(({ min, max }) => min === null || max === null || min <= max, {
      path: ['max'],
      error: t('stepForm.maxBelowMin'),
    });

  return useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      label: step.label,
      description: step.description ?? '',
      items: step.items.join('\n'),
      options: step.options.join('\n'),
      unit: step.unit ?? '',
      min: formatNumberInput(step.min),
      max: formatNumberInput(step.max),
    },
  });
}
