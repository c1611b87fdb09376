import { describe, expect, test } from 'vitest';

import { chatEvents, chatRoutes, PAGE_SIZE, peopleRoutes, userRoutes } from '@diwan/contract';

import { createChatMember, createChatPair, listMessageRows } from '../../../../test/support/chats';
import { requestMedia } from '../../../../test/support/photos';
import { useTestServer } from '../../../../test/support/useTestServer';
import { updateUser } from '../users';

const server = useTestServer();
const REFUSAL = { code: 'MESSAGES_NOT_ACCEPTED', status: 403 };

function openConversation(viewer, peer) {
  return viewer.api.call(chatRoutes.getConversation, {
    params: { conversationId: viewer.getConversationId(peer) },
    query: { peerId: peer.id },
  });
}

function blockUser(blocker, blocked) {
  return blocker.api.call(peopleRoutes.block, { params: { userId: blocked.id } });
}

describe('sending', () => {
  test('both members read a message', async () => {
    const [sender, recipient] = await createChatPair(server);

    await sender.sendText(recipient, 'Silav');

    expect(await recipient.readContents(sender)).toEqual([{ kind: 'text', text: 'Silav' }]);
    expect(await sender.readContents(recipient)).toEqual([{ kind: 'text', text: 'Silav' }]);
  });

  test("the recipient's device receives the message and the unread counts", async () => {
    const [sender, recipient] = await createChatPair(server);
    const socket = await recipient.api.connect();

    const message = await sender.sendText(recipient, 'Silav');

    expect((await socket.waitForEvent(chatEvents.messageNew)).message).toEqual({
      ...message,
      isOwn: false,
    });
    expect(await socket.waitForEvent(chatEvents.conversationUpdated)).toMatchObject({
      conversation: { unreadCount: 1, peer: { id: sender.id } },
      unreadConversationCount: 1,
    });
  });

  test('a push names only the conversation', async () => {
    const [sender, recipient] = await createChatPair(server);

    await sender.sendText(recipient, 'Silav');

    expect(server.sentPushes.filter(({ userId }) => userId === recipient.id)).toEqual([
      {
        userId: recipient.id,
        payload: { type: 'directMessage', resourceId: sender.getConversationId(recipient) },
      },
    ]);
  });

  test('concurrent retries store one message', async () => {
    const [sender, recipient] = await createChatPair(server);
    const body = sender.buildMessage(recipient, { kind: 'text', text: 'Silav' });

    const replies = await Promise.all(
      [1, 2, 3].map(() => sender.api.call(chatRoutes.sendMessage, { body })),
    );

    expect(replies.map(({ sequence }) => sequence)).toEqual([1, 1, 1]);
    expect(await listMessageRows(server, sender, recipient)).toHaveLength(1);
  });

  test('two first messages at the same time share one conversation', async () => {
    const [first, second] = await createChatPair(server);

    await Promise.all([first.sendText(second, 'One'), second.sendText(first, 'Two')]);

    expect((await listMessageRows(server, first, second)).map(row => row.sequence)).toEqual([1, 2]);
  });

  test('rejects a photo message without a file', async () => {
    const [sender, recipient] = await createChatPair(server);
    const body = {
      ...sender.buildMessage(recipient, { kind: 'text', text: 'Silav' }),
      kind: 'photo',
    };

    await expect(sender.api.call(chatRoutes.sendMessage, { body })).rejects.toMatchObject({
      code: 'INVALID_INPUT',
    });
  });
});

describe('permission', () => {
  test('a block refuses messages in both directions', async () => {
    const [blocker, blocked] = await createChatPair(server);

    await blockUser(blocker, blocked);

    await expect(blocked.sendText(blocker, 'Silav')).rejects.toMatchObject(REFUSAL);
    await expect(blocker.sendText(blocked, 'Silav')).rejects.toMatchObject(REFUSAL);
  });

  test.each([
    ['nobody', 'recipient', false],
    ['followed', 'sender', false],
    ['followed', 'recipient', true],
  ])(
    'dmPolicy %s, with the %s following the other: accepted is %s',
    async (dmPolicy, follower, isAccepted) => {
      const [sender, recipient] = await createChatPair(server);
      const [from, to] = follower === 'sender' ? [sender, recipient] : [recipient, sender];
      await from.api.call(peopleRoutes.follow, { params: { userId: to.id } });
      await recipient.api.call(userRoutes.updateSettings, { body: { dmPolicy } });

      const outcome = await sender.sendText(recipient, 'Silav').catch(error => error);

      expect(outcome).toMatchObject(isAccepted ? { sequence: 1 } : REFUSAL);
    },
  );

  test('refuses a message to oneself', async () => {
    const member = await createChatMember(server);

    await expect(member.sendText(member, 'Silav')).rejects.toMatchObject(REFUSAL);
  });

  test('a suspended member reads and cannot send', async () => {
    const [sender, member] = await createChatPair(server);
    await sender.sendText(member, 'Silav');

    await updateUser(server.db, member.id, { status: 'suspended' });

    expect(await member.readContents(sender)).toHaveLength(1);
    await expect(member.sendText(sender, 'Silav')).rejects.toMatchObject({ code: 'SUSPENDED' });
  });

  test('a third member reads neither messages nor files', async () => {
    const [sender, recipient] = await createChatPair(server);
    const stranger = await createChatMember(server);
    await sender.sendPhoto(recipient);
    const [{ conversationId, mediaId }] = await listMessageRows(server, sender, recipient);

    const page = await stranger.api.call(chatRoutes.listMessages, {
      params: { conversationId },
      query: {},
    });

    expect(page.items).toEqual([]);
    expect((await requestMedia(stranger.api, mediaId)).status).toBe(404);
    expect((await requestMedia(recipient.api, mediaId)).status).toBe(200);
  });

  test('a blocked member without a history does not see the name of the blocker', async () => {
    const [blocker, blocked] = await createChatPair(server);

    await blockUser(blocker, blocked);

    expect((await openConversation(blocked, blocker)).peer).toMatchObject({
      user: null,
      isBlockedByViewer: false,
    });
    expect((await openConversation(blocker, blocked)).peer).toMatchObject({
      user: { id: blocked.id },
      isBlockedByViewer: true,
    });
  });
});

describe('lists', () => {
  test('opening a chat without writing stores nothing', async () => {
    const [viewer, peer] = await createChatPair(server);

    const conversation = await openConversation(viewer, peer);

    expect(conversation).toMatchObject({
      lastMessage: null,
      peer: { publicKey: peer.keyPair.publicKey },
    });
    expect((await viewer.api.call(chatRoutes.listConversations, { query: {} })).items).toEqual([]);
  });

  test('the conversation with the latest message comes first', async () => {
    const [viewer, earlier] = await createChatPair(server);
    const later = await createChatMember(server);
    await viewer.sendText(earlier, 'One');
    await viewer.sendText(later, 'Two');

    await earlier.sendText(viewer, 'Three');

    const { items } = await viewer.api.call(chatRoutes.listConversations, { query: {} });
    expect(items.map(({ peer }) => peer.id)).toEqual([earlier.id, later.id]);
  });

  test('a message that arrives between two pages repeats and skips nothing', async () => {
    const [sender, recipient] = await createChatPair(server);
    for (let index = 0; index < PAGE_SIZE + 2; index++)
      await sender.sendText(recipient, `Line ${index}`);
    const params = { conversationId: sender.getConversationId(recipient) };
    const { nextCursor: cursor } = await recipient.api.call(chatRoutes.listMessages, {
      params,
      query: {},
    });

    await sender.sendText(recipient, 'Late');

    const page = await recipient.api.call(chatRoutes.listMessages, { params, query: { cursor } });
    expect(page).toMatchObject({ items: [{ sequence: 2 }, { sequence: 1 }], nextCursor: null });
  });

  test('the unread count leaves out read, own and deleted messages', async () => {
    const [sender, reader] = await createChatPair(server);
    await reader.markRead(sender, (await sender.sendText(reader, 'Read')).sequence);
    await reader.sendText(sender, 'Own');
    await sender.deleteMessage(reader, (await sender.sendText(reader, 'Deleted')).id);

    await sender.sendText(reader, 'Unread');

    expect((await openConversation(reader, sender)).unreadCount).toBe(1);
  });

  test('a read position past the end does not hide later messages', async () => {
    const [sender, reader] = await createChatPair(server);
    await sender.sendText(reader, 'One');
    await reader.markRead(sender, 1000);

    await sender.sendText(reader, 'Two');

    expect(await reader.api.call(chatRoutes.countUnread)).toEqual({ unreadConversationCount: 1 });
  });
});
