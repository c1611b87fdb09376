import { sql } from 'kysely';

import type { Database } from '../database/schema';

export interface JobDefinition<Payload> {
  name: string;
  /** Never set at run time: it carries the payload type. */
  payload?: Payload;
}

export function defineJob<Payload>(name: string): JobDefinition<Payload> {
  return { name };
}

/** Pass a transaction as `db`, and the job exists exactly when that transaction commits. */
export async function enqueueJob<Payload>(
  db: Database,
  job: JobDefinition<Payload>,
  payload: NoInfer<Payload>,
): Promise<void> {
  await sql`SELECT graphile_worker.add_job(${job.name}, ${JSON.stringify(payload)}::json)`.execute(
    db,
  );
}
