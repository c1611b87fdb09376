import { createHash } from 'node:crypto';

import sodium from 'libsodium-wrappers-sumo';

import type {
  EffectId,
  FrameId,
  Language,
  OwnProfile,
  Region,
  UserRole,
  UserStatus,
} from '@diwan/contract';

import type { ServerContext } from '../../server/src/core';
import {
  createProfile,
  findOrCreateAccountId,
  getAccount,
  updateUser,
} from '../../server/src/features/users';

export interface MemberFields {
  handle: string;
  displayName: string;
  region?: Region;
  language?: Language;
  theme?: number;
  verified?: boolean;
  role?: UserRole;
  status?: UserStatus;
  equippedFrameId?: FrameId;
  equippedEffectId?: EffectId;
}

/** The same handle always gives the same keys, in standard base64. */
export async function deriveKeyPair(
  handle: string,
): Promise<{ publicKey: string; secretKey: string }> {
  await sodium.ready;
  const { publicKey, privateKey } = sodium.crypto_box_seed_keypair(
    createHash('sha256').update(handle).digest(),
  );
  return {
    publicKey: Buffer.from(publicKey).toString('base64'),
    secretKey: Buffer.from(privateKey).toString('base64'),
  };
}

/** Creates `<handle>@example.com` with a profile. */
export async function createMember(
  context: ServerContext,
  fields: MemberFields,
): Promise<OwnProfile> {
  const { handle, displayName, region = 'bakur', language = 'en', theme = 0, ...extras } = fields;
  const userId = await findOrCreateAccountId(context, `${handle}@example.com`);
  const { publicKey } = await deriveKeyPair(handle);
  await createProfile(context, userId, {
    handle,
    displayName,
    region,
    language,
    theme,
    publicKey,
    avatarMediaId: null,
  });
  await updateUser(context.db, userId, extras);

  const { profile } = await getAccount(context.db, userId);
  if (!profile) throw new Error(`The profile of ${handle} was not created`);
  return profile;
}
