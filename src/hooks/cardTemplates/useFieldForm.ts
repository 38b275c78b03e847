import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { AlarmRule, CardFieldDefinition } from '../../api/cards';
import { cardLimits } from '../../api/cardTemplates';
import { createKey } from '../../utils/cardTemplates/createKey';
import { useFormatter } from '../../utils/formatter';
import { useInputSchemas } from '../useInputSchemas';

export const DISPLAY_TYPES = ['value', 'gauge', 'trend', 'progress'] as const;

/** In a form body this name holds the card's key. */
const RESERVED_KEY = 'cardKey';

/** The form of one field. `usedKeys` are those of the template's other fields. */
export function useFieldForm(field: CardFieldDefinition | undefined, usedKeys: string[]) {
  const { t } = useTranslation('cardTemplates');
  const { formatNumberInput } = useFormatter();
  const { requiredText, optionalText, optionalNumber, createWholeNumberSchema } = useInputSchemas();

  const schema = z
    .object({
      label: requiredText,
      key: z
        .string()
        .trim()
        .refine((key) => key !== RESERVED_KEY && !usedKeys.includes(key), t('validation.keyTaken')),
      unit: optionalText,
      displayType: z.enum(DISPLAY_TYPES),
      min: optionalNumber,
      max: optionalNumber,
      decimalPlaces: createWholeNumberSchema(cardLimits.decimalPlaces),
      alarmRules: z.array(z.custom<AlarmRule>()),
    })
    .refine(({ min, max }) => min === null || max === null || min < max, {
      path: ['max'],
      error: t('validation.maxAboveMin'),
    })
    .transform((input): CardFieldDefinition => ({
      ...input,
      key: input.key || createKey(input.label, usedKeys, 'value'),
    }));

  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      label: field?.label ?? '',
      key: field?.key ?? '',
      unit: field?.unit ?? '',
      displayType: field?.displayType ?? 'value',
      min: formatNumberInput(field?.min),
      max: formatNumberInput(field?.max),
      decimalPlaces: formatNumberInput(field?.decimalPlaces),
      alarmRules: field?.alarmRules ?? [],
    },
  });
  const values = useWatch({ control: form.control, compute: (input: z.input<typeof schema>) => input });

  return {
    form,
    values,
    suggestedKey: createKey(values.label, usedKeys, 'value'),
    /** The field as typed so far, leaving out whatever is not valid yet. */
    previewField: {
      ...values,
      label: values.label.trim() || t('field.new'),
      unit: optionalText.parse(values.unit),
      min: optionalNumber.safeParse(values.min).data ?? null,
      max: optionalNumber.safeParse(values.max).data ?? null,
      decimalPlaces:
        createWholeNumberSchema(cardLimits.decimalPlaces).safeParse(values.decimalPlaces).data ?? null,
    },
  };
}
