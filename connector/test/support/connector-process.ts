import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { createConfigText, createTemporaryDirectory } from './config.js';
import { startProcess } from './processes.js';

const CONNECTOR_DIRECTORY = path.join(import.meta.dirname, '../..');

export function writeConfigFile(overrides) {
  const configPath = path.join(createTemporaryDirectory(), 'machine.yaml');
  writeFileSync(configPath, createConfigText(overrides));
  return configPath;
}

function startCli(cliArguments, env = {}) {
  const nodeArguments = ['--import', 'tsx', 'src/main.ts', ...cliArguments];
  return startProcess(process.execPath, nodeArguments, { cwd: CONNECTOR_DIRECTORY, env });
}

export async function runCli(cliArguments, env = {}) {
  const cli = startCli(cliArguments, env);
  return { exitCode: await cli.exitCode, output: cli.lines.join('\n') };
}

export function startConnector(plant, configPath) {
  return startCli(['run', configPath], { SHIFTWIRE_BOT_SECRET: plant.secret });
}

/** Returns the text of the connector's disk buffer. */
export function readBuffer(configPath) {
  const directory = path.join(path.dirname(configPath), 'machine-data/readings-press');
  return readdirSync(directory)
    .map((name) => readFileSync(path.join(directory, name), 'utf8'))
    .join('');
}
