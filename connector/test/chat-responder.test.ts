import { expect, test } from 'vitest';
import { createChatResponder } from '../src/chat/chat-responder.js';
import { createTrendHistory } from '../src/chat/trend-history.js';
import { createTag } from './support/config.js';

const ALARM_RULES = [
  { direction: 'above', threshold: 75, severity: 'warning' },
  { direction: 'above', threshold: 80, severity: 'critical' },
];
const TAGS = [
  createTag({ key: 'oil', label: 'Oil temperature', aliases: ['hot'], unit: '°C', alarmRules: ALARM_RULES }),
  createTag({ key: 'level', label: 'Oil level', unit: '%' }),
  createTag({ key: 'parts', label: 'Parts this shift', aliases: ['counter'] }),
  createTag({ key: 'state', label: 'State' }),
];
const VALUES = { oil: 95, level: 60, parts: 1284, state: 'Running' };

function createResponder({ values = VALUES, earlierOilValues = [], tags = TAGS, language = 'en' } = {}) {
  const history = createTrendHistory();
  for (const value of earlierOilValues) {
    history.recordReading({ key: 'oil', value, observedAtMs: performance.now() });
  }
  return createChatResponder({ tags, language, history, getValue: (key) => values[key] ?? null });
}

test('a question is answered with the value, its limit and its direction', () => {
  const answer = createResponder({ earlierOilValues: [82] }).answerQuestion('how hot is the oil?');

  expect(answer).toEqual({
    body: 'Oil temperature is **95 °C**, 15 °C over its limit and rising.',
    showsCard: true,
  });
});

test.each([
  ['OIL TEMP', 'Oil temperature is'],
  ['whats the temperatrue', 'Oil temperature is'],
  ['what is the oil level?', 'Oil level is **60 %**.'],
  ['how many parts did we make', 'Parts this shift is **1,284**.'],
])('"%s" finds its tag', (question, expectedStart) => {
  expect(createResponder().answerQuestion(question).body).toContain(expectedStart);
});

test.each(['what about the oil?', 'when is lunch', 'is this it?', ''])(
  '"%s" gets the list of tags',
  (question) => {
    expect(createResponder().answerQuestion(question).body).toBe(
      'I am not sure what you mean. I can tell you about:\n\n- Oil temperature\n- Oil level\n- Parts this shift\n- State',
    );
  },
);

test.each([
  ['what is your status?', 'status', ''],
  ['Help', 'help', ''],
  ['oil temperature trend', 'trend', 'oil temperature'],
])('"%s" is answered like /%s', (question, commandName, argument) => {
  const responder = createResponder({ earlierOilValues: [82] });

  expect(responder.answerQuestion(question)).toEqual(responder.answerCommand(commandName, argument));
});

test('an unknown value is reported as unknown despite earlier readings', () => {
  const answer = createResponder({ values: {}, earlierOilValues: [82] }).answerQuestion('how hot?');

  expect(answer.body).toBe('Oil temperature is unknown: the machine is not reporting it.');
});

test("a machine's text is not rendered as Markdown", () => {
  const answer = createResponder({ values: { state: '[a](b)*' } }).answerQuestion('state');

  expect(answer.body).toBe('State is **\\[a\\](b)\\***.');
});

test('a German question gets a German answer, whatever its accents', () => {
  const tags = [createTag({ label: 'Öltemperatur', unit: '°C' })];

  const answer = createResponder({ tags, language: 'de', values: { oil: 71.5 } }).answerQuestion(
    'wie ist die oltemp?',
  );

  expect(answer.body).toBe('Öltemperatur ist **71,5 °C**.');
});

test.each([
  ['is normal', { ...VALUES, oil: 60 }, 'Here are the live readings.'],
  ['is past a limit', VALUES, 'Oil temperature is **95 °C**, 15 °C over its limit.'],
  ['is silent', {}, 'The machine is not answering, so I have no current readings.'],
])('/status shows the card and says that the machine %s', (_name, values, body) => {
  expect(createResponder({ values }).answerCommand('status', '')).toEqual({ body, showsCard: true });
});

test('/trend gives the extremes of one reading', () => {
  const answer = createResponder({ earlierOilValues: [95, 61, 99] }).answerCommand('trend', 'temperature');

  expect(answer.body).toContain('Last 1 min: lowest 61 °C, highest 99 °C.');
});

test('/help lists the commands and the tags', () => {
  expect(createResponder().answerCommand('help', '').body).toMatch(/\/status.*\/trend.*Oil temperature/s);
});
