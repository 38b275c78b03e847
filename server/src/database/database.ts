import pg from 'pg';
import type { Logger } from 'pino';
import { translateConnectionError } from './errors.js';

const POOL_SIZE = 20;
/** Below the app's request timeout of 15 s, so that the app receives the 503. */
const QUERY_TIMEOUT_MS = 10_000;
/** Releases the locks of a process that froze or lost its network in the middle of a transaction. */
const IDLE_TRANSACTION_TIMEOUT_MS = 20_000;

const SESSION_OPTIONS = [
  // JIT compilation costs more than any of this server's queries.
  '-c jit=off',
  // The default assumes spinning disks, and makes a lookup per row scan a small table instead of its index.
  '-c random_page_cost=1.1',
  // Keeps date arithmetic uniform.
  '-c timezone=UTC',
].join(' ');

/** Without these timeouts, a database that stops answering would block a connection indefinitely. */
export const CONNECTION_OPTIONS = {
  connectionTimeoutMillis: 5_000,
  keepAlive: true,
  keepAliveInitialDelayMillis: 10_000,
  query_timeout: QUERY_TIMEOUT_MS,
  // `query_timeout` only stops the client from waiting; this one stops the work in PostgreSQL.
  statement_timeout: QUERY_TIMEOUT_MS,
  idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
} satisfies pg.ClientConfig;

/** Runs parameterized SQL. `timestamptz` columns arrive as ISO strings and `bigint` columns as numbers. */
export interface Queryable {
  queryRows<Row extends object>(text: string, values?: unknown[]): Promise<Row[]>;
  queryOptionalRow<Row extends object>(text: string, values?: unknown[]): Promise<Row | null>;
  /** Throws if the statement returns no row. */
  queryRow<Row extends object>(text: string, values?: unknown[]): Promise<Row>;
  /** Returns the number of affected rows. */
  execute(text: string, values?: unknown[]): Promise<number>;
}

export interface Database extends Queryable {
  pool: pg.Pool;
}

const statementNames = new Map<string, string>();

/** A named statement is prepared once per connection, so `text` must never contain values. */
function getStatementName(text: string): string {
  const name = statementNames.get(text) ?? `statement_${statementNames.size}`;
  statementNames.set(text, name);
  return name;
}

export function createQueryable(client: pg.Pool | pg.PoolClient): Queryable {
  function runQuery<Row extends object>(text: string, values: unknown[] = []) {
    return client.query<Row>({ name: getStatementName(text), text, values }).catch(translateConnectionError);
  }

  return {
    async queryRows<Row extends object>(text: string, values?: unknown[]) {
      return (await runQuery<Row>(text, values)).rows;
    },
    async queryOptionalRow<Row extends object>(text: string, values?: unknown[]) {
      return (await runQuery<Row>(text, values)).rows[0] ?? null;
    },
    async queryRow<Row extends object>(text: string, values?: unknown[]) {
      const [row] = (await runQuery<Row>(text, values)).rows;
      if (!row) throw new Error(`Expected one row, received none from: ${text}`);
      return row;
    },
    async execute(text, values) {
      return (await runQuery(text, values)).rowCount ?? 0;
    },
  };
}

function createTypeParsers(): pg.CustomTypesConfig {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.TIMESTAMPTZ, (value) => new Date(value).toISOString());
  types.setTypeParser(pg.types.builtins.INT8, Number);
  return types;
}

/** Creates a pool whose connection errors are logged instead of terminating the process. */
export function createPool(config: pg.PoolConfig, logger: Logger): pg.Pool {
  const pool = new pg.Pool({ ...CONNECTION_OPTIONS, ...config });
  pool.on('error', (error) => logger.warn({ err: error }, 'Idle database connection failed'));
  pool.on('connect', (client) => {
    client.on('error', (error) => logger.debug({ err: error }, 'Database connection failed'));
  });
  return pool;
}

export function createDatabase(connectionString: string, logger: Logger): Database {
  // With `pipeline`, a statement is sent without waiting for the result of the one before it.
  const pool = createPool(
    {
      connectionString,
      max: POOL_SIZE,
      types: createTypeParsers(),
      options: SESSION_OPTIONS,
      pipeline: true,
    },
    logger,
  );
  return { ...createQueryable(pool), pool };
}
