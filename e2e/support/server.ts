import { runQuery } from '../../dev/scripts/database';
import { createApiClient } from './api-client';
import { getTestDatabaseUrl } from './environment';

/** For state that the API cannot produce, such as a timestamp in the past. */
export function runSql(sql: string, parameters: unknown[] = []) {
  return runQuery(getTestDatabaseUrl(), sql, parameters);
}

/** Returns the pushes that the server has sent in all tests so far; filter them by push token. */
export async function listPushes() {
  const { items } = await createApiClient().get('/dev/pushes');
  return items;
}
