/** A mistake in the configuration file or the environment. Restarting does not fix it. */
export class ConfigError extends Error {}
