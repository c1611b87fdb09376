import { randomUUID } from 'node:crypto';

import { postRoutes, storyRoutes } from '@diwan/contract';

import type { ApiClient } from '../../dev/server/ApiClient';
import { followMember } from './people';
import { uploadPhoto } from './photos';
import type { TestServer } from './TestServer';

export async function createPost(author: ApiClient, text = 'Silav', photoCount = 0) {
  const mediaIds: string[] = [];
  while (mediaIds.length < photoCount) mediaIds.push((await uploadPhoto(author, 'post')).id);
  return author.call(postRoutes.create, { body: { idempotencyKey: randomUUID(), text, mediaIds } });
}

export function createComment(author: ApiClient, postId: string, text = 'Spas') {
  return author.call(postRoutes.createComment, {
    params: { postId },
    body: { idempotencyKey: randomUUID(), text },
  });
}

export function createTextStory(author: ApiClient, text = 'Rojbaş') {
  return author.call(storyRoutes.create, {
    body: { idempotencyKey: randomUUID(), text, colorIndex: 3 },
  });
}

export async function createPhotoStory(author: ApiClient) {
  const { id: mediaId } = await uploadPhoto(author, 'story');
  return author.call(storyRoutes.create, { body: { idempotencyKey: randomUUID(), mediaId } });
}

export async function createAuthorWithFollower(server: TestServer) {
  const author = await server.createMember({ displayName: 'Azad' });
  const follower = await server.createMember({ displayName: 'Hêvî' });
  await followMember(follower, author);
  return { author, follower };
}
