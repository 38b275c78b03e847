import { hasBotSecretFormat } from '../gateway/bot-secret.js';
import { ConfigError } from './config-error.js';

export function readSecret(variableName: string, environment: NodeJS.ProcessEnv): string {
  const secret = environment[variableName];
  if (!secret) throw new ConfigError(`The environment variable ${variableName} is not set`);
  return secret;
}

export function readBotSecret(variableName: string, environment: NodeJS.ProcessEnv): string {
  const secret = readSecret(variableName, environment);
  if (hasBotSecretFormat(secret)) return secret;
  throw new ConfigError(
    `The environment variable ${variableName} holds no bot secret: expected only letters, digits, "_" and "-"`,
  );
}
