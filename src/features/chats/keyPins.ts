import { useEffect } from 'react';

import type { ConversationPeer } from '@diwan/contract';

import { useAccount } from '../../store';
import { defineAccountValue } from '../keys';

/** What this device trusts about one contact's keys. */
export interface KeyPin {
  /** The only key that messages to the contact are encrypted for. */
  keyId: string;
  /** Keys that were pinned before, under which older messages were written. */
  earlierKeyIds: string[];
  /** The member compared the safety number of `keyId`. */
  isVerified: boolean;
}

type PeerKey = Pick<ConversationPeer, 'id' | 'publicKey'>;
type KeyPins = Record<string, KeyPin | undefined>;

const keyPins = defineAccountValue<KeyPins>('keyPins.v1', {});

function createPin(keyId: string): KeyPin {
  return { keyId, earlierKeyIds: [], isVerified: false };
}

/** Trust on first use: an existing pin is never changed here. */
export function pinFirstKeys(userId: string, peers: PeerKey[]): Promise<KeyPins> {
  return keyPins.update(userId, pins => {
    const newEntries = peers
      .filter(({ id }) => !pins[id])
      .map(peer => [peer.id, createPin(peer.publicKey)]);
    return newEntries.length > 0 ? { ...pins, ...Object.fromEntries(newEntries) } : pins;
  });
}

/** Pins `peer.publicKey` in place of the previous key. */
export async function replacePin(
  userId: string,
  peer: PeerKey,
  isVerified: boolean,
): Promise<void> {
  await keyPins.update(userId, pins => {
    const pin = pins[peer.id] ?? createPin(peer.publicKey);
    const earlierKeyIds = [...pin.earlierKeyIds, pin.keyId].filter(
      keyId => keyId !== peer.publicKey,
    );
    return { ...pins, [peer.id]: { keyId: peer.publicKey, earlierKeyIds, isVerified } };
  });
}

export async function readPinnedKeyId(userId: string, peerId: string): Promise<string | undefined> {
  return (await keyPins.read(userId))[peerId]?.keyId;
}

/** The contact's pin, which the first sight of them creates. Undefined until then, and without `peer`. */
export function useKeyPin(peer: PeerKey | null): KeyPin | undefined {
  const { id: userId } = useAccount();
  const pins = keyPins.useValue();
  const pin = peer ? pins?.[peer.id] : undefined;
  const isUnpinned = pins !== undefined && pin === undefined;

  useEffect(() => {
    if (peer && isUnpinned) void pinFirstKeys(userId, [peer]);
  }, [userId, peer, isUnpinned]);
  return pin;
}

export function hasKeyChanged(pin: KeyPin | undefined, peer: PeerKey | null): boolean {
  return pin !== undefined && peer !== null && pin.keyId !== peer.publicKey;
}

/** Whoever runs the server can write a message under a key of their own, so such a message is marked. */
export function isKeyUnconfirmed(pin: KeyPin | undefined, keyId: string): boolean {
  return pin !== undefined && pin.keyId !== keyId && !pin.earlierKeyIds.includes(keyId);
}
