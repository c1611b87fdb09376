import { chatRoutes, keyRoutes } from '@diwan/contract';

import type { FeatureHost } from '../../core';
import {
  getConversation,
  getConversationPage,
  invalidatePeerConversations,
  markConversationRead,
} from './conversationService';
import { purgeOrphanedConversations } from './erasureService';
import { replacePublicKey, saveBackup } from './keyService';
import { deleteMessage, getDeletions, getMessagePage, sendMessage } from './messageService';
import { deleteBackup, listBackups } from './repositories/backups';
import { countUnreadConversations } from './repositories/conversations';
import { isAttachmentVisible } from './repositories/messages';

function registerConversationRoutes({ context, http }: FeatureHost): void {
  http.handle(chatRoutes.listConversations, ({ userId, query }) =>
    getConversationPage(context, userId, query.cursor),
  );
  http.handle(chatRoutes.getConversation, ({ userId, params, query }) =>
    getConversation(context, userId, params.conversationId, query.peerId),
  );
  http.handle(chatRoutes.countUnread, async ({ userId }) => ({
    unreadConversationCount: await countUnreadConversations(context.db, userId),
  }));
  http.handle(chatRoutes.markRead, ({ userId, params, body }) =>
    markConversationRead(context, userId, params.conversationId, body.sequence),
  );
  http.handle(chatRoutes.listMessages, ({ userId, params, query }) =>
    getMessagePage(context, userId, params.conversationId, query.cursor),
  );
  http.handle(chatRoutes.sendMessage, ({ userId, body }) => sendMessage(context, userId, body));
  http.handle(chatRoutes.deleteMessage, ({ userId, params }) =>
    deleteMessage(context, userId, params),
  );
  http.handle(chatRoutes.listDeletions, ({ userId, query }) =>
    getDeletions(context, userId, query.since),
  );
}

function registerKeyRoutes({ context, http }: FeatureHost): void {
  http.handle(keyRoutes.replacePublicKey, ({ userId, sessionId, body }) =>
    replacePublicKey(context, { userId, sessionId }, body.publicKey),
  );
  http.handle(keyRoutes.listBackups, async ({ userId }) => ({
    backups: await listBackups(context.db, userId),
  }));
  http.handle(keyRoutes.saveBackup, async ({ userId, body }) => ({
    backups: await saveBackup(context, userId, body),
  }));
  http.handle(keyRoutes.deleteBackup, async ({ userId, params }) => {
    await deleteBackup(context.db, userId, params.backupId);
    return { backups: await listBackups(context.db, userId) };
  });
}

export function registerChats(host: FeatureHost): void {
  const { context, jobs, mediaReadRules } = host;
  registerConversationRoutes(host);
  registerKeyRoutes(host);

  mediaReadRules.set('chat', (viewerId, mediaId) =>
    isAttachmentVisible(context.db, viewerId, mediaId),
  );
  context.domainEvents.on('accountDeleted', ({ userId }) =>
    invalidatePeerConversations(context, userId),
  );
  jobs.schedule('purgeOrphanedConversations', '40 3 * * *', () =>
    purgeOrphanedConversations(context),
  );
}
