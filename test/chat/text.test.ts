import fc from 'fast-check';

import type { Mention } from '../../src/api/messages';
import { getCommandParameters } from '../../src/utils/chat/getCommandParameters';
import { createQuote } from '../../src/utils/chat/messagePreview';
import {
  addressCommandTo,
  addressesBot,
  getSuggestions,
  suggestAskingBot,
} from '../../src/utils/chat/suggestions';
import { splitText } from '../../src/utils/chat/textSegments';
import { createBot } from '../bots/botFactories';
import { createMember } from '../support/factories';

const mention: Mention = { type: 'user', id: 'l.brandt', name: 'Lena Brandt' };
const press = createBot({
  commands: [
    { name: 'status', description: '', usage: null, minRole: 'operator' },
    { name: 'stop', description: '', usage: null, minRole: 'supervisor' },
  ],
});
const oven = createBot({ id: 'bot-2', name: 'Oven 2', commands: press.commands });

function listCompletions(text: string, bots = [press], caretIndex = text.length) {
  const people = [createMember({ displayName: 'José Álvarez' })];
  return getSuggestions(text, caretIndex, { people, bots, mayHaveBot: true }, 'operator').map(
    ({ completedText }) => completedText,
  );
}

test('links and mentions become segments without the punctuation after them', () => {
  expect(splitText('@lena brandt, see www.plant.com/a.', [mention])).toEqual([
    { kind: 'mention', text: '@lena brandt', mention },
    { kind: 'text', text: ', see ' },
    { kind: 'link', text: 'www.plant.com/a', url: 'https://www.plant.com/a' },
    { kind: 'text', text: '.' },
  ]);
});

test('a file URL stays text', () => {
  expect(splitText('file:///data/app.db', [])).toEqual([{ kind: 'text', text: 'file:///data/app.db' }]);
});

test('the segments of any text join to that text', () => {
  const part = fc.oneof(
    fc.constantFrom('@Lena Brandt', 'https://a.com/', '@', ' ', 'İ', '\n'),
    fc.string({ unit: 'grapheme' }),
  );

  fc.assert(
    fc.property(fc.array(part), (parts) => {
      const text = parts.join('');
      expect(
        splitText(text, [mention])
          .map((segment) => segment.text)
          .join(''),
      ).toBe(text);
    }),
    { seed: 6 },
  );
});

test.each([
  { body: 'How hot is the oil?', completions: ['@Press-07 How hot is the oil?'] },
  { body: 'The oil is hot.', completions: [] },
  { body: '@Lena Brandt can you come?', completions: [] },
  { body: '/status?', completions: [] },
])("in a bot's own chat, $body is completed to $completions", ({ body, completions }) => {
  expect(suggestAskingBot(body, press, '').map(({ completedText }) => completedText)).toEqual(completions);
});

test("a slash suggests the commands that the user's role allows", () => {
  expect(listCompletions('/ST')).toEqual(['/status ']);
});

test('with several bots a suggestion names its bot', () => {
  expect(listCompletions('/', [press, oven])).toEqual(['/status@Press-07 ', '/status@Oven 2 ']);
});

test('a mention is found by any word of the name, without accents', () => {
  expect(listCompletions('Ask @alv')).toEqual(['Ask @José Álvarez ']);
});

test('a mention in the middle keeps the text after the caret', () => {
  expect(listCompletions('@pre how hot?', [press], 4)).toEqual(['@Press-07 how hot?']);
});

test.each(['mail@pre', '@Press-07 ', '/status ', '5 @ '])('"%s" has no suggestions', (text) => {
  expect(listCompletions(text)).toEqual([]);
});

test.each([
  ['/status', true],
  ['Hello @press-07!', true],
  ['@Press-071', false],
  ['1/2 done', false],
])('"%s" addresses a bot: %s', (body, expected) => {
  expect(addressesBot(body, [press])).toBe(expected);
});

test.each([
  ['/speed 30', '/speed@Oven 2 30'],
  ['/speed@Press-07 30', null],
  ['@Oven 2 @Press-07 hello', null],
])('"%s" narrowed to one bot is %j', (body, expected) => {
  expect(addressCommandTo(body, 'Oven 2')).toBe(expected);
});

test.each([
  ['<speed>', '<speed>'],
  ['/set <speed>', '<speed>'],
  ['/set', ''],
  [null, ''],
])('the usage %p of /set has the parameters %p', (usage, expectedParameters) => {
  expect(getCommandParameters({ name: 'set', usage })).toBe(expectedParameters);
});

test.each([
  [160, 'a'.repeat(160)],
  [161, `${'a'.repeat(160)}…`],
])(
  'the excerpt of %d characters ends in an ellipsis only when it is truncated',
  (length, expectedExcerpt) => {
    expect(createQuote({ body: 'a'.repeat(length), attachments: [] }).excerpt).toBe(expectedExcerpt);
  },
);
