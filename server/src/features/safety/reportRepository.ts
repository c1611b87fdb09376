import { sql } from 'kysely';

import type { NewReport } from '@diwan/contract';

import { createId, type Database } from '../../core';

/** A repeat replaces the reason of the member's open report, and its attachments if it has any. */
export async function upsertOpenReport(
  db: Database,
  {
    attachments,
    ...report
  }: Pick<NewReport, 'reason' | 'attachments'> & { itemId: string; reporterId: string },
): Promise<void> {
  const attachmentsJson = attachments.length > 0 ? JSON.stringify(attachments) : undefined;
  await db
    .insertInto('reports')
    .values({ ...report, id: createId(), attachments: attachmentsJson })
    .onConflict(conflict =>
      conflict
        .columns(['itemId', 'reporterId'])
        .where('state', '=', sql.lit('open'))
        .doUpdateSet({ reason: report.reason, attachments: attachmentsJson }),
    )
    .execute();
}

/** Counts the open reports of members whose earlier report of this item was not dismissed. */
export async function countEligibleReports(db: Database, itemId: string): Promise<number> {
  const reports = db.selectFrom('reports').where('itemId', '=', itemId);
  const { count } = await reports
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where('state', '=', 'open')
    .where('reporterId', 'not in', reports.select('reporterId').where('state', '=', 'dismissed'))
    .executeTakeFirstOrThrow();
  return count;
}

export async function closeReports(
  db: Database,
  itemId: string,
  state: 'actioned' | 'dismissed',
): Promise<void> {
  await db
    .updateTable('reports')
    .set({ state, attachments: null })
    .where('itemId', '=', itemId)
    .where('state', '=', 'open')
    .execute();
}
