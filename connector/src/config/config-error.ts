/** An invalid configuration file or environment variable. Restarting does not fix it. */
export class ConfigError extends Error {}
