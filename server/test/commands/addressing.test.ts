import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseCommand } from '../../src/features/commands/addressing.js';

const bots = [{ name: 'Press' }, { name: 'Press-07' }, { name: 'Press line 2' }];
const allNames = ['Press', 'Press-07', 'Press line 2'];

test.each([
  ['/status', 'status', '', allNames],
  ['/STATUS  now ', 'status', 'now', allNames],
  ['/zähler\n12', 'zähler', '12', allNames],
  ['/status@press-07', 'status', '', ['Press-07']],
  ['/set@Press line 2 speed 40', 'set', 'speed 40', ['Press line 2']],
  ['/set@Press speed @Press-07', 'set', 'speed @Press-07', ['Press']],
  ['/status@Press-08', 'status', '', []],
  ['/stop@Press-08 ask @Press', 'stop', '', []],
  ['/status@Oven @Press', 'status', '', []],
  ['@Press-07 /reset hard', 'reset', 'hard', ['Press-07']],
])('%j is the command %j with the arguments %j', (text, name, commandArguments, recipientNames) => {
  const command = parseCommand(text, bots);

  expect(command).toMatchObject({ name, arguments: commandArguments });
  expect(command?.recipients.map((bot) => bot.name)).toEqual(recipientNames);
});

test.each(['status', 'and/or', '@Press-07 how are you?', '@Oven /status'])('%j is no command', (text) => {
  expect(parseCommand(text, bots)).toBeNull();
});

test('any text that starts with a slash is a command', () => {
  const property = fc.property(fc.string({ unit: 'grapheme' }), (text) => {
    expect(parseCommand(`/${text}`, bots)).not.toBeNull();
  });

  fc.assert(property, { seed: 7 });
});
