import { randomUUID } from 'node:crypto';

import { mediaRoutes } from '@diwan/contract';

import { uploadPhoto } from '../../support/photos';
import { createPost } from '../../support/posts';
import {
  defineExpectation,
  MEMBERS,
  OWNER_ONLY,
  UNBLOCKED_MEMBERS,
} from '../authorizationSupport/expectations';

export default [
  // An account uploads its avatar before it has a status. A suspended member can attach no upload.
  defineExpectation(mediaRoutes.upload, MEMBERS, () => ({
    query: { purpose: 'chat', idempotencyKey: randomUUID() },
    body: new Uint8Array(64),
  })),
  defineExpectation(mediaRoutes.read, UNBLOCKED_MEMBERS, async ({ owner }) => ({
    params: { mediaId: (await createPost(owner, '', 1)).photos[0].id },
  })),
  defineExpectation(mediaRoutes.read, OWNER_ONLY, async ({ owner }) => ({
    params: { mediaId: (await uploadPhoto(owner, 'post')).id },
  })),
];
