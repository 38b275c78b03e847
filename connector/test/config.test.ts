import { readdirSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { expect, test } from 'vitest';
import { loadConfig, parseConfig } from '../src/config/load-config.js';
import { createConfig, createConfigText, createTemporaryDirectory } from './support/config.js';

const EXAMPLES_DIRECTORY = path.join(import.meta.dirname, '../examples');
const RESET = { id: 'reset', label: 'Reset', value: 0, write: { register: 40003 } };
const createTagOverrides = (settings) => ({ tags: [{ key: 'oil', register: 40001, ...settings }] });
const createActionOverrides = (settings) => ({ actions: [{ ...RESET, ...settings }] });

test.each(readdirSync(EXAMPLES_DIRECTORY).filter((name) => name.endsWith('.yaml')))(
  'the example %s is valid',
  async (fileName) => {
    const config = await loadConfig(path.join(EXAMPLES_DIRECTORY, fileName));

    expect(`${config.source}.yaml`).toBe(fileName);
  },
);

test('an invalid setting is reported with its line, its path and what was expected', () => {
  const text = createConfigText().replace('register: 40001', 'register: 40001\n    scale: 0,1');

  expect(() => parseConfig(text, 'press.yaml')).toThrow(
    'press.yaml:13: tags[0].scale: Invalid input: expected number, received string',
  );
});

test('a syntax error is reported with its line', () => {
  expect(() => parseConfig('server:\n\turl: x', 'press.yaml')).toThrow('press.yaml:2: Tabs are not allowed');
});

test.each(['\u00a0\u00a0url: x', '  url:\u00a0x'])(
  'the no-break space in %j is named as the cause',
  (line) => {
    expect(() => parseConfig(`server:\n${line}`, 'press.yaml')).toThrow(
      'press.yaml:2: expected a space, not a no-break space',
    );
  },
);

test('an unquoted value that starts with an asterisk is reported with its remedy', () => {
  expect(() => parseConfig('card:\n  title: *Press*', 'press.yaml')).toThrow(
    /^press\.yaml: .*Press\*; quote a value that starts with \*$/,
  );
});

test.each([
  ['a misspelled setting', createTagOverrides({ scael: 0.1 }), 'tags[0].scael: unknown setting'],
  ['an unknown source', { source: 'modbus' }, "source: Invalid discriminator value. Expected 'modbus-tcp'"],
  [
    'plain HTTP to another host',
    { server: { url: 'http://plant.invalid' } },
    'server.url: expected an https://',
  ],
  ['a host that only starts like loopback', { server: { url: 'http://127.0.0.1.invalid' } }, 'server.url'],
  ['a secret in the file', { server: { url: 'https://a.invalid', secret: 'x' } }, 'server.secret: unknown'],
  ['a card without title or template', { card: { key: 'press' } }, 'card: expected exactly one of'],
  ['a zero-based address', createTagOverrides({ register: 100 }), 'holding register address 0 is 40001'],
  ['register 40000', createTagOverrides({ register: 40000 }), 'tags[0].register: expected a register number'],
  [
    'a bit of a float',
    createTagOverrides({ bit: 1, dataType: 'float32' }),
    'tags[0].bit: expected dataType uint16',
  ],
  ['a gauge without max', createTagOverrides({ displayType: 'gauge' }), 'tags[0].max: expected a number'],
  [
    'a repeated key',
    { tags: [...createTagOverrides().tags, ...createTagOverrides().tags] },
    'tags[1].key: expected a unique',
  ],
  [
    'an action without a value',
    createActionOverrides({ value: undefined }),
    'actions[0]: expected exactly one of',
  ],
  ['a write to an input', createActionOverrides({ write: { register: 30001 } }), 'inputs are read-only'],
  [
    'a write to an invalid register',
    createActionOverrides({ write: { register: 40000 } }),
    'actions[0].write.register',
  ],
  [
    'a range that overflows its register',
    createActionOverrides({ value: undefined, range: { min: 0, max: 70000 } }),
    'actions[0].write.dataType: expected a type that holds 70000',
  ],
  [
    'polling so slow that values turn stale',
    { connection: { host: '127.0.0.1', pollIntervalSeconds: 100 } },
    'connection.pollIntervalSeconds: expected at most 60',
  ],
  [
    'a password in a broker address',
    { source: 'mqtt', connection: { url: 'mqtt://a:b@broker.invalid' }, tags: [{ key: 'a', topic: 'a' }] },
    'connection.url: expected an address without credentials',
  ],
  [
    'an action on a read-only source',
    { source: 'serial', connection: { path: 'COM1' }, tags: [{ key: 'a' }], ...createActionOverrides() },
    'only Modbus and OPC UA sources can write',
  ],
  [
    'a pattern without a capture group',
    { source: 'serial', connection: { path: 'COM1' }, tags: [{ key: 'a', pattern: '\\d+' }] },
    'tags[0].pattern: expected a regular expression with exactly one capture group',
  ],
  [
    'a namespace index',
    { source: 'opcua', connection: { url: 'opc.tcp://a.invalid' }, tags: [{ key: 'a', nodeId: 'ns=2;i=5' }] },
    'tags[0].nodeId: expected a node ID with its namespace URI',
  ],
])('%s is refused', (_name, overrides, expectedMessage) => {
  expect(() => createConfig(overrides)).toThrow(expectedMessage);
});

test.each(['http://127.0.0.1:3000', 'http://localhost:3000', ' HTTPS://Plant.invalid:8443/shiftwire/ '])(
  'the server address "%s" is accepted',
  (url) => {
    expect(createConfig({ server: { url } }).server.url).toBe(url.trim());
  },
);

test('a secret pasted in place of its variable name is not repeated in the message', () => {
  const server = { url: 'https://a.invalid', secretVariable: 'swb_pastedSecret' };

  expect(() => createConfig({ server })).toThrow(/^(?!.*pastedSecret).*server\.secretVariable/);
});

test('a file saved by Notepad, with a byte-order mark and CRLF, is read', async () => {
  const filePath = path.join(createTemporaryDirectory(), 'press.yaml');
  await writeFile(
    filePath,
    `\ufeff${createConfigText(createTagOverrides({ unit: '°C' })).replaceAll('\n', '\r\n')}`,
  );

  expect((await loadConfig(filePath)).tags[0].unit).toBe('°C');
});

test('a file in a legacy encoding is refused instead of being decoded as UTF-8', async () => {
  const filePath = path.join(createTemporaryDirectory(), 'press.yaml');
  await writeFile(filePath, createConfigText(createTagOverrides({ unit: '°C' })), 'latin1');

  await expect(loadConfig(filePath)).rejects.toThrow('expected a file saved as UTF-8');
});
