import { readFile } from 'node:fs/promises';

import { sql } from 'kysely';

import { followMember } from '../../support/people';
import { createMemberWithRewards } from '../../support/rewards';
import type { TestMember } from '../../support/TestMember';
import type { TestServer } from '../../support/TestServer';

export interface Fixture {
  server: TestServer;
  member: TestMember;
  /** Follows `member`, and is followed back. */
  friend: TestMember;
}

/** A feature joins by adding a file to `deletion/` that gives `member` a row in each of its tables. */
const FILLERS = Object.values(
  import.meta.glob<(fixture: Fixture) => Promise<void>>('../deletion/*.ts', {
    eager: true,
    import: 'default',
  }),
);

export async function createFilledAccount(server: TestServer) {
  const member = await createMemberWithRewards(server, { points: 500 });
  const friend = await server.createMember();
  await followMember(member, friend);
  await followMember(friend, member);
  for (const fillTables of FILLERS) await fillTables({ server, member, friend });
  return { member, friend, email: `${member.profile.handle}@example.com` };
}

/** The tables of every schema, the job queue's included. */
export async function listTables(server: TestServer) {
  const { rows } = await sql<{ name: string; referencesAccounts: boolean }>`
    SELECT oid::regclass::text AS name, EXISTS (
      SELECT FROM pg_constraint
      WHERE conrelid = pg_class.oid AND confrelid IN ('users'::regclass, 'private_profiles'::regclass)
    ) AS references_accounts
    FROM pg_class
    WHERE relkind = 'r' AND relnamespace::regnamespace::text NOT IN ('pg_catalog', 'information_schema')
  `.execute(server.db);
  return rows;
}

/** Maps each table that has rows containing `text`, in any column, to their number. */
export async function countRowsContaining(server: TestServer, text: string) {
  const counts: Record<string, number> = {};
  for (const { name } of await listTables(server)) {
    const { rows } = await sql<{ count: number }>`
      SELECT count(*) FROM ${sql.raw(name)} candidate WHERE strpos(candidate::text, ${text}) > 0
    `.execute(server.db);
    if (rows[0].count > 0) counts[name] = rows[0].count;
  }
  return counts;
}

export async function listFilesContaining(server: TestServer, texts: string[]) {
  const matchingPaths: string[] = [];
  for (const filePath of await server.listBlobFiles()) {
    // A background job may remove the file after the listing.
    const content = filePath + (await readFile(filePath, 'latin1').catch(() => ''));
    if (texts.some(text => content.includes(text))) matchingPaths.push(filePath);
  }
  return matchingPaths;
}

export async function listMediaIds(server: TestServer, owner: { id: string }) {
  const rows = await server.db
    .selectFrom('media')
    .select('id')
    .where('ownerId', '=', owner.id)
    .execute();
  return rows.map(row => row.id);
}
