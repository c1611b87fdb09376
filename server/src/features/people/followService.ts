import { peopleEvents, type FollowPair, type FollowStatus } from '@diwan/contract';

import { AppError, type Database, type ServerContext } from '../../core';
import { createActivity, deleteActivities, publishActivityChange } from '../activity';
import { getPerson } from './profileService';
import {
  deleteFollowRow,
  insertFollow,
  insertFollowRequest,
  isFollowing,
  lockUserPair,
} from './relationRepository';

function publishFollow(context: ServerContext, pair: FollowPair, followStatus: FollowStatus): void {
  context.realtime.emitToUsers([pair.followerId, pair.followeeId], peopleEvents.followChanged, {
    ...pair,
    followStatus,
  });
}

function createFollowActivity(
  context: ServerContext,
  { followerId, followeeId }: FollowPair,
  fields: { type: 'follow' | 'followRequest'; isRead?: boolean },
): Promise<void> {
  return createActivity(context, {
    ...fields,
    recipientId: followeeId,
    actorId: followerId,
    resourceId: followeeId,
  });
}

async function clearRequest(db: Database, pair: FollowPair): Promise<boolean> {
  const { followerId: actorId, followeeId: resourceId } = pair;
  await deleteActivities(db, { type: 'followRequest', actorId, resourceId });
  return deleteFollowRow(db, 'followRequests', pair);
}

/** Removes a follow or a request, and its activity. Resolves to true when either existed. */
export async function clearFollow(db: Database, pair: FollowPair): Promise<boolean> {
  const { followerId, followeeId } = pair;
  await deleteActivities(db, { type: 'follow', actorId: followerId, resourceId: followeeId });
  await deleteActivities(db, {
    type: 'followAccepted',
    actorId: followeeId,
    resourceId: followerId,
  });
  return (await deleteFollowRow(db, 'follows', pair)) || clearRequest(db, pair);
}

export async function followUser(context: ServerContext, pair: FollowPair): Promise<FollowStatus> {
  const { followerId, followeeId } = pair;
  if (followerId === followeeId)
    throw new AppError('INVALID_INPUT', 'userId must differ from the id of the caller');

  const followStatus = await context.db.transaction().execute(async transaction => {
    await lockUserPair(transaction, followerId, followeeId);
    const followee = await getPerson(transaction, followerId, followeeId);
    if (followee.followStatus === 'following') return 'following';
    if (followee.requiresApproval) {
      await insertFollowRequest(transaction, pair);
      return 'requested';
    }
    await clearRequest(transaction, pair);
    await insertFollow(transaction, pair, context.clock.getNow());
    return 'following';
  });

  publishFollow(context, pair, followStatus);
  const type = followStatus === 'following' ? 'follow' : 'followRequest';
  await createFollowActivity(context, pair, { type });
  return followStatus;
}

/** Either member may end a follow or a request. */
export async function endFollow(context: ServerContext, pair: FollowPair): Promise<void> {
  const hasEnded = await context.db.transaction().execute(async transaction => {
    await lockUserPair(transaction, pair.followerId, pair.followeeId);
    return clearFollow(transaction, pair);
  });
  if (!hasEnded) return;
  publishFollow(context, pair, 'none');
  publishActivityChange(context, [pair.followerId, pair.followeeId]);
}

export async function approveFollowRequest(
  context: ServerContext,
  pair: FollowPair,
): Promise<void> {
  const { followerId, followeeId } = pair;
  const isNewFollow = await context.db.transaction().execute(async transaction => {
    await lockUserPair(transaction, followerId, followeeId);
    if (await isFollowing(transaction, followerId, followeeId)) return false;
    if (!(await clearRequest(transaction, pair)))
      throw new AppError('NOT_FOUND', `No follow request from ${followerId} is pending`);
    await insertFollow(transaction, pair, context.clock.getNow());
    return true;
  });
  if (!isNewFollow) return;

  publishFollow(context, pair, 'following');
  await createFollowActivity(context, pair, { type: 'follow', isRead: true });
  await createActivity(context, {
    recipientId: followerId,
    actorId: followeeId,
    type: 'followAccepted',
    resourceId: followerId,
  });
}
