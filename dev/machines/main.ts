import { setMaxListeners } from 'node:events';
import { readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

import { createGatewayClient } from '../../connector/src/gateway';
import { getErrorMessage } from '../../connector/src/utils/errors';
import { createBoiler } from './boiler';
import { createBooth } from './booth';
import { createCompressor } from './compressor';
import { createConveyor } from './conveyor';
import { runMachine, type MachineContext } from './machine';
import { createOven } from './oven';
import { runPress } from './press';

const environmentSchema = z.object({
  SHIFTWIRE_SERVER_URL: z.url(),
  SHIFTWIRE_BOT_SECRETS_FILE: z.string(),
  SHIFTWIRE_OIL_CHECK_TEMPLATE_ID: z.uuid().optional(),
});
const secretsSchema = z.record(z.string(), z.string());

const {
  SHIFTWIRE_SERVER_URL: serverUrl,
  SHIFTWIRE_BOT_SECRETS_FILE: secretsPath,
  SHIFTWIRE_OIL_CHECK_TEMPLATE_ID: oilCheckTemplateId,
} = environmentSchema.parse(process.env);
const secrets = secretsSchema.parse(JSON.parse(readFileSync(secretsPath, 'utf8')));
const dataDirectory = path.dirname(secretsPath);

// The time of this file tells the next start how much history is missing.
const lastRunPath = path.join(dataDirectory, 'machines-last-run');
const lastRunTime = statSync(lastRunPath, { throwIfNoEntry: false })?.mtimeMs ?? 0;
process.on('exit', () => writeFileSync(lastRunPath, ''));

const controller = new AbortController();
const { signal } = controller;
setMaxListeners(0, signal);
for (const signalName of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signalName, () => controller.abort());

/** Skips a bot that has no secret. A machine that fails, as a revoked one does, leaves the others running. */
function startMachine(
  botName: string,
  run: (context: MachineContext, secret: string) => Promise<void>,
): void {
  const secret = secrets[botName];
  if (!secret) return;

  function onError(error: unknown): void {
    if (!signal.aborted) console.warn(`Simulated machine ${botName}: ${getErrorMessage(error)}`);
  }
  const client = createGatewayClient({ serverUrl, secret, signal });
  run({ client, lastRunTime, onError, signal }, secret).catch(onError);
}

startMachine('Press-07', (context, secret) =>
  runPress({ serverUrl, secret, dataDirectory, oilCheckTemplateId }, context),
);
startMachine('Curing oven', (context) => runMachine(createOven(), context));
startMachine('Conveyor 2', (context) => runMachine(createConveyor(), context));
startMachine('Compressor', (context) => runMachine(createCompressor(), context));
startMachine('Spray booth', (context) => runMachine(createBooth(), context));
startMachine('Boiler', (context) => runMachine(createBoiler(), context));
