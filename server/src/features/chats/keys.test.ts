import { randomBytes } from 'node:crypto';

import { describe, expect, test } from 'vitest';

import { chatEvents, chatRoutes, keyRoutes, MAX_BACKUP_COUNT, userRoutes } from '@diwan/contract';

import fixture from '../../../../test/fixtures/chatFormats.v1.json';
import { createChatPair } from '../../../../test/support/chats';
import { useTestServer } from '../../../../test/support/useTestServer';

const server = useTestServer();

function createKeyId() {
  return randomBytes(32).toString('base64');
}

async function saveBackup(member, keyIds: string[], changes = {}) {
  const body = { ...fixture.backup.encrypted, keyIds, ...changes };
  return (await member.call(keyRoutes.saveBackup, { body })).backups;
}

describe('starting fresh', () => {
  test('signs out every device but the one that asked', async () => {
    const [member] = await createChatPair(server);
    const otherDevice = await server.signIn(member.id);

    await member.startFresh();

    await expect(otherDevice.call(userRoutes.getAccount)).rejects.toMatchObject({
      code: 'UNAUTHENTICATED',
    });
    expect((await member.api.call(userRoutes.getAccount)).profile.publicKey).toBe(
      member.keyPair.publicKey,
    );
  });

  test('tells the contacts', async () => {
    const [member, contact] = await createChatPair(server);
    await member.sendText(contact, 'Silav');
    const socket = await contact.api.connect();

    await member.startFresh();

    await socket.waitForEvent(chatEvents.conversationsInvalidated);
    const { items } = await contact.api.call(chatRoutes.listConversations, { query: {} });
    expect(items[0].peer.publicKey).toBe(member.keyPair.publicKey);
  });

  test.each([
    ['recipient', 'RECIPIENT_KEY_CHANGED'],
    ['sender', 'SENDER_KEY_CHANGED'],
  ])("refuses a message under the %s's previous key", async (side, code) => {
    const [sender, recipient] = await createChatPair(server);
    const body = sender.buildMessage(recipient, { kind: 'text', text: 'Silav' });

    await (side === 'sender' ? sender : recipient).startFresh();

    await expect(sender.api.call(chatRoutes.sendMessage, { body })).rejects.toMatchObject({ code });
  });
});

describe('backups', () => {
  const [oldKeyId, newKeyId] = [createKeyId(), createKeyId()];

  test('a backup replaces one whose keys it all holds', async () => {
    const member = await server.createMember();
    await saveBackup(member, [oldKeyId]);

    expect(await saveBackup(member, [oldKeyId, newKeyId])).toMatchObject([
      { keyIds: [oldKeyId, newKeyId] },
    ]);
  });

  test('a backup keeps one that holds another key', async () => {
    const member = await server.createMember();
    await saveBackup(member, [oldKeyId]);

    expect(await saveBackup(member, [newKeyId])).toMatchObject([
      { keyIds: [newKeyId] },
      { keyIds: [oldKeyId] },
    ]);
  });

  test('refuses a backup past the limit, and drops none', async () => {
    const member = await server.createMember();
    for (let index = 0; index < MAX_BACKUP_COUNT; index++)
      await saveBackup(member, [createKeyId()]);

    await expect(saveBackup(member, [newKeyId])).rejects.toMatchObject({
      code: 'TOO_MANY_BACKUPS',
    });
    expect((await member.call(keyRoutes.listBackups)).backups).toHaveLength(MAX_BACKUP_COUNT);
  });

  test.each([{ opsLimit: 2 }, { memoryLimitBytes: 2 ** 25 }])(
    'refuses the weak parameter %j',
    async changes => {
      const member = await server.createMember();

      await expect(saveBackup(member, [newKeyId], changes)).rejects.toMatchObject({
        code: 'INVALID_INPUT',
      });
    },
  );

  test('another member neither lists nor deletes a backup', async () => {
    const [owner, stranger] = [await server.createMember(), await server.createMember()];
    const [{ id: backupId }] = await saveBackup(owner, [oldKeyId]);

    const reply = await stranger.call(keyRoutes.deleteBackup, { params: { backupId } });

    expect(reply.backups).toEqual([]);
    expect((await owner.call(keyRoutes.listBackups)).backups).toHaveLength(1);
  });
});
