import { useTranslation } from 'react-i18next';

import {
  hasErrorCode,
  hasErrorStatus,
  isCertificateError,
  isNetworkError,
  UNEXPECTED_RESPONSE_CODE,
} from '../../api/apiError';
import { getErrorMessage } from '../../i18n/getErrorMessage';
import { EntryNotice } from './EntryNotice';

interface AuthenticationFailureProps {
  error: unknown;
  /** Shown when the server refused the credentials. */
  refusal: { title: string; hint: string };
}

export function AuthenticationFailure({ error, refusal }: AuthenticationFailureProps) {
  const { t } = useTranslation(['entry', 'common']);

  function describeFailure() {
    const unreachableTitle = t('common:errors.network_error');
    if (isCertificateError(error)) return { title: unreachableTitle, hint: t('signIn.certificateHint') };
    if (isNetworkError(error)) return { title: unreachableTitle, hint: t('signIn.unreachableHint') };
    if (hasErrorStatus(error, 401) || hasErrorStatus(error, 403)) return refusal;
    if (hasErrorCode(error, UNEXPECTED_RESPONSE_CODE) || hasErrorStatus(error, 404)) {
      return { title: unreachableTitle, hint: t('signIn.wrongServerHint') };
    }
    return { title: t('errors.sign_in_failed'), hint: getErrorMessage(error) };
  }

  return <EntryNotice tone="critical" {...describeFailure()} />;
}
