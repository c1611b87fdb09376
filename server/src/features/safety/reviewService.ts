import {
  buildRouteUrl,
  reviewRoutes,
  type MediaSize,
  type Page,
  type ReviewDecision,
  type ReviewItem,
} from '@diwan/contract';

import { AppError, buildPage, type FeatureHost, type ServerContext } from '../../core';
import { readMedia } from '../media';
import { notifyStaff, recordStaffAction } from './auditLog';
import { dequeueItem, findItem, listQueueRows } from './itemRepository';
import { publishMemberAction, writeMemberAction } from './memberActions';
import { closeReports } from './reportRepository';
import { REPORT_TARGETS } from './targets';
import { recordVisibility, syncVisibility } from './visibilitySync';

/** Chat files have no rule here, so they stay unreadable. */
const REVIEW_READ_RULES: FeatureHost['mediaReadRules'] = new Map(
  (['avatar', 'post', 'story'] as const).map(purpose => [purpose, async () => true]),
);

export async function getQueue(
  context: ServerContext,
  staffId: string,
  cursor?: string,
): Promise<Page<ReviewItem>> {
  const rows = await listQueueRows(context.db, staffId, cursor);
  const { items, nextCursor } = buildPage(rows, row => String(row.queueId));
  return {
    nextCursor,
    items: items.map(({ mediaIds, queuedAt, ...item }) => ({
      ...item,
      queuedAt: queuedAt.toISOString(),
      photoUrls: mediaIds.map(mediaId =>
        buildRouteUrl(reviewRoutes.readPhoto, { params: { itemId: item.id, mediaId } }),
      ),
    })),
  };
}

export async function readReportedPhoto(
  context: ServerContext,
  staffId: string,
  { itemId, mediaId, size }: { itemId: string; mediaId: string; size: MediaSize },
): Promise<Uint8Array> {
  const item = await findItem(context.db, itemId);
  if (!item?.mediaIds.includes(mediaId))
    throw new AppError('NOT_FOUND', `Item ${itemId} has no photo ${mediaId} under review`);
  const { bytes } = await readMedia(
    { context, mediaReadRules: REVIEW_READ_RULES },
    staffId,
    mediaId,
    size,
  );
  return bytes;
}

export async function decideItem(
  context: ServerContext,
  staffId: string,
  itemId: string,
  decision: ReviewDecision,
): Promise<void> {
  const isUpheld = decision !== 'dismiss';
  const item = await context.db.transaction().execute(async transaction => {
    const row = await dequeueItem(transaction, itemId);
    if (!row) throw new AppError('ALREADY_REVIEWED', `Item ${itemId} is not in the queue`);
    const { authorId, targetType } = row;
    if (authorId === staffId)
      throw new AppError('FORBIDDEN', `Item ${itemId} is the reviewer's own`);
    if (decision === 'hide' && targetType === 'user')
      throw new AppError(
        'INVALID_INPUT',
        'The decision hide does not apply to the targetType user',
      );

    if (decision === 'suspend') await writeMemberAction(transaction, authorId, 'suspend');
    if (REPORT_TARGETS[targetType].setHidden) await recordVisibility(transaction, itemId, isUpheld);
    await closeReports(transaction, itemId, isUpheld ? 'actioned' : 'dismissed');
    await recordStaffAction(context, transaction, {
      staffId,
      subjectId: authorId,
      action: decision,
      targetType,
    });
    return row;
  });

  if (decision === 'suspend') await publishMemberAction(context, item.authorId, 'suspend');
  if (isUpheld) await REPORT_TARGETS[item.targetType].close?.(context, item.targetId);
  await syncVisibility(context, itemId);
  await notifyStaff(context);
}
