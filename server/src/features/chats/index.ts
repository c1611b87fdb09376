export { getConversationId } from './conversationService';
export { eraseSentMessages, purgeOrphanedConversations } from './erasureService';
export { registerChats } from './register';
