import type { Logger } from 'pino';
import type { Action, WriteValue } from '../config/action-schema.js';
import { type Source, type WriteRefusalReason, WriteRefusedError } from '../sources/source.js';
import { getErrorMessage } from '../utils/errors.js';

const ROLES = ['operator', 'supervisor', 'admin'];

export type ActionOutcome = 'done' | 'notListed' | 'notPermitted' | 'unconfirmed' | WriteRefusalReason;

export interface ActionRequest {
  actionId: string;
  input: unknown;
  user: { id: string; role: string | null };
  deadlineMs: number;
}

interface ActionDependencies {
  actions: Action[];
  source: Pick<Source, 'write'>;
  logger: Logger;
}

/**
 * The only caller of `Source.write`. The configuration file decides what may be written and by whom, since
 * a card template on the server can offer other actions and wider ranges.
 */
export async function runAction(
  { actionId, input, user, deadlineMs }: ActionRequest,
  { actions, source, logger }: ActionDependencies,
): Promise<ActionOutcome> {
  const action = actions.find((candidate) => candidate.id === actionId);
  if (!action || !source.write) return 'notListed';
  if (ROLES.indexOf(user.role ?? '') < ROLES.indexOf(action.minRole)) return 'notPermitted';
  const value = resolveValue(action, input);
  if (value === undefined) return 'invalidValue';

  try {
    await source.write({ actionId, value, deadlineMs });
  } catch (error) {
    logger.warn(`Action ${actionId} by ${user.id} with value ${value} failed: ${getErrorMessage(error)}`);
    return error instanceof WriteRefusedError ? error.reason : 'unconfirmed';
  }
  logger.info(`Action ${actionId} by ${user.id} wrote ${value}`);
  return 'done';
}

function resolveValue({ value, range, choices }: Action, input: unknown): WriteValue | undefined {
  if (range) return typeof input === 'number' && input >= range.min && input <= range.max ? input : undefined;
  if (choices) return choices.find((choice) => choice.label === input)?.value;
  return value;
}
