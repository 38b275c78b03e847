import { join } from 'node:path';
import pg from 'pg';
import { inject } from 'vitest';
import { prepareClusterDirectory } from './cluster.js';
import { createTemporaryDirectory, findFreePort, startProcess } from './processes.js';
import { runProgram } from './run-program.js';

/** Starts a copy of the template cluster for this test alone. */
export async function startPostgres(databaseName: 'shiftwire' | 'empty') {
  const options = await prepareClusterDirectory(await createTemporaryDirectory());
  await runProgram('cp', ['-R', join(inject('templateClusterDirectory'), 'data'), 'data'], options);
  const port = await findFreePort();
  const url = `postgres://shiftwire@127.0.0.1:${port}/${databaseName}`;

  async function connect() {
    const client = new pg.Client(url);
    await client.connect();
    return client;
  }

  async function queryRows(text: string) {
    const client = await connect();
    return (await client.query(text).finally(() => client.end())).rows;
  }

  const startCluster = () =>
    startProcess('postgres', ['-D', 'data', '-h', '127.0.0.1', '-p', `${port}`, '-k', '', '-F'], {
      ...options,
      assertReady: () => queryRows('select 1'),
      finalSignal: 'SIGQUIT',
    });
  let cluster = await startCluster();

  return {
    port,
    url,
    searchPath: options.env.PATH,
    connect,
    queryRows,
    shutDown: () => cluster.stop('SIGINT'),
    /** Stops without a checkpoint, so that the next start runs crash recovery. */
    crash: () => cluster.stop('SIGQUIT'),
    start: async () => void (cluster = await startCluster()),
  };
}
