import { useEffect } from 'react';

import { chatEvents, chatRoutes } from '@diwan/contract';

import {
  registerAccountCleanup,
  updateCachedQueries,
  useIsConnected,
  useSocketEvent,
} from '../../api';
import { getPlatform } from '../../platform';
import { useOwnProfile } from '../../store';
import { subscribeToBlock } from '../people';
import { deleteAllAttachments } from './attachmentStore';
import { addCachedMessage, putCachedConversation, refetchConversations } from './chatCache';
import { applyDeletions, syncDeletions } from './deletions';
import { messageOutbox, sendQueuedMessage } from './messageOutbox';

/** The cursor moves only after a success, so the next connection repeats a sync that fails. */
function startDeletionSync(userId: string): void {
  syncDeletions(userId).catch(() => undefined);
}

export function ChatsRuntime(): null {
  const profile = useOwnProfile();
  const { id: userId } = profile;
  const isConnected = useIsConnected();

  messageOutbox.useSender((item, context) => sendQueuedMessage(profile, item, context));

  useSocketEvent(chatEvents.messageNew, ({ conversationId, message }) =>
    addCachedMessage(conversationId, message),
  );
  useSocketEvent(chatEvents.messageDeleted, deletion => void applyDeletions(userId, [deletion]));
  useSocketEvent(chatEvents.conversationUpdated, ({ conversation, unreadConversationCount }) => {
    putCachedConversation(conversation);
    updateCachedQueries(chatRoutes.countUnread, () => ({ unreadConversationCount }));
  });
  useSocketEvent(chatEvents.conversationsInvalidated, () => {
    void refetchConversations();
    startDeletionSync(userId);
  });

  useEffect(() => {
    if (isConnected) startDeletionSync(userId);
  }, [isConnected, userId]);
  useEffect(() => subscribeToBlock(() => void refetchConversations()), []);
  useEffect(() => registerAccountCleanup(deleteAllAttachments), []);
  useEffect(() => getPlatform().voiceRecorder.deleteTemporaryFiles(), []);
  return null;
}
