import { randomUUID } from 'node:crypto';
import pg from 'pg';

const DATABASE_SERVER_URL =
  process.env.DATABASE_URL ?? 'postgres://postgres:postgres@127.0.0.1:5432/postgres';

export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(DATABASE_SERVER_URL);
  url.pathname = databaseName;
  return url.href;
}

async function runAdminStatement(statement: string) {
  const client = new pg.Client(DATABASE_SERVER_URL);
  await client.connect().catch((error) => {
    const { host } = new URL(DATABASE_SERVER_URL);
    throw new Error(`Cannot connect to PostgreSQL at ${host}: start it, or set DATABASE_URL.`, {
      cause: error,
    });
  });
  await client.query(statement).finally(() => client.end());
}

export async function createTestDatabase(templateName = 'template0'): Promise<string> {
  const databaseName = `shiftwire_test_${randomUUID().replaceAll('-', '')}`;
  await runAdminStatement(`create database ${databaseName} template ${templateName}`);
  return databaseName;
}

export async function dropTestDatabase(databaseName: string) {
  await runAdminStatement(`drop database ${databaseName} with (force)`);
}
