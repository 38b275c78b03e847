import { Client, escapeIdentifier, type QueryResultRow } from 'pg';

import { SetupError } from './setupError';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@127.0.0.1:5432/postgres';
const CONNECTION_TIMEOUT_MS = 5_000;

/** The existing database through which development and test databases are created. */
const maintenanceDatabaseUrl: string = process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL;

export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(maintenanceDatabaseUrl);
  url.pathname = encodeURIComponent(databaseName);
  return url.href;
}

export async function runQuery<Row extends QueryResultRow>(
  databaseUrl: string,
  sql: string,
  parameters: unknown[] = [],
): Promise<Row[]> {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
  } catch (cause) {
    const reason = cause instanceof Error && cause.message ? ` (${cause.message})` : '';
    throw new SetupError(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port}${reason}: ` +
        'start it, or set DATABASE_URL to a server on which you may create databases.',
      { cause },
    );
  }
  try {
    return (await client.query<Row>(sql, parameters)).rows;
  } finally {
    await client.end();
  }
}

export async function hasDatabase(databaseName: string): Promise<boolean> {
  const rows = await runQuery(maintenanceDatabaseUrl, 'select 1 from pg_database where datname = $1', [
    databaseName,
  ]);
  return rows.length > 0;
}

export async function createDatabase(databaseName: string): Promise<void> {
  await runQuery(
    maintenanceDatabaseUrl,
    `create database ${escapeIdentifier(databaseName)} template template0 encoding 'UTF8'`,
  );
}

export async function dropDatabase(databaseName: string): Promise<void> {
  await runQuery(
    maintenanceDatabaseUrl,
    `drop database if exists ${escapeIdentifier(databaseName)} with (force)`,
  );
}

export async function renameDatabase(currentName: string, newName: string): Promise<void> {
  await runQuery(
    maintenanceDatabaseUrl,
    `alter database ${escapeIdentifier(currentName)} rename to ${escapeIdentifier(newName)}`,
  );
}
