import pg from 'pg';

/**
 * The SQLSTATEs of a connection exception, insufficient resources, a shutdown, startup or statement timeout,
 * an idle transaction timeout, and a read-only server during a failover.
 */
const UNAVAILABLE_STATE_PATTERN = /^(08|53|57|25P03|25006)/;
const UNIQUE_VIOLATION_STATE = '23505';
const DEADLOCK_STATE = '40P01';

export class DatabaseUnavailableError extends Error {
  constructor(cause: unknown) {
    super('The database is unavailable', { cause });
  }
}

/** Rethrows an error from pg, as a `DatabaseUnavailableError` unless PostgreSQL rejected the statement. */
export function translateConnectionError(error: unknown): never {
  if (error instanceof pg.DatabaseError && !UNAVAILABLE_STATE_PATTERN.test(error.code ?? '')) throw error;
  throw new DatabaseUnavailableError(error);
}

export function isUniqueViolation(error: unknown, constraintName: string): boolean {
  return (
    error instanceof pg.DatabaseError &&
    error.code === UNIQUE_VIOLATION_STATE &&
    error.constraint === constraintName
  );
}

export function isDeadlock(error: unknown): boolean {
  return error instanceof pg.DatabaseError && error.code === DEADLOCK_STATE;
}
