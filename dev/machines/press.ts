import { fork } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { retryUntilAborted } from '../../connector/src/utils/retry';
import { waitForAbort } from '../../connector/src/utils/timing';
import { repositoryDirectory, stopProcess } from '../scripts/processes';
import { backfillHistory } from './history';
import type { MachineContext } from './machine';
import { createPressConfig, PRESS_CARD_KEY } from './pressConfig';
import { startPressDevice } from './pressDevice';
import { createPressModel } from './pressModel';

interface PressSettings {
  serverUrl: string;
  secret: string;
  dataDirectory: string;
  /** The published workflow template that the oil alarm links, if the ecosystem has one. */
  oilCheckTemplateId?: string;
}

/** Runs a simulated Modbus TCP device, and the real connector in front of it. */
export async function runPress(
  { serverUrl, secret, dataDirectory, oilCheckTemplateId }: PressSettings,
  { client, lastRunTime, signal }: MachineContext,
): Promise<void> {
  const model = createPressModel();
  const device = await startPressDevice(model);
  const configPath = path.join(dataDirectory, 'press-07.yaml');
  const config = createPressConfig(serverUrl, device.port, oilCheckTemplateId);
  if (lastRunTime === 0) {
    // History that arrives before the connector's card would be refused, and show in the bot's activity.
    const fields = config.tags.map(({ key, label }) => ({ key, label, value: null }));
    await client.postCard({ ...config.card, fields });
  }
  // JSON is valid YAML.
  await writeFile(configPath, JSON.stringify(config, null, 2));
  const connector = fork(path.join(repositoryDirectory, 'connector/src/main.ts'), ['run', configPath], {
    env: { ...process.env, SHIFTWIRE_BOT_SECRET: secret, LOG_LEVEL: 'warn' },
  });

  const backfill = () => backfillHistory(client, PRESS_CARD_KEY, model.getValues, lastRunTime);
  await retryUntilAborted(backfill, { signal, onFailure: () => {} });

  await waitForAbort(signal);
  await stopProcess(connector);
  device.stop();
}
