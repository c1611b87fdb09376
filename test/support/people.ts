import { activityRoutes, peopleRoutes, userRoutes } from '@diwan/contract';

import type { MemberFields } from '../../dev/server/createMember';
import type { TestMember } from './TestMember';
import type { TestServer } from './TestServer';

export function buildUserInput(user: { id: string }) {
  return { params: { userId: user.id }, query: {} };
}

export function followMember(follower: TestMember, followee: { id: string }) {
  return follower.call(peopleRoutes.follow, buildUserInput(followee));
}

export function blockMember(blocker: TestMember, blocked: { id: string }) {
  return blocker.call(peopleRoutes.block, buildUserInput(blocked));
}

export function getProfile(viewer: TestMember, user: { id: string }) {
  return viewer.call(peopleRoutes.getProfile, buildUserInput(user));
}

export async function listActivities(member: TestMember) {
  return (await member.call(activityRoutes.listActivities, { query: {} })).items;
}

export function createMembers(server: TestServer, count: number) {
  return Promise.all(Array.from({ length: count }, () => server.createMember()));
}

export async function createFollowersOnlyMember(
  server: TestServer,
  fields?: Partial<MemberFields>,
) {
  const member = await server.createMember(fields);
  await member.call(userRoutes.updateSettings, { body: { profileVisibility: 'followers' } });
  return member;
}
