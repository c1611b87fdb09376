import { randomUUID } from 'node:crypto';

import type { ItemId } from '@diwan/contract';

import type { MemberFields } from '../../dev/server/createMember';
import { addPointEntry, grantItem } from '../../server/src/features/rewards';
import type { TestServer } from './TestServer';

type FundedMemberFields = Partial<MemberFields> & { points?: number; itemIds?: readonly ItemId[] };

export async function createMemberWithRewards(
  server: TestServer,
  { points = 0, itemIds = [], ...fields }: FundedMemberFields,
) {
  const member = await server.createMember(fields);
  const userId = member.id;
  await addPointEntry(server.context, server.db, {
    userId,
    amount: points,
    reason: 'wheel',
    resourceId: randomUUID(),
  });
  for (const itemId of itemIds) await grantItem(server.context, server.db, { userId, itemId });
  return member;
}

/** The server's next random draws return `values`. */
export function queueRandomValues(server: TestServer, values: number[]) {
  const { random } = server.context;
  const queue = [...values];
  server.context.random = { getInt: bound => queue.shift() ?? random.getInt(bound) };
}
