import {
  BOX_PRICE,
  DUPLICATE_ITEM_POINTS,
  WHEEL_SEGMENTS,
  type BoxOpening,
  type DrawnItem,
  type Rarity,
  type Rewards,
  type WheelSpin,
} from '@diwan/contract';

import { AppError, runIdempotently, type Database, type ServerContext } from '../../core';
import { lockUser, updatePrivateProfile } from '../users';
import { drawBoxRarity, drawItemId } from './drawRules';
import { grantItem } from './inventory';
import { addPointEntry } from './points';
import {
  getBalanceAndLastSpin,
  getDraw,
  insertDraw,
  listOwnedItemIds,
  sumGamePoints,
} from './repository';
import { getUtcDay, type UtcDay } from './utcDay';

interface DrawRequest {
  userId: string;
  idempotencyKey: string;
}

/** `>=`, because another node's clock may already be on the next day. */
function hasSpun(lastSpinDate: string | null, today: UtcDay): boolean {
  return lastSpinDate !== null && lastSpinDate >= today.date;
}

export async function getRewards(context: ServerContext, userId: string): Promise<Rewards> {
  const today = getUtcDay(context.clock.getNow());
  const { points, lastSpinDate } = await getBalanceAndLastSpin(context.db, userId);
  return {
    points,
    gamePointsToday: await sumGamePoints(context.db, userId, today.startsAt),
    nextSpinAt: hasSpun(lastSpinDate, today) ? today.endsAt.toISOString() : null,
    ownedItemIds: await listOwnedItemIds(context.db, userId),
  };
}

async function awardRandomItem(
  context: ServerContext,
  transaction: Database,
  { userId, resourceId, rarity }: { userId: string; resourceId: string; rarity: Rarity },
): Promise<DrawnItem> {
  const itemId = drawItemId(context.random, rarity);
  const isDuplicate = !(await grantItem(context, transaction, { userId, itemId }));
  if (isDuplicate) {
    await addPointEntry(context, transaction, {
      userId,
      amount: DUPLICATE_ITEM_POINTS,
      reason: 'duplicate',
      resourceId,
    });
  }
  return { itemId, isDuplicate };
}

async function consumeDailySpin(
  context: ServerContext,
  transaction: Database,
  userId: string,
): Promise<void> {
  await lockUser(transaction, userId);
  const today = getUtcDay(context.clock.getNow());
  const { lastSpinDate } = await getBalanceAndLastSpin(transaction, userId);
  if (hasSpun(lastSpinDate, today))
    throw new AppError('ALREADY_SPUN', `The spin of ${today.date} (UTC) is already used`);
  await updatePrivateProfile(transaction, userId, { lastSpinDate: today.date });
}

export async function spinWheel(context: ServerContext, request: DrawRequest): Promise<WheelSpin> {
  const { userId } = request;
  const { resourceId: drawId } = await runIdempotently(
    context,
    { ...request, operation: 'wheel.spin' },
    async (transaction, resourceId) => {
      await consumeDailySpin(context, transaction, userId);
      const segmentIndex = context.random.getInt(WHEEL_SEGMENTS.length);
      const prize = WHEEL_SEGMENTS[segmentIndex]!;
      const draw = { id: resourceId, userId, segmentIndex };
      const award = { userId, resourceId };
      if (prize === 'item') {
        const item = await awardRandomItem(context, transaction, { ...award, rarity: 'common' });
        await insertDraw(transaction, { ...draw, ...item });
      } else {
        await addPointEntry(context, transaction, { ...award, amount: prize, reason: 'wheel' });
        await insertDraw(transaction, draw);
      }
    },
  );
  const { segmentIndex, itemId, isDuplicate } = await getDraw(context.db, drawId);
  return {
    segmentIndex: segmentIndex!,
    drawnItem: itemId && { itemId, isDuplicate },
    rewards: await getRewards(context, userId),
  };
}

export async function openBox(context: ServerContext, request: DrawRequest): Promise<BoxOpening> {
  const { userId } = request;
  const { resourceId: drawId } = await runIdempotently(
    context,
    { ...request, operation: 'box.open' },
    async (transaction, resourceId) => {
      const { points } = await lockUser(transaction, userId);
      if (points < BOX_PRICE)
        throw new AppError('NOT_ENOUGH_POINTS', `The balance ${points} is below ${BOX_PRICE}`);

      const award = { userId, resourceId };
      await addPointEntry(context, transaction, { ...award, amount: -BOX_PRICE, reason: 'box' });
      const rarity = drawBoxRarity(context.random);
      const item = await awardRandomItem(context, transaction, { ...award, rarity });
      await insertDraw(transaction, { id: resourceId, userId, ...item });
    },
  );
  const { itemId, isDuplicate } = await getDraw(context.db, drawId);
  return {
    drawnItem: { itemId: itemId!, isDuplicate },
    rewards: await getRewards(context, userId),
  };
}
