import type { Action } from '../config/action-schema.js';
import type { Config } from '../config/config-schema.js';
import type { Tag } from '../config/tag-schema.js';
import type { CardInput } from '../gateway/index.js';

/** Describes the card without values. Values are sent only as readings, which carry their age. */
export function createCardInput({ card, tags, actions }: Config): CardInput & { key: string } {
  if (card.templateKey) return card;
  return { ...card, fields: tags.map(createField), actions: actions.map(createAction) };
}

function createField({ key, label, unit, displayType, min, max, decimalPlaces, alarmRules }: Tag) {
  return { key, label, unit, displayType, min, max, decimalPlaces, alarmRules };
}

function createAction({ id, label, description, minRole, requiresConfirmation, range, choices }: Action) {
  const action = { id, label, description, command: id, minRole, requiresConfirmation };
  if (range) return { ...action, input: { type: 'number' as const, ...range } };
  if (!choices) return action;
  return { ...action, input: { type: 'choice' as const, options: choices.map((choice) => choice.label) } };
}
