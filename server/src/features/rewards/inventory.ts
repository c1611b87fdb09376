import type { Account, EquipmentChanges, ItemId } from '@diwan/contract';

import { AppError, type Database, type ServerContext } from '../../core';
import { publishAccount, updateUser } from '../users';
import { insertInventoryEntry, listOwnedItemIds } from './repository';

/** Resolves to false when the member already owns the item. */
export function grantItem(
  context: ServerContext,
  transaction: Database,
  entry: { userId: string; itemId: ItemId },
): Promise<boolean> {
  return insertInventoryEntry(transaction, { ...entry, acquiredAt: context.clock.getNow() });
}

export async function updateEquipment(
  context: ServerContext,
  userId: string,
  changes: EquipmentChanges,
): Promise<Account> {
  const ownedItemIds = await listOwnedItemIds(context.db, userId);
  for (const itemId of Object.values(changes)) {
    if (itemId && !ownedItemIds.includes(itemId))
      throw new AppError('ITEM_NOT_OWNED', `The inventory does not contain the item ${itemId}`);
  }
  await updateUser(context.db, userId, changes);
  return publishAccount(context, userId);
}
