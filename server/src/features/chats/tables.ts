import type { Generated, GeneratedAlways } from 'kysely';

import type { DirectMessageKind, EncryptedBackup } from '@diwan/contract';

export interface ChatsTables {
  conversations: { id: string; lastSequence: number; lastAt: Date };
  conversationMembers: {
    conversationId: string;
    userId: string;
    activityId: string;
    lastReadSequence: Generated<number>;
  };
  directMessages: {
    conversationId: string;
    id: string;
    sequence: number;
    /** Null once the sender's account is erased. */
    senderId: string | null;
    kind: DirectMessageKind;
    senderKeyId: string;
    recipientKeyId: string;
    nonce: string | null;
    ciphertext: string | null;
    mediaId: string | null;
    sentAt: Date;
    deletedAt: Date | null;
    deleted: GeneratedAlways<boolean>;
  };
  backups: EncryptedBackup & { id: string; userId: string; createdAt: Date };
}
