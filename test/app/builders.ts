import { randomUUID } from 'node:crypto';

export function buildUser(fields = {}) {
  return {
    id: randomUUID(),
    handle: 'azad',
    displayName: 'Azad',
    avatarUrl: null,
    verified: false,
    equippedFrameId: null,
    ...fields,
  };
}

export function buildAccount(profileFields = {}) {
  const profile = {
    ...buildUser({ handle: 'rojin', displayName: 'Rojîn' }),
    region: 'bakur',
    language: 'en',
    theme: 0,
    role: 'member',
    status: 'active',
    equippedEffectId: null,
    publicKey: Buffer.alloc(32, 1).toString('base64'),
    ...profileFields,
  };
  return {
    id: profile.id,
    email: 'rojin@example.com',
    dmPolicy: 'everyone',
    profileVisibility: 'everyone',
    isListeningHidden: false,
    profile,
  };
}

export function buildPage(items = []) {
  return { items, nextCursor: null };
}
