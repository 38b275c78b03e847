import { ConfigError } from './config-error.js';

export function readSecret(variableName: string, environment: NodeJS.ProcessEnv): string {
  const secret = environment[variableName];
  if (!secret) throw new ConfigError(`The environment variable ${variableName} is not set`);
  return secret;
}
