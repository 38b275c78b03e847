import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useFormatter } from '../utils/formatter';

/** Schemas that read typed text, with their messages in the current language. */
export function useInputSchemas() {
  const { t } = useTranslation('cardTemplates');
  const { parseNumber, formatNumber } = useFormatter();

  function readNumber(text: string, context: z.RefinementCtx): number {
    const result = parseNumber(text);
    if (result.isValid) return result.value;
    context.addIssue({ code: 'custom', message: result.hint });
    return z.NEVER;
  }

  const optionalNumber = z
    .string()
    .transform((text, context) => (text.trim() === '' ? null : readNumber(text, context)));

  return {
    requiredText: z.string().trim().min(1, t('validation.required')),
    optionalText: z.string().transform((text) => text.trim() || null),
    requiredNumber: z.string().transform(readNumber),
    optionalNumber,
    createWholeNumberSchema: (max: number) =>
      optionalNumber.refine(
        (value) => value === null || (Number.isInteger(value) && value >= 0 && value <= max),
        t('validation.wholeNumber', { max: formatNumber(max) }),
      ),
  };
}
