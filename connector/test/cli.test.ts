import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { expect, test } from 'vitest';
import { runCli, writeConfigFile } from './support/connector-process.js';

async function checkCsvFile(content) {
  const configPath = writeConfigFile({
    source: 'csv',
    connection: { path: 'log.csv', delimiter: ';', decimalMark: '.' },
    tags: [{ key: 'oil', label: 'Oil temperature', column: 'Oil', scale: 0.1, unit: '°C' }],
  });
  await writeFile(path.join(path.dirname(configPath), 'log.csv'), content);
  return runCli(['check-config', configPath]);
}

test('check-config prints the scaled value of each tag, without needing the secret', async () => {
  expect(await checkCsvFile('Oil\n815\n')).toEqual({
    exitCode: 0,
    output: expect.stringContaining('│ oil │ Oil temperature │ 81.5  │ °C   │'),
  });
});

test('check-config fails and says why a tag has no value', async () => {
  expect(await checkCsvFile('Oil\n81,5\n')).toEqual({
    exitCode: 1,
    output: expect.stringContaining('oil: "81,5" is not a number with decimalMark "."'),
  });
});

test('run without the secret names its variable', async () => {
  expect(await runCli(['run', writeConfigFile()])).toEqual({
    exitCode: 78,
    output: 'The environment variable SHIFTWIRE_BOT_SECRET is not set',
  });
});

test('run with a malformed secret names its variable and not its value', async () => {
  expect(await runCli(['run', writeConfigFile()], { SHIFTWIRE_BOT_SECRET: 'Bearer swb_abc' })).toEqual({
    exitCode: 78,
    output:
      'The environment variable SHIFTWIRE_BOT_SECRET holds no bot secret: expected only letters, digits, "_" and "-"',
  });
});

test('run with a dataDirectory that cannot be created names the setting', async () => {
  const configPath = writeConfigFile({ dataDirectory: 'machine.yaml/data' });

  expect(await runCli(['run', configPath], { SHIFTWIRE_BOT_SECRET: 'swb_abc' })).toEqual({
    exitCode: 78,
    output: expect.stringMatching(/^dataDirectory: expected a writable directory: .*machine\.yaml.data.*$/),
  });
});
