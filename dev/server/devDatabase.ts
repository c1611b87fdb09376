import path from 'node:path';

import { Client, escapeIdentifier, type QueryResult } from 'pg';

import { migrateDatabase } from '../../server/src/database/migrateDatabase';

const DEFAULT_DATABASE_URL = 'postgres://diwan:diwan@localhost:5432/diwan_dev';
const MIGRATION_DIRECTORY = path.join(__dirname, '../../server/migrations');

export function getDevDatabaseUrl(): string {
  return process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
}

/** The URL of the database `name` on the development server. */
export function getDatabaseUrl(name: string): string {
  const url = new URL(getDevDatabaseUrl());
  url.pathname = `/${name}`;
  return url.href;
}

async function runAdminQuery(statement: string, values: string[] = []): Promise<QueryResult> {
  const client = new Client({ connectionString: getDatabaseUrl('postgres') });
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new Error(
      `PostgreSQL is required: cannot connect to ${client.host}:${client.port} as "${client.user}" (${error.message || error.code}). Start it and create the role as the README shows, or set DATABASE_URL.`,
    );
  });
  try {
    return await client.query(statement, values);
  } finally {
    await client.end();
  }
}

export async function copyDatabase(name: string, templateName: string): Promise<void> {
  await runAdminQuery(
    `CREATE DATABASE ${escapeIdentifier(name)} TEMPLATE ${escapeIdentifier(templateName)} ENCODING 'UTF8'`,
  );
}

export async function dropDatabase(name: string): Promise<void> {
  await runAdminQuery(`DROP DATABASE IF EXISTS ${escapeIdentifier(name)}`);
}

/** Creates the database `name` unless it exists, and migrates it. */
export async function prepareDatabase(name: string): Promise<void> {
  const { rowCount } = await runAdminQuery('SELECT FROM pg_database WHERE datname = $1', [name]);
  if (rowCount === 0) await copyDatabase(name, 'template0');
  await migrateDatabase(getDatabaseUrl(name), MIGRATION_DIRECTORY);
}
