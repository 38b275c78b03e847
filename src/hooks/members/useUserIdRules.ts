import { useTranslation } from 'react-i18next';

/** The server's rule for a new user ID, which also admits e-mail addresses. */
const USER_ID_PATTERN = /^[\p{L}\p{N}][\p{L}\p{N}._+@'-]*$/u;

export function useUserIdRules() {
  const { t } = useTranslation('members');

  function validateUserId(text: string) {
    const userId = text.trim().normalize();
    if (userId === '') return t('userId.required');
    return USER_ID_PATTERN.test(userId) || t('userId.malformed');
  }

  return { validate: validateUserId };
}
