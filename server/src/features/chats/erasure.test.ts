import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';

import { chatEvents, chatRoutes, MAX_LISTED_DELETIONS } from '@diwan/contract';

import { eraseSentMessages, purgeOrphanedConversations } from '.';
import { createChatPair, listMessageRows } from '../../../../test/support/chats';
import { requestMedia } from '../../../../test/support/photos';
import { useTestServer } from '../../../../test/support/useTestServer';
import { updateUser } from '../users';

const server = useTestServer();

async function hasBlob(mediaId: string) {
  return (await server.listBlobFiles()).some(file => file.includes(mediaId));
}

function eraseAccount(userId: string) {
  return server.db.deleteFrom('privateProfiles').where('userId', '=', userId).execute();
}

describe('delete for everyone', () => {
  test('erases the ciphertext, the nonce and the file', async () => {
    const [sender, recipient] = await createChatPair(server);
    await sender.sendPhoto(recipient);
    const [{ id, mediaId }] = await listMessageRows(server, sender, recipient);

    await sender.deleteMessage(recipient, id);

    expect(await listMessageRows(server, sender, recipient)).toMatchObject([
      { deleted: true, ciphertext: null, nonce: null, mediaId: null },
    ]);
    await expect.poll(() => hasBlob(mediaId)).toBe(false);
  });

  test('is refused for the recipient', async () => {
    const [sender, recipient] = await createChatPair(server);
    const { id } = await sender.sendText(recipient, 'Silav');

    await expect(recipient.deleteMessage(sender, id)).rejects.toMatchObject({ code: 'FORBIDDEN' });
  });

  test('a late retry of the send does not revive the message', async () => {
    const [sender, recipient] = await createChatPair(server);
    const body = sender.buildMessage(recipient, { kind: 'text', text: 'Silav' });
    await sender.api.call(chatRoutes.sendMessage, { body });
    await sender.deleteMessage(recipient, body.id);

    const reply = await sender.api.call(chatRoutes.sendMessage, { body });

    expect(reply).toMatchObject({ deleted: true, ciphertext: null });
  });

  test('a device that was offline learns only of the deletions since its last sync', async () => {
    const [sender, recipient] = await createChatPair(server);
    await sender.deleteMessage(recipient, (await sender.sendText(recipient, 'Early')).id);
    server.clock.advance(3_600_000);
    const { nextSince: since } = await recipient.api.call(chatRoutes.listDeletions, { query: {} });
    const { id: messageId } = await sender.sendText(recipient, 'Late');

    await sender.deleteMessage(recipient, messageId);

    expect(await recipient.api.call(chatRoutes.listDeletions, { query: { since } })).toMatchObject({
      deletions: [{ conversationId: sender.getConversationId(recipient), messageId }],
      isComplete: true,
    });
  });

  test('more deletions than the limit are reported as incomplete', async () => {
    const [sender, recipient] = await createChatPair(server);
    await sender.sendText(recipient, 'Silav');
    await sql`
      INSERT INTO direct_messages (conversation_id, id, sequence, kind, sender_key_id, recipient_key_id, sent_at, deleted_at)
      SELECT ${sender.getConversationId(recipient)}, gen_random_uuid(), 2 + index, 'text', '', '', now(), now()
      FROM generate_series(0, ${MAX_LISTED_DELETIONS}::int) AS index
    `.execute(server.db);

    const reply = await recipient.api.call(chatRoutes.listDeletions, { query: {} });

    expect(reply).toMatchObject({ deletions: [], isComplete: false });
  });
});

describe('account deletion', () => {
  test.each([
    ['marked deleted', (userId: string) => updateUser(server.db, userId, { status: 'deleted' })],
    ['erased', eraseAccount],
  ])(
    'the history stays readable, without a peer, once the account is %s',
    async (_state, deleteAccount) => {
      const [leaver, reader] = await createChatPair(server);
      await leaver.sendText(reader, 'Bi xatirê te');
      await leaver.sendPhoto(reader);
      const [, { mediaId }] = await listMessageRows(server, leaver, reader);

      await deleteAccount(leaver.id);

      expect(
        (await reader.api.call(chatRoutes.listConversations, { query: {} })).items,
      ).toMatchObject([{ peer: null }]);
      expect(await reader.readContents(leaver)).toMatchObject([
        { text: 'Bi xatirê te' },
        { kind: 'photo' },
      ]);
      expect((await requestMedia(reader.api, mediaId)).status).toBe(200);
    },
  );

  test('no chat table holds the id of an erased member', async () => {
    const [leaver, reader] = await createChatPair(server);
    await leaver.sendPhoto(reader);
    await reader.sendText(leaver, 'Silav');
    await leaver.saveBackup('a long password');

    await eraseAccount(leaver.id);

    for (const table of [
      'conversations',
      'conversationMembers',
      'directMessages',
      'backups',
      'media',
    ]) {
      expect(JSON.stringify(await server.db.selectFrom(table).selectAll().execute())).not.toContain(
        leaver.id,
      );
    }
  });

  test("eraseSentMessages erases only that member's messages, and tells the peer", async () => {
    const [leaver, reader] = await createChatPair(server);
    await leaver.sendPhoto(reader);
    await reader.sendText(leaver, 'Silav');
    const [{ mediaId }] = await listMessageRows(server, leaver, reader);
    const socket = await reader.api.connect();

    await eraseSentMessages(server.context, leaver.id);

    await socket.waitForEvent(chatEvents.conversationsInvalidated);
    expect(await reader.readContents(leaver)).toEqual([null, { kind: 'text', text: 'Silav' }]);
    await expect.poll(() => hasBlob(mediaId)).toBe(false);
  });

  test('a conversation goes with its files only when both members are gone', async () => {
    const [first, second] = await createChatPair(server);
    await first.sendPhoto(second);
    await eraseAccount(first.id);
    await purgeOrphanedConversations(server.context);
    const [{ mediaId }] = await listMessageRows(server, first, second);

    await eraseAccount(second.id);
    await purgeOrphanedConversations(server.context);

    expect(await listMessageRows(server, first, second)).toEqual([]);
    await expect.poll(() => hasBlob(mediaId)).toBe(false);
  });
});
