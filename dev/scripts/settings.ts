import path from 'node:path';
import { parseArgs } from 'node:util';

import { z } from 'zod';

import { repositoryDirectory } from './processes';
import { SetupError } from './setupError';

const portSchema = z.coerce.number().int().min(1).max(65_535);

const environmentSchema = z.object({
  DEV_DATABASE_NAME: z
    .string()
    .regex(/^\w{1,50}$/, 'expected 1 to 50 letters, digits or underscores')
    .default('shiftwire_dev'),
  DEV_SERVER_PORT: portSchema.default(3000),
  DEV_APP_PORT: portSchema.default(8081),
});

export type DevSettings = ReturnType<typeof readSettings>;

export function readSettings() {
  const { values: flags } = parseArgs({
    options: { lan: { type: 'boolean', default: false }, reset: { type: 'boolean', default: false } },
  });
  const { data: environment, error } = environmentSchema.safeParse(process.env);
  if (error) throw new SetupError(z.prettifyError(error));

  const dataDirectory = path.join(repositoryDirectory, '.data', environment.DEV_DATABASE_NAME);
  return {
    databaseName: environment.DEV_DATABASE_NAME,
    serverPort: environment.DEV_SERVER_PORT,
    appPort: environment.DEV_APP_PORT,
    isLanEnabled: flags.lan,
    shouldReset: flags.reset,
    dataDirectory,
    mediaDirectory: path.join(dataDirectory, 'media'),
    botSecretsPath: path.join(dataDirectory, 'bot-secrets.json'),
  };
}
