import { z } from 'zod';
import { parseInput } from '../../http/validation.js';
import type { ActionDefinition } from '../cards/schemas.js';
import type { CardAction } from './schemas.js';

function createInputSchema(definition: ActionDefinition['input']): z.ZodType<CardAction['input']> {
  if (!definition) return z.null('this action takes no input');
  switch (definition.type) {
    case 'number':
      return z.number().min(definition.min).max(definition.max);
    case 'choice':
      return z.enum(definition.options);
  }
}

/** Throws a 400 unless `input` is what the action declares: nothing, a number in range, or an option. */
export function parseActionInput(action: ActionDefinition, input: unknown): CardAction['input'] {
  return parseInput(createInputSchema(action.input), input, 'input');
}
