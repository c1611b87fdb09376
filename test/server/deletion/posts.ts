import { postRoutes } from '@diwan/contract';

import { createComment, createPhotoStory, createPost } from '../../support/posts';
import type { Fixture } from '../deletionSupport/fixture';

export default async function fillPostTables({ member, friend }: Fixture) {
  for (const [author, reader] of [
    [member, friend],
    [friend, member],
  ]) {
    const { id: postId } = await createPost(author, 'Silav', 1);
    await reader.call(postRoutes.like, { params: { postId } });
    await createComment(reader, postId);
  }
  await createPhotoStory(member);
}
