import { mkdir, rm, writeFile } from 'node:fs/promises';

import {
  createDatabase,
  dropDatabase,
  getDatabaseUrl,
  hasDatabase,
  renameDatabase,
  runQuery,
} from './database';
import { spawnServerScript, waitForSuccess } from './processes';
import type { DevSettings } from './settings';

/** Seeds under a temporary name, so that an interrupted seed never passes for a finished one. */
async function seedDatabase({ databaseName, mediaDirectory }: DevSettings): Promise<void> {
  console.log(`Creating the database ${databaseName} with a demo plant...`);
  const temporaryName = `${databaseName}_seeding`;
  await dropDatabase(temporaryName);
  await createDatabase(temporaryName);
  await waitForSuccess(
    spawnServerScript('dev/demo/main.ts', {
      env: {
        DATABASE_URL: getDatabaseUrl(temporaryName),
        HOST: '127.0.0.1',
        PORT: '0',
        MEDIA_DIRECTORY: mediaDirectory,
        LOG_LEVEL: 'warn',
        // The seed uses Node's mock clock, which is marked experimental before Node 23.
        NODE_NO_WARNINGS: '1',
      },
    }),
  );
  await renameDatabase(temporaryName, databaseName);
}

async function writeBotSecrets({ databaseName, botSecretsPath }: DevSettings): Promise<void> {
  const rows = await runQuery<{ bot_name: string; secret: string }>(
    getDatabaseUrl(databaseName),
    'select bot_name, secret from demo.bot_secrets',
  );
  const secretsByBotName = Object.fromEntries(rows.map((row) => [row.bot_name, row.secret]));
  await writeFile(botSecretsPath, `${JSON.stringify(secretsByBotName, null, 2)}\n`, { mode: 0o600 });
}

export async function prepareDemoDatabase(settings: DevSettings): Promise<void> {
  if (settings.shouldReset) {
    await dropDatabase(settings.databaseName);
    await rm(settings.dataDirectory, { recursive: true, force: true });
  }
  await mkdir(settings.mediaDirectory, { recursive: true });
  if (!(await hasDatabase(settings.databaseName))) await seedDatabase(settings);
  await writeBotSecrets(settings);
}
