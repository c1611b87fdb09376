import { expect, test } from 'vitest';

import {
  PAGE_SIZE,
  postRoutes,
  reviewRoutes,
  roomRoutes,
  userEvents,
  userRoutes,
} from '@diwan/contract';

import {
  blockMember,
  createFollowersOnlyMember,
  createMembers,
} from '../../../../test/support/people';
import { createPost } from '../../../../test/support/posts';
import { createVoiceRoom } from '../../../../test/support/rooms';
import {
  applyMemberAction,
  createStaff,
  decideItem,
  findQueueItem,
  reportItem,
  reportThreeTimes,
} from '../../../../test/support/safety';
import { useTestServer } from '../../../../test/support/useTestServer';

const ATTACHMENTS = [{ text: 'Ez dizanim tu li ku yî', sentAt: '2027-01-01T10:00:00.000Z' }];

const server = useTestServer();

async function createReportedPost({ photoCount = 0 } = {}) {
  const [author, reporter] = await createMembers(server, 2);
  const post = await createPost(author, 'Reklam', photoCount);
  await reportItem(reporter, 'post', post.id);
  return { staff: await createStaff(server), author, reporter, post, params: { postId: post.id } };
}

const requestPath = (client, path) => client.request({ method: 'GET', path });
const searchMembers = async (staff, text) =>
  (await staff.call(reviewRoutes.searchMembers, { query: { text } })).items;

test('the queue groups reports by item, with the content and the reasons', async () => {
  const { staff, author, post } = await createReportedPost();
  await reportItem(await server.createMember(), 'post', post.id);
  await reportItem(await server.createMember(), 'post', post.id, { reason: 'hate' });

  expect(await findQueueItem(staff, author)).toMatchObject({
    targetType: 'post',
    text: 'Reklam',
    isHidden: true,
    reasonCounts: [
      { reason: 'spam', count: 2 },
      { reason: 'hate', count: 1 },
    ],
  });
});

test('the queue continues on a second page', async () => {
  const members = await createMembers(server, PAGE_SIZE + 2);
  for (const [index, member] of members.slice(1).entries())
    await reportItem(members[index], 'user', member.id);

  expect(await findQueueItem(await createStaff(server), members.at(-1))).toBeDefined();
});

test('deleting a reported post does not evade the review', async () => {
  const { staff, author, params } = await createReportedPost();

  await author.call(postRoutes.delete, { params });

  expect(await findQueueItem(staff, author)).toMatchObject({ text: 'Reklam' });
});

test('staff see the photo of a hidden post whose author blocks them', async () => {
  const { staff, author, post } = await createReportedPost({ photoCount: 1 });
  for (const reporter of await createMembers(server, 2))
    await reportItem(reporter, 'post', post.id);
  await blockMember(author, staff);

  const response = await requestPath(staff, (await findQueueItem(staff, author)).photoUrls[0]);

  expect([response.status, response.headers.get('content-type')]).toEqual([200, 'image/webp']);
});

test('staff cannot read a photo that was not reported', async () => {
  const { staff, author } = await createReportedPost();
  const { photos } = await createPost(await createFollowersOnlyMember(server), '', 1);
  const params = { itemId: (await findQueueItem(staff, author)).id, mediaId: photos[0].id };

  expect((await staff.request(reviewRoutes.readPhoto, { params })).status).toBe(404);
});

test('staff cannot read a photo after its review', async () => {
  const { staff, author } = await createReportedPost({ photoCount: 1 });
  const { photoUrls } = await findQueueItem(staff, author);

  await decideItem(staff, author, 'dismiss');

  expect((await requestPath(staff, photoUrls[0])).status).toBe(404);
});

test('staff see the messages that the reporter attached', async () => {
  const [member, reporter] = await createMembers(server, 2);

  await reportItem(reporter, 'user', member.id, { attachments: ATTACHMENTS });

  expect((await findQueueItem(await createStaff(server), member)).attachmentGroups).toEqual([
    ATTACHMENTS,
  ]);
});

test('the review removes attached messages', async () => {
  const [member, reporter] = await createMembers(server, 2);
  await reportItem(reporter, 'user', member.id, { attachments: ATTACHMENTS });

  await decideItem(await createStaff(server), member, 'dismiss');

  const reports = server.db.selectFrom('reports').where('reporterId', '=', reporter.id);
  expect(await reports.select('attachments').execute()).toEqual([{ attachments: null }]);
});

test.each(['hide', 'suspend'] as const)('the decision %s hides a post', async decision => {
  const { staff, author, reporter, params } = await createReportedPost();

  await decideItem(staff, author, decision);

  await expect(reporter.call(postRoutes.get, { params })).rejects.toMatchObject({
    code: 'NOT_FOUND',
  });
});

test('the decision hide ends a room', async () => {
  const room = await createVoiceRoom(server);
  const [reporter] = await reportThreeTimes(server, 'room', room.id);

  await decideItem(await createStaff(server), room.owner, 'hide');

  const { items } = await reporter.call(roomRoutes.listLive, { query: {} });
  expect(items.map(({ id }) => id)).not.toContain(room.id);
});

test('only one of two simultaneous decisions counts', async () => {
  const { staff, author } = await createReportedPost();
  const params = { itemId: (await findQueueItem(staff, author)).id };

  const responses = await Promise.all(
    ['hide', 'dismiss'].map(decision =>
      staff.request(reviewRoutes.decide, { params, body: { decision } }),
    ),
  );

  expect(responses.map(({ status }) => status).sort()).toEqual([204, 409]);
});

test('staff cannot dismiss a report about themselves', async () => {
  const [staff, colleague] = [await createStaff(server), await createStaff(server)];
  await reportItem(await server.createMember(), 'user', staff.id);
  const params = { itemId: (await findQueueItem(colleague, staff)).id };

  await expect(
    staff.call(reviewRoutes.decide, { params, body: { decision: 'dismiss' } }),
  ).rejects.toMatchObject({ code: 'FORBIDDEN' });
});

test('a suspension unseats a speaker', async () => {
  const room = await createVoiceRoom(server, { speakerCount: 2 });

  await applyMemberAction(await createStaff(server), room.speakers[1], 'suspend');

  const participants = server.db
    .selectFrom('roomParticipants')
    .where('userId', '=', room.speakers[1].id);
  expect(await participants.select('seatIndex').execute()).toEqual([{ seatIndex: null }]);
});

test('a suspension reaches the open socket of the member', async () => {
  const { staff, author } = await createReportedPost();
  const socket = await author.connect();

  await decideItem(staff, author, 'suspend');

  expect((await socket.waitForEvent(userEvents.accountUpdated)).profile.status).toBe('suspended');
});

test('a member can post again after the suspension is lifted', async () => {
  const member = await server.createMember({ status: 'suspended' });

  await applyMemberAction(await createStaff(server), member, 'lift');

  await expect(createPost(member)).resolves.toBeDefined();
});

test('staff cannot be suspended', async () => {
  await expect(
    applyMemberAction(await createStaff(server), await createStaff(server), 'suspend'),
  ).rejects.toMatchObject({ code: 'STAFF_PROTECTED' });
});

test.each([
  ['verify', true],
  ['revoke', false],
] as const)('%s sets the badge to %s', async (action, verified) => {
  const member = await server.createMember({ verified: !verified });

  await applyMemberAction(await createStaff(server), member, action);

  expect((await member.call(userRoutes.getAccount)).profile.verified).toBe(verified);
});

test('member search finds a member who blocks the reviewer, whatever the accents', async () => {
  const [staff, member] = [
    await createStaff(server),
    await server.createMember({ displayName: 'Şêrîn' }),
  ];
  await blockMember(member, staff);

  expect(await searchMembers(staff, 'serin')).toMatchObject([{ id: member.id }]);
});

test('an empty search lists only suspended members', async () => {
  await server.createMember({ status: 'suspended' });

  const members = await searchMembers(await createStaff(server), '');

  expect(new Set(members.map(({ status }) => status))).toEqual(new Set(['suspended']));
});

test('the audit log names the action, the reviewer and the member', async () => {
  const { staff, author } = await createReportedPost();

  await decideItem(staff, author, 'hide');

  const { items } = await staff.call(reviewRoutes.listAuditLog, { query: {} });
  expect(items[0]).toMatchObject({
    action: 'hide',
    targetType: 'post',
    staff: { id: staff.id },
    subject: { id: author.id },
  });
});
