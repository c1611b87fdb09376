import type { ServerContext } from '../../../server/src/core';
import { createSession } from '../../../server/src/features/auth';
import { ApiClient } from '../ApiClient';
import { createMember } from '../createMember';
import { SEED_MEMBERS, type SeedHandle } from './members';

export interface SeedMember {
  id: string;
  api: ApiClient;
}

export interface SeedContext {
  context: ServerContext;
  members: Record<SeedHandle, SeedMember>;
}

/** Signs every seeded member in, and creates those who do not exist. */
export async function createSeedContext(
  context: ServerContext,
  apiUrl: string,
): Promise<SeedContext> {
  await context.db.deleteFrom('sessions').where('deviceName', '=', 'Seed script').execute();
  const members = {} as SeedContext['members'];
  for (const fields of SEED_MEMBERS) {
    const email = `${fields.handle}@example.com`;
    const account = await context.db
      .selectFrom('privateProfiles')
      .select('userId as id')
      .where('email', '=', email)
      .executeTakeFirst();
    const { id } = account ?? (await createMember(context, fields));
    const { token } = await createSession(context, id, 'Seed script');
    members[fields.handle] = { id, api: new ApiClient(apiUrl, token) };
  }
  return { context, members };
}
