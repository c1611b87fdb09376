import { defineJob, enqueueJob, type Database, type ServerContext } from '../../core';
import { findItem, updateItemHidden } from './itemRepository';
import { REPORT_TARGETS } from './targets';

export const syncVisibilityJob = defineJob<{ itemId: string }>('syncReviewItemVisibility');

/** Call `syncVisibility` after the commit. The job covers a crash between the two. */
export async function recordVisibility(
  transaction: Database,
  itemId: string,
  isHidden: boolean,
): Promise<void> {
  await updateItemHidden(transaction, itemId, isHidden);
  await enqueueJob(transaction, syncVisibilityJob, { itemId });
}

/** Copies `isHidden` to the reported item, and again if a concurrent decision changed it meanwhile. */
export async function syncVisibility(context: ServerContext, itemId: string): Promise<void> {
  let appliedValue: boolean | undefined;
  let item = await findItem(context.db, itemId);
  while (item && item.isHidden !== appliedValue) {
    const target = REPORT_TARGETS[item.targetType];
    await target.setHidden?.(context, item.targetId, item.isHidden);
    appliedValue = item.isHidden;
    item = await findItem(context.db, itemId);
  }
}
