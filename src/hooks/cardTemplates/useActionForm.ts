import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { CardActionDefinition } from '../../api/cards';
import { cardLimits } from '../../api/cardTemplates';
import { createKey } from '../../utils/cardTemplates/createKey';
import { useFormatter } from '../../utils/formatter';
import { ROLES } from '../../utils/roles';
import { useInputSchemas } from '../useInputSchemas';

export const INPUT_TYPES = ['none', 'number', 'choice'] as const;

function splitLines(text: string): string[] {
  return [...new Set(text.split('\n').map((line) => line.trim()))].filter(Boolean);
}

/** The form of one action. `usedIds` are those of the template's other actions. */
export function useActionForm(action: CardActionDefinition | undefined, usedIds: string[]) {
  const { t } = useTranslation('cardTemplates');
  const { formatNumberInput } = useFormatter();
  const { requiredText, optionalText, requiredNumber } = useInputSchemas();
  const { choiceCount, nameLength } = cardLimits;

  const optionsSchema = z
    .string()
    .transform(splitLines)
    .refine(
      (options) =>
        options.length > 0 &&
        options.length <= choiceCount &&
        options.every(({ length }) => length <= nameLength),
      t('validation.options', { maxCount: choiceCount, maxLength: nameLength }),
    );
  const numberSchema = z
    .object({ type: z.literal('number'), min: requiredNumber, max: requiredNumber, unit: optionalText })
    .refine(({ min, max }) => min <= max, { path: ['max'], error: t('validation.maxAboveMin') });

  const schema = z
    .object({
      label: requiredText,
      command: z.string().trim(),
      description: optionalText,
      minRole: z.enum(ROLES),
      requiresConfirmation: z.boolean(),
      input: z.discriminatedUnion('type', [
        z.object({ type: z.literal('none') }),
        numberSchema,
        z.object({ type: z.literal('choice'), options: optionsSchema }),
      ]),
    })
    .transform(({ command, input, ...rest }): CardActionDefinition => {
      const id = action?.id ?? createKey(rest.label, usedIds, 'action');
      return { ...rest, id, command: command || id, input: input.type === 'none' ? null : input };
    });

  const numberInput = action?.input?.type === 'number' ? action.input : undefined;
  const inputValues = {
    min: formatNumberInput(numberInput?.min),
    max: formatNumberInput(numberInput?.max),
    unit: numberInput?.unit ?? '',
    options: action?.input?.type === 'choice' ? action.input.options.join('\n') : '',
  };

  return useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      label: action?.label ?? '',
      command: action?.command ?? '',
      description: action?.description ?? '',
      minRole: action?.minRole ?? 'operator',
      requiresConfirmation: action?.requiresConfirmation ?? true,
      input: { ...inputValues, type: action?.input?.type ?? 'none' },
    },
  });
}
