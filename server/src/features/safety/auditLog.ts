import type { Insertable } from 'kysely';

import { reviewEvents, type AuditEntry, type Page } from '@diwan/contract';

import {
  buildPage,
  createId,
  PAGE_QUERY_LIMIT,
  type Database,
  type ServerContext,
} from '../../core';
import { selectUserSummary } from '../users';
import { listStaffIds } from './memberRepository';
import type { SafetyTables } from './tables';

export async function recordStaffAction(
  context: ServerContext,
  transaction: Database,
  entry: Omit<Insertable<SafetyTables['auditEntries']>, 'id' | 'createdAt'>,
): Promise<void> {
  await transaction
    .insertInto('auditEntries')
    .values({ ...entry, id: createId(), createdAt: context.clock.getNow() })
    .execute();
}

export async function listAuditEntries(db: Database, cursor?: string): Promise<Page<AuditEntry>> {
  const members = db
    .selectFrom('users')
    .select(selectUserSummary().as('user'))
    .where('status', '<>', 'deleted');
  const entries = db
    .selectFrom('auditEntries')
    .select(['id', 'action', 'targetType', 'createdAt'])
    .select(({ ref }) => [
      members.where('users.id', '=', ref('auditEntries.staffId')).as('staff'),
      members.where('users.id', '=', ref('auditEntries.subjectId')).as('subject'),
    ])
    .orderBy('id', 'desc')
    .limit(PAGE_QUERY_LIMIT);
  const rows = await (cursor ? entries.where('id', '<', cursor) : entries).execute();
  return buildPage(
    rows.map(row => ({ ...row, createdAt: row.createdAt.toISOString() })),
    entry => entry.id,
  );
}

export async function notifyStaff(context: ServerContext): Promise<void> {
  context.realtime.emitToUsers(await listStaffIds(context.db), reviewEvents.changed, {});
}
