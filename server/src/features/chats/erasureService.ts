import type { ServerContext } from '../../core';
import { deleteMedia } from '../media';
import { invalidatePeerConversations } from './conversationService';
import { deleteConversation, listOrphanedConversationIds } from './repositories/conversations';
import { listAttachmentIds, tombstoneMessages } from './repositories/messages';

/** Deletes every message of `userId` for everyone. Call it before the account's rows are erased. */
export async function eraseSentMessages(context: ServerContext, userId: string): Promise<void> {
  await context.db.transaction().execute(async transaction => {
    const mediaIds = await tombstoneMessages(transaction, userId, context.clock.getNow());
    await deleteMedia(transaction, mediaIds);
  });
  await invalidatePeerConversations(context, userId);
}

/** Deletes the conversations, with their files, whose members have both deleted their accounts. */
export async function purgeOrphanedConversations(context: ServerContext): Promise<void> {
  for (const conversationId of await listOrphanedConversationIds(context.db)) {
    await context.db.transaction().execute(async transaction => {
      const mediaIds = await listAttachmentIds(transaction, conversationId);
      await deleteConversation(transaction, conversationId);
      await deleteMedia(transaction, mediaIds);
    });
  }
}
