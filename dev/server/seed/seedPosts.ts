import { randomUUID } from 'node:crypto';
import path from 'node:path';

import sharp from 'sharp';

import {
  mediaRoutes,
  postRoutes,
  STORY_LIFETIME_MS,
  storyRoutes,
  type RoomBackground,
} from '@diwan/contract';

import { SAMPLE_POSTS, SAMPLE_STORIES, type SamplePost, type SampleStory } from './samplePosts';
import type { SeedContext, SeedMember } from './SeedContext';

const BACKGROUND_DIRECTORY = path.join(__dirname, '../../../assets/backgrounds');
/** The backgrounds are 975 × 2110, with their subject just below the middle. */
const CROPS = {
  post: { left: 0, top: 780, width: 975, height: 780 },
  story: { left: 0, top: 200, width: 975, height: 1733 },
};

async function uploadScene(
  { api }: SeedMember,
  scene: RoomBackground,
  purpose: keyof typeof CROPS,
): Promise<string> {
  const photo = await sharp(path.join(BACKGROUND_DIRECTORY, `${scene}.webp`))
    .extract(CROPS[purpose])
    .jpeg({ quality: 92 })
    .toBuffer();
  const media = await api.call(mediaRoutes.upload, {
    query: { purpose, idempotencyKey: randomUUID() },
    body: new Uint8Array(photo),
  });
  return media.id;
}

function getPastTime({ context }: SeedContext, ageMinutes: number): Date {
  return new Date(context.clock.getNow().getTime() - ageMinutes * 60_000);
}

async function seedPost(seed: SeedContext, sample: SamplePost): Promise<void> {
  const { members, context } = seed;
  const author = members[sample.author];
  const mediaIds = await Promise.all(
    (sample.photos ?? []).map(scene => uploadScene(author, scene, 'post')),
  );
  const { id: postId } = await author.api.call(postRoutes.create, {
    body: { idempotencyKey: randomUUID(), text: sample.text, mediaIds },
  });
  const params = { postId };
  await context.db
    .updateTable('posts')
    .set({ createdAt: getPastTime(seed, sample.ageMinutes) })
    .where('id', '=', postId)
    .execute();

  const likers = Object.values(members).reverse().slice(0, sample.likeCount);
  await Promise.all(likers.map(({ api }) => api.call(postRoutes.like, { params })));
  for (const [index, [handle, text]] of (sample.comments ?? []).entries()) {
    const { id } = await members[handle].api.call(postRoutes.createComment, {
      params,
      body: { idempotencyKey: randomUUID(), text },
    });
    const createdAt = getPastTime(seed, sample.ageMinutes - 2 * (index + 1));
    await context.db.updateTable('comments').set({ createdAt }).where('id', '=', id).execute();
  }
}

async function seedStory(seed: SeedContext, sample: SampleStory): Promise<void> {
  const author = seed.members[sample.author];
  const content =
    'photo' in sample
      ? { mediaId: await uploadScene(author, sample.photo, 'story') }
      : { text: sample.text, colorIndex: sample.colorIndex };
  const { id } = await author.api.call(storyRoutes.create, {
    body: { idempotencyKey: randomUUID(), ...content },
  });
  const createdAt = getPastTime(seed, sample.ageMinutes);
  const expiresAt = new Date(createdAt.getTime() + STORY_LIFETIME_MS);
  await seed.context.db
    .updateTable('stories')
    .set({ createdAt, expiresAt })
    .where('id', '=', id)
    .execute();
}

export async function seedPosts(seed: SeedContext): Promise<void> {
  for (const sample of SAMPLE_POSTS) await seedPost(seed, sample);
  for (const sample of SAMPLE_STORIES) await seedStory(seed, sample);
}
