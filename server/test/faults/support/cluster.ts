import { chown, readdir } from 'node:fs/promises';
import { delimiter, join } from 'node:path';
import { runProgram } from './run-program.js';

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

/** Gives `directory` to the user who runs PostgreSQL, and returns the options for running its programs there. */
export async function prepareClusterDirectory(directory: string) {
  const uid = await getUserId();
  await chown(directory, uid, -1);
  return { cwd: directory, uid, env: { PATH: await getSearchPath(), LC_ALL: 'C', PGHOST: directory } };
}

/**
 * Creates a stopped cluster in `directory`/data, which each test copies. `setUpDatabase` fills its database
 * "shiftwire"; the database "empty" stays empty. Their owner is not a superuser.
 */
export async function createTemplateCluster<Result>(
  directory: string,
  setUpDatabase: (databaseUrl: string) => Promise<Result>,
): Promise<Result> {
  const options = await prepareClusterDirectory(directory);
  const initOptions = ['--auth=trust', '--locale=C.UTF-8', '--wal-segsize=1', '--no-sync'];
  await runProgram('initdb', [...initOptions, '--username=postgres', 'data'], options);
  await runProgram('pg_ctl', ['start', '-D', 'data', '-l', 'log', '-o', `-F -h '' -k ${directory}`], options);
  try {
    await runProgram('createuser', ['--username=postgres', 'shiftwire'], options);
    for (const name of ['shiftwire', 'empty']) {
      await runProgram('createdb', ['--username=postgres', '--owner=shiftwire', name], options);
    }
    return await setUpDatabase(`postgres://shiftwire@localhost/shiftwire?host=${directory}`);
  } finally {
    await runProgram('pg_ctl', ['stop', '-D', 'data'], options);
  }
}
