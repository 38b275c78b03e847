import { type Logger, pino } from 'pino';
import { ConfigError } from '../config/config-error.js';

const LOG_LEVELS = ['debug', 'info', 'warn', 'error', 'silent'];

export function createLogger(environment: NodeJS.ProcessEnv): Logger {
  const level = environment.LOG_LEVEL?.toLowerCase() || 'info';
  if (!LOG_LEVELS.includes(level)) {
    throw new ConfigError(`LOG_LEVEL is "${level}": expected one of ${LOG_LEVELS.join(', ')}`);
  }
  return pino({ level, base: null, formatters: { level: (label) => ({ level: label }) } });
}
