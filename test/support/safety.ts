import {
  reviewRoutes,
  safetyRoutes,
  type MemberAction,
  type ReportTargetType,
  type ReviewDecision,
} from '@diwan/contract';

import { erasePendingAccounts, ERASURE_DELAY_MS } from '../../server/src/features/safety';
import { createMembers } from './people';
import type { TestMember } from './TestMember';
import type { TestServer } from './TestServer';

export function createStaff(server: TestServer) {
  return server.createMember({ role: 'staff', displayName: 'Nêrgiz' });
}

export function reportItem(
  reporter: TestMember,
  targetType: ReportTargetType,
  targetId: string,
  fields = {},
) {
  return reporter.call(safetyRoutes.createReport, {
    body: { targetType, targetId, reason: 'spam', ...fields },
  });
}

/** Three new members report the item at the same time. Resolves to them. */
export async function reportThreeTimes(
  server: TestServer,
  targetType: ReportTargetType,
  targetId: string,
) {
  const reporters = await createMembers(server, 3);
  await Promise.all(reporters.map(reporter => reportItem(reporter, targetType, targetId)));
  return reporters;
}

export async function findQueueItem(staff: TestMember, author: { id: string }) {
  let cursor: string | undefined;
  do {
    const page = await staff.call(reviewRoutes.listQueue, { query: { cursor } });
    const item = page.items.find(queued => queued.author.id === author.id);
    if (item) return item;
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
}

/** Decides the oldest queued item of `author`. */
export async function decideItem(
  staff: TestMember,
  author: { id: string },
  decision: ReviewDecision,
) {
  const { id: itemId } = (await findQueueItem(staff, author))!;
  await staff.call(reviewRoutes.decide, { params: { itemId }, body: { decision } });
}

export function applyMemberAction(staff: TestMember, member: { id: string }, action: MemberAction) {
  return staff.call(reviewRoutes.applyMemberAction, {
    params: { userId: member.id },
    body: { action },
  });
}

export function deleteAccount(member: TestMember, { erasesMessages = false } = {}) {
  return member.call(safetyRoutes.deleteAccount, { body: { erasesMessages } });
}

/** Does what the scheduled job does about a minute after a deletion. */
export function runErasure(server: TestServer) {
  server.clock.advance(ERASURE_DELAY_MS);
  return erasePendingAccounts(server.context);
}
