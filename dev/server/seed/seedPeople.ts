import { randomUUID } from 'node:crypto';
import path from 'node:path';

import sharp from 'sharp';

import { mediaRoutes, peopleRoutes, userRoutes, type RoomBackground } from '@diwan/contract';

import { SEED_MEMBERS, TEST_LOGIN_HANDLES, type SeedHandle } from './members';
import type { SeedContext, SeedMember } from './SeedContext';

const BACKGROUND_DIRECTORY = path.join(__dirname, '../../../assets/backgrounds');
const AVATAR_EDGE = 400;

const AVATAR_SCENES: [SeedHandle, RoomBackground][] = [
  ['hevi', 'citadel'],
  ['dilan', 'hawraman'],
  ['sipan', 'lake'],
  ['berivan', 'kilim'],
  ['ciwan', 'sunrise'],
  ['hemin_slemani', 'teahouse'],
  ['karwan', 'zagros'],
];

/** Everyone follows these members. */
const POPULAR_HANDLES: SeedHandle[] = ['rojin', 'zozan_wan', 'jila'];
/** Each test login follows these members, and they follow back. */
const FRIEND_HANDLES: SeedHandle[] = [
  ...TEST_LOGIN_HANDLES,
  'baran',
  'dilan',
  'zozan_wan',
  'kawa',
  'jila',
  'hemin_slemani',
];
/** The test login with a followers-only profile, and who asks to follow it. */
const REQUESTS = { followee: 'nergiz_staff', followers: ['sipan', 'shna', 'ciwan'] } as const;

async function setAvatar({ api }: SeedMember, scene: RoomBackground): Promise<void> {
  const photo = await sharp(path.join(BACKGROUND_DIRECTORY, `${scene}.webp`))
    .resize(AVATAR_EDGE, AVATAR_EDGE)
    .jpeg()
    .toBuffer();
  const media = await api.call(mediaRoutes.upload, {
    query: { purpose: 'avatar', idempotencyKey: randomUUID() },
    body: new Uint8Array(photo),
  });
  await api.call(userRoutes.updateProfile, { body: { avatarMediaId: media.id } });
}

function listFollowees(handle: SeedHandle): SeedHandle[] {
  const followees = new Set([
    ...POPULAR_HANDLES,
    ...(TEST_LOGIN_HANDLES.includes(handle) ? FRIEND_HANDLES : []),
    ...(FRIEND_HANDLES.includes(handle) ? TEST_LOGIN_HANDLES : []),
  ]);
  return [...followees].filter(followee => followee !== handle);
}

export async function seedPeople({ members }: SeedContext): Promise<void> {
  const followMember = (follower: SeedHandle, followee: SeedHandle): Promise<unknown> =>
    members[follower].api.call(peopleRoutes.follow, { params: { userId: members[followee].id } });

  await Promise.all(AVATAR_SCENES.map(([handle, scene]) => setAvatar(members[handle], scene)));
  for (const { handle } of SEED_MEMBERS)
    await Promise.all(listFollowees(handle).map(followee => followMember(handle, followee)));

  for (const handle of [REQUESTS.followee, 'newal'] as const)
    await members[handle].api.call(userRoutes.updateSettings, {
      body: { profileVisibility: 'followers' },
    });
  for (const follower of REQUESTS.followers) await followMember(follower, REQUESTS.followee);
}
