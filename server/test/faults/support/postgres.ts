import { chown, readdir } from 'node:fs/promises';
import { delimiter, join } from 'node:path';
import pg from 'pg';
import { createTemporaryDirectory, findFreePort, runProgram, startProcess } from './processes.js';

const DEBIAN_POSTGRES_DIRECTORY = '/usr/lib/postgresql';

/** Debian keeps PostgreSQL's server programs off PATH. */
async function getSearchPath(): Promise<string> {
  const versions = await readdir(DEBIAN_POSTGRES_DIRECTORY).catch(() => []);
  const directories = versions.map((version) => join(DEBIAN_POSTGRES_DIRECTORY, version, 'bin'));
  return [...directories.reverse(), process.env.PATH].join(delimiter);
}

/** PostgreSQL refuses to run as root. */
async function getUserId(): Promise<number> {
  if (process.getuid() !== 0) return process.getuid();
  return Number((await runProgram('id', ['-u', 'postgres'])).stdout);
}

async function connectClient(url: string) {
  const client = new pg.Client(url);
  await client.connect();
  return client;
}

async function runSql(url: string, text: string, values?: unknown[]) {
  const client = await connectClient(url);
  return (await client.query(text, values).finally(() => client.end())).rows;
}

/** Starts a cluster for this test alone, with an empty database whose owner is not a superuser. */
export async function startPostgres() {
  const directory = await createTemporaryDirectory();
  const port = await findFreePort();
  const options = {
    cwd: directory,
    uid: await getUserId(),
    env: { PATH: await getSearchPath(), LC_ALL: 'C' },
  };
  const adminUrl = `postgres://postgres@127.0.0.1:${port}/postgres`;
  const url = `postgres://shiftwire@127.0.0.1:${port}/shiftwire`;

  const startCluster = () =>
    startProcess('postgres', ['-D', 'data', '-h', '127.0.0.1', '-p', `${port}`, '-k', '', '-F'], {
      ...options,
      assertReady: () => runSql(adminUrl, 'select 1'),
      finalSignal: 'SIGQUIT',
    });

  await chown(directory, options.uid, -1);
  const initOptions = ['--username=postgres', '--auth=trust', '--locale=C.UTF-8', '--no-sync'];
  await runProgram('initdb', [...initOptions, 'data'], options);
  let cluster = await startCluster();
  await runSql(adminUrl, 'create role shiftwire login');
  await runSql(adminUrl, 'create database shiftwire owner shiftwire');

  return {
    port,
    url,
    searchPath: options.env.PATH,
    connect: () => connectClient(url),
    queryRows: (text: string, values?: unknown[]) => runSql(url, text, values),
    shutDown: () => cluster.stop('SIGINT'),
    /** Stops without a checkpoint, so that the next start runs crash recovery. */
    crash: () => cluster.stop('SIGQUIT'),
    start: async () => void (cluster = await startCluster()),
  };
}
