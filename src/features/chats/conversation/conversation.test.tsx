import { randomUUID } from 'node:crypto';

import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import sodium from 'libsodium-wrappers-sumo';

import {
  chatEvents,
  chatRoutes,
  createKeyPair,
  encryptAttachment,
  mediaRoutes,
  PAGE_SIZE,
} from '@diwan/contract';

import { buildChat } from '../../../../test/app/chatBuilders';
import { emitEvent, mockRoute } from '../../../../test/app/fakeServer';

const UNDECRYPTABLE_TEXT = "Can't decrypt on this device";

test('truncated, tampered, reflected and replayed messages show as undecryptable', async () => {
  const chat = await buildChat();
  const genuine = chat.buildMessage('Genuine');
  const own = chat.buildMessage('Own', { isOwn: true });
  chat.mockConversation([
    { ...chat.buildMessage('Truncated'), ciphertext: 'AAAA' },
    { ...chat.buildMessage('Tampered'), nonce: genuine.nonce },
    { ...own, isOwn: false, senderKeyId: own.recipientKeyId, recipientKeyId: own.senderKeyId },
    { ...genuine, id: randomUUID() },
    genuine,
    genuine,
  ]);

  await chat.openConversation();

  expect(await screen.findAllByText(UNDECRYPTABLE_TEXT)).toHaveLength(4);
  expect(screen.getAllByText('Genuine')).toHaveLength(1);
});

test('opening a conversation of 10,000 messages decrypts at most one page', async () => {
  const chat = await buildChat();
  const openBox = jest.fn(sodium.crypto_box_open_easy);
  chat.platform.sodium = { ...sodium, crypto_box_open_easy: openBox };
  chat.mockConversation();
  const listMessages = mockRoute(chatRoutes.listMessages, ({ url }) => {
    const cursor = Number(/cursor=(\d+)/.exec(url)?.[1] ?? 10_001);
    const sequences = Array.from({ length: PAGE_SIZE }, (_, index) => cursor - 1 - index);
    return {
      items: sequences.map(sequence => ({ ...chat.buildMessage(`Line ${sequence}`), sequence })),
      nextCursor: String(sequences.at(-1)),
    };
  });

  await chat.openConversation();

  await screen.findByText('Line 10000');
  expect(listMessages).toHaveBeenCalledTimes(1);
  expect(openBox.mock.calls.length).toBeLessThanOrEqual(PAGE_SIZE);
});

test("marks a message under a key that is not the contact's pinned one", async () => {
  const chat = await buildChat();
  const genuine = chat.buildMessage('Genuine');
  chat.mockConversation([
    chat.buildMessage('Forged', { contactKeyPair: createKeyPair(sodium) }),
    genuine,
  ]);

  await chat.openConversation();

  expect(await screen.findAllByText("Uses a key you haven't accepted")).toHaveLength(1);
});

test('shows the date of an old message that the server presents as new', async () => {
  const chat = await buildChat();
  chat.mockConversation([chat.buildMessage('Erê', { writtenAt: '2020-03-21T12:00:00.000Z' })]);

  await chat.openConversation();

  expect(await screen.findByText(/March 2020/)).toBeOnTheScreen();
});

test('a photo whose file was replaced shows as undecryptable', async () => {
  const chat = await buildChat();
  const { secret } = encryptAttachment(sodium, Uint8Array.of(1));
  chat.mockConversation([chat.buildMessage({ kind: 'photo', secret, width: 4, height: 3 })]);
  mockRoute(mediaRoutes.read, encryptAttachment(sodium, Uint8Array.of(2)).ciphertext);

  await chat.openConversation();

  expect(await screen.findByText(UNDECRYPTABLE_TEXT)).toBeOnTheScreen();
});

test("a picked photo's unencrypted file is deleted before the member confirms", async () => {
  const chat = await buildChat();
  chat.platform.photoPicker.pickPhotos.mockResolvedValue([
    { uri: 'file:///cache/photo.jpg', width: 4, height: 3 },
  ]);
  const deleteFile = jest.spyOn(chat.platform.files, 'deleteFile');
  chat.mockConversation();
  await chat.openConversation();

  fireEvent.press(await screen.findByRole('button', { name: 'Add a photo' }));

  await screen.findByText('Send to Azad');
  expect(deleteFile).toHaveBeenCalledWith('file:///cache/photo.jpg');
});

test('deleting a voice message while it plays removes both of its files', async () => {
  const chat = await buildChat();
  const { voiceRecorder, files } = chat.platform;
  const { ciphertext, secret } = encryptAttachment(sodium, Uint8Array.of(1));
  const message = chat.buildMessage({
    kind: 'voice',
    secret,
    mimeType: 'audio/mp4',
    durationMs: 3000,
    waveform: Array(32).fill(9),
  });
  chat.mockConversation([message]);
  mockRoute(mediaRoutes.read, ciphertext);
  await chat.openConversation();
  fireEvent.press(await screen.findByRole('button', { name: 'Play' }));
  await waitFor(() =>
    expect([voiceRecorder.playbackUris.size, files.savedFiles.size]).toEqual([1, 1]),
  );

  await emitEvent(chatEvents.messageDeleted, {
    conversationId: chat.conversationId,
    messageId: message.id,
  });

  await screen.findByText('Message deleted');
  expect([voiceRecorder.playbackUris.size, files.savedFiles.size]).toEqual([0, 0]);
});

test('a refused microphone is explained, and nothing is recorded', async () => {
  const chat = await buildChat();
  jest.spyOn(chat.platform.permissions, 'request').mockResolvedValue('blocked');
  chat.mockConversation();
  await chat.openConversation();

  fireEvent.press(await screen.findByRole('button', { name: 'Record a voice message' }));

  await screen.findByText('Allow the microphone');
  expect(chat.platform.voiceRecorder.startRecording).not.toHaveBeenCalled();
});
