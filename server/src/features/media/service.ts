import { mediaSizeSchema, type Media, type MediaPurpose, type MediaSize } from '@diwan/contract';

import {
  AppError,
  defineJob,
  enqueueJob,
  runIdempotently,
  type Database,
  type FeatureHost,
  type ServerContext,
} from '../../core';
import { processPhoto } from './processPhoto';
import {
  deleteMediaRows,
  findMedia,
  insertMedia,
  lockUnattachedMediaIds,
  markMediaAttached,
  type MediaClaim,
} from './repository';

/** Twice the time for which the outbox retries. */
const UNATTACHED_RETENTION_MS = 48 * 3_600_000;

export const deleteBlobsJob = defineJob<{ mediaIds: string[] }>('deleteBlobs');

interface Upload {
  userId: string;
  purpose: MediaPurpose;
  idempotencyKey: string;
  bytes: Uint8Array;
}

function getBlobKey(mediaId: string, size: MediaSize): string {
  return `${size}-${mediaId}`;
}

export async function uploadMedia(
  context: ServerContext,
  { userId, purpose, idempotencyKey, bytes }: Upload,
): Promise<Media> {
  const photo = purpose === 'chat' ? undefined : await processPhoto(bytes, purpose);
  const request = { userId, operation: 'media.upload', idempotencyKey };

  const { resourceId } = await runIdempotently(context, request, async (transaction, id) => {
    const { width, height, placeholderColor } = photo ?? {};
    await insertMedia(transaction, {
      id,
      ownerId: userId,
      purpose,
      width,
      height,
      placeholderColor,
      createdAt: context.clock.getNow(),
    });
    try {
      await context.blobStore.put(getBlobKey(id, 'full'), photo?.full ?? bytes);
      if (photo) await context.blobStore.put(getBlobKey(id, 'thumbnail'), photo.thumbnail);
    } catch (error) {
      await deleteBlobs(context, [id]);
      throw error;
    }
  });

  const row = await findMedia(context.db, resourceId);
  if (!row)
    throw new AppError('MEDIA_UNAVAILABLE', 'The upload with this idempotencyKey was deleted');
  return row.media;
}

/** Only its owner reads an unattached upload. The feature that attached it decides the rest. */
export async function readMedia(
  { context, mediaReadRules }: Pick<FeatureHost, 'context' | 'mediaReadRules'>,
  viewerId: string,
  mediaId: string,
  size: MediaSize,
): Promise<{ bytes: Uint8Array; isCiphertext: boolean }> {
  const row = await findMedia(context.db, mediaId);
  const isReadable = row?.isAttached
    ? await mediaReadRules.get(row.purpose)?.(viewerId, mediaId)
    : row?.ownerId === viewerId;
  const bytes = isReadable ? await context.blobStore.get(getBlobKey(mediaId, size)) : null;
  if (!bytes) throw new AppError('NOT_FOUND', `Media ${mediaId} does not exist`);
  return { bytes, isCiphertext: row?.purpose === 'chat' };
}

/** Claims uploads for a new resource, inside its transaction. An upload can be claimed once. */
export async function attachMedia(transaction: Database, claim: MediaClaim): Promise<void> {
  if (claim.mediaIds.length === 0) return;
  if ((await markMediaAttached(transaction, claim)) !== claim.mediaIds.length) {
    throw new AppError(
      'MEDIA_UNAVAILABLE',
      `mediaIds must be the caller's unused ${claim.purpose} uploads`,
    );
  }
}

/** The files are unreadable at the commit, and a job then removes them from the blob store. */
export async function deleteMedia(transaction: Database, mediaIds: string[]): Promise<void> {
  if (mediaIds.length === 0) return;
  await deleteMediaRows(transaction, mediaIds);
  await enqueueJob(transaction, deleteBlobsJob, { mediaIds });
}

export async function deleteBlobs(context: ServerContext, mediaIds: string[]): Promise<void> {
  for (const mediaId of mediaIds) {
    await Promise.all(
      mediaSizeSchema.options.map(size => context.blobStore.delete(getBlobKey(mediaId, size))),
    );
  }
}

export async function purgeUnattachedMedia(context: ServerContext): Promise<void> {
  const cutoff = new Date(context.clock.getNow().getTime() - UNATTACHED_RETENTION_MS);
  await context.db.transaction().execute(async transaction => {
    await deleteMedia(transaction, await lockUnattachedMediaIds(transaction, cutoff));
  });
}
