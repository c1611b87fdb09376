import { peopleEvents, type EventDefinition } from '@diwan/contract';

import { AppError, type ServerContext } from '../../core';
import { clearFollow } from './followService';
import { deleteBlock, insertBlock, lockUserPair, type BlockPair } from './relationRepository';

function publishBlock(
  context: ServerContext,
  { blockerId, blockedId }: BlockPair,
  event: EventDefinition<{ userId: string }>,
): void {
  context.realtime.emitToUsers([blockerId], event, { userId: blockedId });
  context.realtime.emitToUsers([blockedId], event, { userId: blockerId });
}

/** Also works against a member who blocked first: otherwise they could unblock, write and block again. */
export async function blockUser(
  context: ServerContext,
  pair: BlockPair,
): Promise<{ wasFollowing: boolean }> {
  const { blockerId, blockedId } = pair;
  const wasFollowing = await context.db.transaction().execute(async transaction => {
    if (!(await lockUserPair(transaction, blockerId, blockedId)))
      throw new AppError('NOT_FOUND', `No other member has the id ${blockedId}`);
    await insertBlock(transaction, pair);
    await clearFollow(transaction, { followerId: blockedId, followeeId: blockerId });
    return clearFollow(transaction, { followerId: blockerId, followeeId: blockedId });
  });

  publishBlock(context, pair, peopleEvents.blockStarted);
  await context.domainEvents.emit('blockChanged', { ...pair, isBlocked: true });
  return { wasFollowing };
}

export async function unblockUser(context: ServerContext, pair: BlockPair): Promise<void> {
  if (!(await deleteBlock(context.db, pair))) return;
  publishBlock(context, pair, peopleEvents.blockEnded);
  await context.domainEvents.emit('blockChanged', { ...pair, isBlocked: false });
}
