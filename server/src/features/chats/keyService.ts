import { MAX_BACKUP_COUNT, type Account, type Backup, type EncryptedBackup } from '@diwan/contract';

import { AppError, createId, type ServerContext } from '../../core';
import { revokeSessionsOfUser } from '../auth';
import { lockUser, publishAccount, updateUser } from '../users';
import { invalidatePeerConversations } from './conversationService';
import { deleteCoveredBackups, insertBackup, listBackups } from './repositories/backups';

export async function replacePublicKey(
  context: ServerContext,
  { userId, sessionId }: { userId: string; sessionId: string },
  publicKey: string,
): Promise<Account> {
  await revokeSessionsOfUser(context, userId, { reason: 'revoked', exceptSessionId: sessionId });
  await updateUser(context.db, userId, { publicKey });
  await invalidatePeerConversations(context, userId);
  return publishAccount(context, userId);
}

/** A backup that holds a key missing from the new one stays, since it may be that key's only copy. */
export function saveBackup(
  context: ServerContext,
  userId: string,
  backup: EncryptedBackup,
): Promise<Backup[]> {
  return context.db.transaction().execute(async transaction => {
    await lockUser(transaction, userId);
    await deleteCoveredBackups(transaction, userId, backup.keyIds);
    await insertBackup(transaction, {
      ...backup,
      id: createId(),
      userId,
      createdAt: context.clock.getNow(),
    });
    const backups = await listBackups(transaction, userId);
    if (backups.length > MAX_BACKUP_COUNT) {
      throw new AppError(
        'TOO_MANY_BACKUPS',
        `An account keeps at most ${MAX_BACKUP_COUNT} backups`,
      );
    }
    return backups;
  });
}
