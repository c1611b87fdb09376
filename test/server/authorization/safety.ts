import { reviewRoutes, safetyRoutes } from '@diwan/contract';

import { createPost } from '../../support/posts';
import { createStaff, findQueueItem, reportItem } from '../../support/safety';
import {
  defineExpectation,
  MEMBERS,
  STAFF_ONLY,
  UNBLOCKED_ACTIVE_MEMBERS,
} from '../authorizationSupport/expectations';

async function addressReportedPost({ server, owner }) {
  const post = await createPost(owner, 'Reklam', 1);
  await reportItem(await server.createMember(), 'post', post.id);
  const item = await findQueueItem(await createStaff(server), owner);
  return { params: { itemId: item.id, mediaId: post.photos[0].id } };
}

export default [
  defineExpectation(
    safetyRoutes.createReport,
    { ...UNBLOCKED_ACTIVE_MEMBERS, owner: 'FORBIDDEN' },
    async ({ owner }) => ({
      body: { targetType: 'post', targetId: (await createPost(owner)).id, reason: 'spam' },
    }),
  ),
  defineExpectation(safetyRoutes.deleteAccount, MEMBERS, () => ({
    body: { erasesMessages: false },
  })),
  defineExpectation(reviewRoutes.listQueue, STAFF_ONLY, addressReportedPost),
  defineExpectation(reviewRoutes.readPhoto, STAFF_ONLY, addressReportedPost),
  defineExpectation(reviewRoutes.decide, STAFF_ONLY, async fixture => ({
    ...(await addressReportedPost(fixture)),
    body: { decision: 'hide' },
  })),
  defineExpectation(reviewRoutes.searchMembers, STAFF_ONLY, ({ owner }) => ({
    query: { text: owner.profile.handle },
  })),
  defineExpectation(reviewRoutes.applyMemberAction, STAFF_ONLY, ({ owner }) => ({
    params: { userId: owner.id },
    body: { action: 'verify' },
  })),
  defineExpectation(reviewRoutes.listAuditLog, STAFF_ONLY),
];
