import { randomUUID } from 'node:crypto';

import fc from 'fast-check';
import sodium from 'libsodium-wrappers-sumo';
import { beforeAll, describe, expect, test, vi } from 'vitest';

import {
  computeSafetyNumber,
  createKeyPair,
  decryptAttachment,
  decryptKeyring,
  decryptMessage,
  deriveConversationId,
  DIRECT_MESSAGE_MAX_LENGTH,
  encryptAttachment,
  encryptKeyring,
  encryptMessage,
  newDirectMessageSchema,
  normalizeBackupPassword,
} from '..';
import fixture from '../../../../test/fixtures/chatFormats.v1.json';
import { normalizeParagraphs } from '../../text';

const { sender, recipient, conversationId } = fixture;
const PROPERTY_OPTIONS = { seed: 6 };

beforeAll(() => sodium.ready);

function encryptText(text = 'Silav') {
  const draft = {
    conversationId,
    messageId: randomUUID(),
    writtenAt: new Date().toISOString(),
    content: { kind: 'text', text },
  };
  return encryptMessage(sodium, draft, sender, recipient.publicKey);
}

function decryptAsRecipient(message, keyring = [recipient]) {
  return decryptMessage(sodium, { ...message, isOwn: false }, conversationId, keyring);
}

function flipBit(base64: string, bitIndex: number) {
  const bytes = Buffer.from(base64, 'base64');
  bytes[Math.floor(bitIndex / 8) % bytes.length] ^= 1 << (bitIndex % 8);
  return bytes.toString('base64');
}

describe('format 1 fixtures', () => {
  test.each(fixture.messages)(
    'the recipient reads a $content.kind message',
    ({ message, content }) => {
      expect(decryptAsRecipient(message)?.content).toEqual(content);
    },
  );

  test.each(fixture.messages)(
    'the sender reads a $content.kind message',
    ({ message, content }) => {
      const envelope = decryptMessage(sodium, { ...message, isOwn: true }, conversationId, [
        sender,
      ]);

      expect(envelope?.content).toEqual(content);
    },
  );

  test('an attachment decrypts', () => {
    const { ciphertext, secret, plaintext } = fixture.attachment;

    const bytes = decryptAttachment(sodium, Buffer.from(ciphertext, 'base64'), secret);

    expect(Buffer.from(bytes).toString()).toBe(plaintext);
  });

  test('a backup decrypts', () => {
    const { encrypted, password, keyring } = fixture.backup;

    expect(decryptKeyring(sodium, encrypted, password)).toEqual(keyring);
  });

  test('the conversation id is unchanged, in either order of the members', () => {
    const computeHash = text => sodium.to_hex(sodium.crypto_generichash(64, text, null));

    expect(deriveConversationId([sender.userId, recipient.userId], computeHash)).toBe(
      conversationId,
    );
    expect(deriveConversationId([recipient.userId, sender.userId], computeHash)).toBe(
      conversationId,
    );
  });

  test('the safety number is unchanged, on both devices', () => {
    expect(computeSafetyNumber(sodium, [sender, recipient]).join(' ')).toBe(fixture.safetyNumber);
    expect(computeSafetyNumber(sodium, [recipient, sender]).join(' ')).toBe(fixture.safetyNumber);
  });
});

describe('messages', () => {
  test('any text survives encryption', () => {
    const texts = fc
      .string({ unit: 'binary' })
      .map(input => normalizeParagraphs(normalizeParagraphs(`a${input}`)));

    fc.assert(
      fc.property(texts, text => {
        expect(decryptAsRecipient(encryptText(text))?.content).toEqual({ kind: 'text', text });
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('the longest text fits the request schema', () => {
    const message = encryptText('😀'.repeat(DIRECT_MESSAGE_MAX_LENGTH));

    const result = newDirectMessageSchema.safeParse({
      ...message,
      recipientId: recipient.userId,
      mediaId: null,
    });

    expect(result.error).toBeUndefined();
  });

  test('short texts have one ciphertext length', () => {
    expect(encryptText('Erê').ciphertext.length).toBe(
      encryptText('Na, ez nayêm').ciphertext.length,
    );
  });

  test.each(['ciphertext', 'nonce', 'senderKeyId', 'recipientKeyId'])(
    'rejects any flipped bit in %s',
    field => {
      const message = encryptText();

      fc.assert(
        fc.property(fc.nat(), bitIndex => {
          expect(
            decryptAsRecipient({ ...message, [field]: flipBit(message[field], bitIndex) }),
          ).toBeNull();
        }),
        PROPERTY_OPTIONS,
      );
    },
  );

  test('rejects every truncation', () => {
    const message = encryptText();

    for (let length = 0; length < message.ciphertext.length; length++) {
      expect(
        decryptAsRecipient({ ...message, ciphertext: message.ciphertext.slice(0, length) }),
      ).toBeNull();
    }
  });

  test('never passes a ciphertext shorter than its MAC to libsodium', () => {
    const openBox = vi.fn();
    const message = { ...encryptText(), isOwn: false, ciphertext: 'AAAA' };

    decryptMessage({ ...sodium, crypto_box_open_easy: openBox }, message, conversationId, [
      recipient,
    ]);

    expect(openBox).not.toHaveBeenCalled();
  });

  test('rejects a message that is reflected to its sender', () => {
    const reflected = {
      ...encryptText(),
      senderKeyId: recipient.publicKey,
      recipientKeyId: sender.publicKey,
    };

    expect(decryptAsRecipient(reflected, [sender])).toBeNull();
  });

  test('rejects a message that is replayed under another id', () => {
    expect(decryptAsRecipient({ ...encryptText(), id: randomUUID() })).toBeNull();
  });

  test('rejects a message that is moved to another conversation', () => {
    expect(
      decryptMessage(sodium, { ...encryptText(), isOwn: false }, randomUUID(), [recipient]),
    ).toBeNull();
  });

  test('rejects a message whose kind was changed', () => {
    expect(decryptAsRecipient({ ...encryptText(), kind: 'photo' })).toBeNull();
  });

  test('finds the right key in a keyring of several', () => {
    expect(decryptAsRecipient(encryptText(), [createKeyPair(sodium), recipient])).not.toBeNull();
  });
});

test('an altered attachment does not decrypt', () => {
  const { ciphertext, secret } = encryptAttachment(sodium, Uint8Array.of(1, 2, 3));
  ciphertext[17] ^= 1;

  expect(decryptAttachment(sodium, ciphertext, secret)).toBeNull();
});

test('a new key changes the safety number', () => {
  const groups = computeSafetyNumber(sodium, [sender, { ...recipient, ...createKeyPair(sodium) }]);

  expect(groups.join(' ')).not.toBe(fixture.safetyNumber);
});

describe('backups', () => {
  const { encrypted, password, keyring } = fixture.backup;

  test('a new backup has its own salt, 64 MiB and 3 passes', () => {
    const backup = encryptKeyring(sodium, keyring, password);

    expect(backup).toMatchObject({ version: 1, opsLimit: 3, memoryLimitBytes: 64 * 2 ** 20 });
    expect(backup.salt).not.toBe(encrypted.salt);
  });

  test('a wrong password opens nothing', () => {
    expect(decryptKeyring(sodium, encrypted, `${password}!`)).toBeNull();
  });

  test('the password works as another keyboard types it', () => {
    const retyped = `\u200f${password.normalize('NFD').replace('ک', 'ك').replace('2027', '٢٠٢٧')} `;

    expect(decryptKeyring(sodium, encrypted, retyped)).toEqual(keyring);
  });

  test('normalization keeps case and inner spaces', () => {
    expect(normalizeBackupPassword('Roj  Baş')).toBe('Roj  Baş');
  });

  test('refuses parameters that would exhaust the memory', () => {
    expect(
      decryptKeyring(sodium, { ...encrypted, memoryLimitBytes: 2 ** 32 }, password),
    ).toBeNull();
  });
});
