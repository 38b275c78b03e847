import type { Request } from 'express';
import { z } from 'zod';
import type { ApiError, ErrorCode } from '../../http/errors.js';
import { getRoutePath } from '../../http/route-path.js';
import type { BotRefusal } from './activity-schemas.js';

type RefusalReason = BotRefusal['reason'];

const REASONS_BY_ERROR_CODE: Partial<Record<ErrorCode, RefusalReason>> = {
  invalid_input: 'body_malformed',
  payload_too_large: 'body_too_large',
  unsupported_media_type: 'unsupported_type',
  rate_limited: 'rate_limited',
  upload_limit_reached: 'rate_limited',
  not_found: 'not_found',
};

const issuesSchema = z.array(z.object({ path: z.string(), message: z.string() })).catch([]);

function classifyIssueMessage(message: string): RefusalReason {
  if (message.endsWith('received undefined')) return 'parameter_missing';
  if (message.startsWith('Invalid input: expected number')) return 'parameter_not_numeric';
  if (message.startsWith('Invalid option')) return 'parameter_not_an_option';
  return 'parameter_invalid';
}

/** Describes an error in a form that the app can translate. */
export function describeRefusal(request: Request, error: ApiError, reason?: RefusalReason): BotRefusal {
  const [issue] = issuesSchema.parse(error.details?.issues ?? []);
  const derivedReason = issue ? classifyIssueMessage(issue.message) : REASONS_BY_ERROR_CODE[error.code];
  return {
    reason: reason ?? derivedReason ?? 'other',
    parameter: issue?.path ?? null,
    route: `${request.method} ${getRoutePath(request)}`,
    message: error.message,
  };
}
