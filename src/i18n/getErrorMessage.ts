import { ApiError } from '../api/apiError';
import { i18n } from './index';
import { en } from './locales/en';

const namespacesByErrorCode = new Map(
  Object.entries(en).flatMap(([namespace, texts]) =>
    'errors' in texts ? Object.keys(texts.errors).map((code) => [code, namespace] as const) : [],
  ),
);

const genericCodesByStatus: Record<number, keyof typeof en.common.errors> = {
  400: 'invalid_input',
  401: 'unauthorized',
  403: 'forbidden',
  404: 'not_found',
  409: 'conflict',
  413: 'payload_too_large',
  415: 'unsupported_media_type',
  429: 'rate_limited',
  503: 'database_unavailable',
};

/**
 * Turns any thrown value into text for the user. A server error is looked up by its code in the
 * `errors` object of every namespace, with its `details` as interpolation values, then by its status.
 */
export function getErrorMessage(error: unknown): string {
  if (!(error instanceof ApiError)) return i18n.t('errors.unknown');

  const genericMessage = i18n.t(`errors.${genericCodesByStatus[error.status ?? 0] ?? 'unknown'}`);
  const namespace = namespacesByErrorCode.get(error.code);
  if (!namespace) return genericMessage;

  return i18n.t(`${namespace}:errors.${error.code}`, {
    defaultValue: genericMessage,
    replace: error.details,
  });
}
