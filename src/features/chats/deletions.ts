import { chatRoutes, type MessageDeletion } from '@diwan/contract';

import { callApi } from '../../api';
import { defineAccountValue } from '../keys';
import { deleteAllAttachments, deleteAttachment } from './attachmentStore';
import { dropCachedMessages, tombstoneCachedMessages } from './chatCache';
import { stopVoicePlayback } from './voice/voicePlayback';

/** The server's time up to which this device has applied deletions. */
const deletionCursor = defineAccountValue<string | undefined>('chatDeletionCursor.v1', undefined);

/** Removes deleted messages from everywhere on this device: caches, files and the player. */
export async function applyDeletions(userId: string, deletions: MessageDeletion[]): Promise<void> {
  tombstoneCachedMessages(deletions);
  for (const deletion of deletions) {
    stopVoicePlayback(deletion.messageId);
    await deleteAttachment({ userId, ...deletion });
  }
}

export async function deleteMessageForEveryone(
  userId: string,
  deletion: MessageDeletion,
): Promise<void> {
  await callApi(chatRoutes.deleteMessage, { params: deletion });
  await applyDeletions(userId, [deletion]);
}

/** Applies the deletions that this device missed, also in conversations that are not open. */
export async function syncDeletions(userId: string): Promise<void> {
  const since = await deletionCursor.read(userId);
  const { deletions, isComplete, nextSince } = await callApi(chatRoutes.listDeletions, {
    query: { since },
  });
  if (isComplete) {
    await applyDeletions(userId, deletions);
  } else {
    stopVoicePlayback();
    await Promise.all([dropCachedMessages(), deleteAllAttachments(userId)]);
  }
  await deletionCursor.update(userId, () => nextSince);
}
