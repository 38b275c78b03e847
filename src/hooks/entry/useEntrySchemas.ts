import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { MIN_PASSWORD_LENGTH } from '../../api/accounts';
import { normalizeServerAddress } from '../../api/serverAddress';

/** The rules of the sign-in and invite forms, with their messages in the current language. */
export function useEntrySchemas() {
  const { t } = useTranslation('entry');

  const accountSchema = z.object({
    serverAddress: z.string().transform((input, context) => {
      const result = normalizeServerAddress(input);
      if ('address' in result) return result.address;
      context.addIssue({ code: 'custom', message: t(`validation.serverAddress.${result.error}`) });
      return z.NEVER;
    }),
    userId: z.string().trim().min(1, t('validation.userIdRequired')),
  });

  return {
    signInSchema: accountSchema.extend({ password: z.string().min(1, t('validation.passwordRequired')) }),
    inviteSchema: accountSchema.extend({
      inviteCode: z.string().trim().min(1, t('validation.inviteCodeRequired')),
      displayName: z.string().trim(),
      password: z
        .string()
        .min(MIN_PASSWORD_LENGTH, t('validation.passwordLength', { minimum: MIN_PASSWORD_LENGTH })),
    }),
  };
}
