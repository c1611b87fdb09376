import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import { DatabaseError, Pool, TypeOverrides, types } from 'pg';
import type { Logger } from 'pino';

import type { Database } from './schema';

const CONNECTION_TIMEOUT_MS = 10_000;
const UNIQUE_VIOLATION = '23505';

export function createPool(connectionString: string, poolSize: number, logger: Logger): Pool {
  const typeParsers = new TypeOverrides();
  // By default pg returns counts as strings, and dates as midnight in the server's time zone.
  typeParsers.setTypeParser(types.builtins.INT8, Number);
  typeParsers.setTypeParser(types.builtins.DATE, String);

  const pool = new Pool({
    connectionString,
    max: poolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    types: typeParsers,
  });
  // Without both listeners, a PostgreSQL restart would end the process.
  const logConnectionError = (error: Error): void =>
    logger.warn({ err: error }, 'database connection lost');
  pool.on('error', logConnectionError);
  pool.on('connect', client => client.on('error', logConnectionError));
  return pool;
}

export function createDatabase(pool: Pool): Database {
  return new Kysely({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}

export function isUniqueViolation(error: unknown, constraintName: string): boolean {
  return (
    error instanceof DatabaseError &&
    error.code === UNIQUE_VIOLATION &&
    error.constraint === constraintName
  );
}
