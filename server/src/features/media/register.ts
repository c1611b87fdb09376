import { mediaRoutes } from '@diwan/contract';

import type { FeatureHost } from '../../core';
import {
  deleteBlobs,
  deleteBlobsJob,
  purgeUnattachedMedia,
  readMedia,
  uploadMedia,
} from './service';

export function registerMedia(host: FeatureHost): void {
  const { context, http, jobs } = host;

  http.handle(mediaRoutes.upload, ({ userId, query, body }) =>
    uploadMedia(context, { userId, ...query, bytes: body }),
  );
  http.handle(mediaRoutes.read, async ({ userId, params, query }, reply) => {
    const { bytes, isCiphertext } = await readMedia(host, userId, params.mediaId, query.size);
    await reply
      .code(200)
      .type(isCiphertext ? 'application/x-encrypted' : 'image/webp')
      .send(bytes);
  });

  jobs.handle(deleteBlobsJob, ({ mediaIds }) => deleteBlobs(context, mediaIds));
  jobs.schedule('purgeUnattachedMedia', '30 * * * *', () => purgeUnattachedMedia(context));
}
