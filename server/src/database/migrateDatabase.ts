import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import { runMigrations as migrateJobQueue, Logger as WorkerLogger } from 'graphile-worker';
import { Kysely, Migrator, PostgresDialect, sql, type Migration } from 'kysely';
import { Pool } from 'pg';

async function readMigrations(migrationDirectory: string): Promise<Record<string, Migration>> {
  const migrations: Record<string, Migration> = {};
  for (const fileName of await readdir(migrationDirectory)) {
    const statements = await readFile(path.join(migrationDirectory, fileName), 'utf8');
    migrations[path.basename(fileName, '.sql')] = {
      up: async db => {
        await sql.raw(statements).execute(db);
      },
    };
  }
  return migrations;
}

/** Applies the pending SQL files in name order. Several nodes may call this at once. */
export async function migrateDatabase(
  connectionString: string,
  migrationDirectory: string,
): Promise<void> {
  await migrateJobQueue({ connectionString, logger: new WorkerLogger(() => () => undefined) });

  const db = new Kysely({ dialect: new PostgresDialect({ pool: new Pool({ connectionString }) }) });
  const provider = { getMigrations: () => readMigrations(migrationDirectory) };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  await db.destroy();
  if (error) throw error;
}
