import { AUTO_HIDE_REPORT_COUNT, type NewReport, type UserSummary } from '@diwan/contract';

import { AppError, type ServerContext } from '../../core';
import { findVisibleUser } from '../users';
import { notifyStaff } from './auditLog';
import { enqueueItem } from './itemRepository';
import { countEligibleReports, upsertOpenReport } from './reportRepository';
import { REPORT_TARGETS } from './targets';
import { recordVisibility, syncVisibility } from './visibilitySync';

export async function createReport(
  context: ServerContext,
  reporterId: string,
  { targetType, targetId, reason, attachments }: NewReport,
): Promise<{ author: UserSummary | null }> {
  const target = REPORT_TARGETS[targetType];
  const content = await target.findContent(context, reporterId, targetId);
  if (!content) throw new AppError('NOT_FOUND', `The ${targetType} ${targetId} does not exist`);
  const { authorId, text, mediaIds } = content;
  if (authorId === reporterId)
    throw new AppError('FORBIDDEN', `The ${targetType} ${targetId} is the reporter's own`);

  const hiddenItemId = await context.db.transaction().execute(async transaction => {
    const queuedAt = context.clock.getNow();
    const item = await enqueueItem(transaction, {
      targetType,
      targetId,
      authorId,
      text,
      mediaIds,
      queuedAt,
    });
    await upsertOpenReport(transaction, { itemId: item.id, reporterId, reason, attachments });

    if (
      !target.setHidden ||
      (await countEligibleReports(transaction, item.id)) < AUTO_HIDE_REPORT_COUNT
    )
      return undefined;
    await recordVisibility(transaction, item.id, true);
    return item.id;
  });

  if (hiddenItemId) await syncVisibility(context, hiddenItemId);
  await notifyStaff(context);
  return { author: (await findVisibleUser(context.db, reporterId, authorId)) ?? null };
}
