import { randomInt } from 'node:crypto';

import getPort, { portNumbers } from 'get-port';

/** Stays below the system's ephemeral range, whose ports another process can take before the server listens. */
export function findFreePort(): Promise<number> {
  return getPort({ host: '127.0.0.1', port: portNumbers(randomInt(18_000, 19_900), 19_999) });
}
