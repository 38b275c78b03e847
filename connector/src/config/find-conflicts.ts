import type { Action } from './action-schema.js';
import type { Config } from './config-schema.js';
import type { Tag } from './tag-schema.js';

export interface ConfigIssue {
  path: PropertyKey[];
  message: string;
}

/** Checks the rules that involve more than one setting. */
export function findConflicts(config: Config): ConfigIssue[] {
  const tags: Tag[] = config.tags;
  const actions: Action[] = config.actions;
  const tagKeys = tags.map((tag) => tag.key);
  const actionIds = actions.map((action) => action.id);
  return [
    ...findCardConflicts(config),
    ...findConnectionConflicts(config),
    ...findDuplicates(tagKeys, 'tags', 'key'),
    ...findDuplicates(actionIds, 'actions', 'id'),
    ...tags.flatMap(findTagConflicts),
    ...actions.flatMap(findActionConflicts),
  ];
}

function findCardConflicts({ card, tags }: Config): ConfigIssue[] {
  if ((card.title === undefined) === (card.templateKey === undefined)) {
    return [{ path: ['card'], message: 'expected exactly one of title and templateKey' }];
  }
  const message = 'expected no alarmRules with card.templateKey; the template holds the rules';
  return tags.flatMap((tag, index) =>
    card.templateKey && tag.alarmRules ? [{ path: ['tags', index, 'alarmRules'], message }] : [],
  );
}

function findConnectionConflicts({ connection, card }: Config): ConfigIssue[] {
  const maxIntervalSeconds = card.staleAfterSeconds / 2;
  if ('pollIntervalSeconds' in connection && connection.pollIntervalSeconds > maxIntervalSeconds) {
    const message = `expected at most ${maxIntervalSeconds}, half of card.staleAfterSeconds`;
    return [{ path: ['connection', 'pollIntervalSeconds'], message }];
  }
  if ('decimalMark' in connection && connection.decimalMark === connection.thousandsSeparator) {
    return [{ path: ['connection', 'thousandsSeparator'], message: 'expected to differ from decimalMark' }];
  }
  return [];
}

function findDuplicates(values: string[], listName: string, settingName: string): ConfigIssue[] {
  return values.flatMap((value, index) =>
    values.indexOf(value) < index
      ? [{ path: [listName, index, settingName], message: `expected a unique value, but "${value}" repeats` }]
      : [],
  );
}

function findTagConflicts(tag: Tag, index: number): ConfigIssue[] {
  const issues: ConfigIssue[] = [];
  const addIssue = (setting: string, message: string) =>
    issues.push({ path: ['tags', index, setting], message });
  if (tag.states && tag.alarmRules) {
    addIssue('alarmRules', 'expected no alarmRules together with states; add a second tag for the number');
  }
  const ruleKinds = (tag.alarmRules ?? []).map(({ direction, severity }) => `${direction} ${severity}`);
  if (new Set(ruleKinds).size < ruleKinds.length) {
    addIssue('alarmRules', 'expected at most one rule for each direction and severity');
  }
  if (tag.max === undefined && (tag.displayType === 'gauge' || tag.displayType === 'progress')) {
    addIssue('max', `expected a number, since displayType is ${tag.displayType}`);
  }
  if (tag.min !== undefined && tag.max !== undefined && tag.min >= tag.max) {
    addIssue('max', `expected a number greater than min (${tag.min})`);
  }
  return issues;
}

function findActionConflicts({ value, range, choices }: Action, index: number): ConfigIssue[] {
  if ([value, range, choices].filter((setting) => setting !== undefined).length !== 1) {
    return [{ path: ['actions', index], message: 'expected exactly one of value, range and choices' }];
  }
  if (range && range.min >= range.max) {
    const message = `expected a number greater than min (${range.min})`;
    return [{ path: ['actions', index, 'range', 'max'], message }];
  }
  if (choices && new Set(choices.map((choice) => choice.label)).size < choices.length) {
    return [{ path: ['actions', index, 'choices'], message: 'expected unique labels' }];
  }
  return [];
}
