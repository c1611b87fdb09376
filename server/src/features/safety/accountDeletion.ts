import type { ServerContext } from '../../core';
import { recordDeletedAddress, revokeSessionsOfUser } from '../auth';
import { eraseSentMessages, purgeOrphanedConversations } from '../chats';
import { deleteMedia } from '../media';
import { getAccount, updatePrivateProfile, updateUser } from '../users';
import {
  deletePrivateProfile,
  insertPendingErasure,
  listErasableMediaIds,
  listPendingErasures,
  type PendingErasure,
} from './erasureRepository';
import { dequeueItemsWithoutReports } from './itemRepository';

/** Lets the account's running requests and the `accountDeleted` listeners finish while its rows exist. */
export const ERASURE_DELAY_MS = 60_000;

async function disconnectAccount(context: ServerContext, userId: string): Promise<void> {
  await revokeSessionsOfUser(context, userId, { reason: 'accountDeleted' });
  await context.domainEvents.emit('accountDeleted', { userId });
}

/** Hides the account and removes its address at once. `erasePendingAccounts` removes the rest. */
export async function deleteAccount(
  context: ServerContext,
  userId: string,
  erasesMessages: boolean,
): Promise<void> {
  await context.db.transaction().execute(async transaction => {
    const requestedAt = context.clock.getNow();
    if (!(await insertPendingErasure(transaction, { userId, erasesMessages, requestedAt }))) return;
    const { email } = await getAccount(transaction, userId);
    await recordDeletedAddress(context, transaction, email);
    await updateUser(transaction, userId, { status: 'deleted' });
    // The column is unique and required, and an id can equal no address.
    await updatePrivateProfile(transaction, userId, { email: userId });
  });
  await disconnectAccount(context, userId);
}

/** Every step can be repeated, and the last one removes the pending erasure. */
async function eraseAccount(
  context: ServerContext,
  { userId, erasesMessages }: PendingErasure,
): Promise<void> {
  // The server may have stopped before `deleteAccount` reached this step.
  await disconnectAccount(context, userId);
  if (erasesMessages) await eraseSentMessages(context, userId);
  await context.db.transaction().execute(async transaction => {
    await deleteMedia(transaction, await listErasableMediaIds(transaction, userId));
    await deletePrivateProfile(transaction, userId);
    await dequeueItemsWithoutReports(transaction);
  });
}

/** An account that fails stays pending for the next run, and does not hold up the others. */
export async function erasePendingAccounts(context: ServerContext): Promise<void> {
  const requestedBefore = new Date(context.clock.getNow().getTime() - ERASURE_DELAY_MS);
  const erasures = await listPendingErasures(context.db, requestedBefore);
  for (const erasure of erasures) {
    await eraseAccount(context, erasure).catch((error: unknown) =>
      context.logger.error({ err: error }, 'account erasure failed'),
    );
  }
  if (erasures.length > 0) await purgeOrphanedConversations(context);
}
