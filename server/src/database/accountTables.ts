import type { Generated } from 'kysely';

import type {
  DmPolicy,
  EffectId,
  FrameId,
  Language,
  MediaPurpose,
  ProfileVisibility,
  Region,
  UserRole,
  UserStatus,
} from '@diwan/contract';

export interface AccountTables {
  privateProfiles: {
    userId: string;
    email: string;
    dmPolicy: Generated<DmPolicy>;
    profileVisibility: Generated<ProfileVisibility>;
    isListeningHidden: Generated<boolean>;
    /** YYYY-MM-DD in UTC. */
    lastSpinDate: string | null;
    createdAt: Date;
  };
  users: {
    id: string;
    handle: string;
    displayName: string;
    searchKey: string;
    avatarMediaId: string | null;
    region: Region;
    language: Language;
    theme: number;
    verified: Generated<boolean>;
    role: Generated<UserRole>;
    points: Generated<number>;
    equippedFrameId: FrameId | null;
    equippedEffectId: EffectId | null;
    publicKey: string;
    status: Generated<UserStatus>;
    createdAt: Date;
  };
  media: {
    id: string;
    ownerId: string | null;
    purpose: MediaPurpose;
    width: number | null;
    height: number | null;
    placeholderColor: string | null;
    isAttached: Generated<boolean>;
    createdAt: Date;
  };
  follows: { followerId: string; followeeId: string; createdAt: Date };
  blocks: { blockerId: string; blockedId: string };
  sessions: {
    id: string;
    userId: string;
    tokenHash: string;
    deviceName: string;
    createdAt: Date;
    lastUsedAt: Date;
  };
  signInCodes: { emailHash: string; codeHash: string; attemptCount: number; expiresAt: Date };
  idempotencyKeys: {
    userId: string;
    operation: string;
    key: string;
    resourceId: string;
    createdAt: Date;
  };
}
