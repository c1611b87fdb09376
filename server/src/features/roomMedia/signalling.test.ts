import { createHmac, randomUUID } from 'node:crypto';

import { describe, expect, onTestFinished, test, vi } from 'vitest';

import { mediaCommands, mediaEvents, roomCommands, seatCommands } from '@diwan/contract';

import { NodePublisher } from '../../../../dev/server/sfu/NodePublisher';
import {
  startListening,
  startSending,
  startTalking,
} from '../../../../test/support/media/roomClients';
import { createVoiceRoom, type RoomClient } from '../../../../test/support/rooms';
import { useTestServer } from '../../../../test/support/useTestServer';
import { SfuError } from '../../adapters/sfu/Sfu';
import { closeOrphanedSfuRooms } from './closeOrphanedSfuRooms';
import { TURN_CREDENTIAL_LIFETIME_SECONDS } from './createIceServers';

const TURN_URLS = ['turn:turn.diwan.example:3478'];
const TURN_SECRET = 'turn-secret';
const NEW_SUBSCRIPTION = { isNewConnection: true, isVideoReceived: true };

const server = useTestServer({ config: { TURN_URLS, TURN_SECRET } });

function createOffer() {
  const publisher = new NodePublisher();
  publisher.close();
  return publisher.offerSdp;
}

function waitForSpeaking(recipient: RoomClient, speaker: RoomClient, isSpeaking: boolean) {
  return recipient.socket.waitForEvent(
    mediaEvents.speaking,
    event => event.userId === speaker.id && event.isSpeaking === isSpeaking,
  );
}

describe('subscribing', () => {
  test('a listener who came first receives a later speaker', async () => {
    const room = await createVoiceRoom(server);
    const { packets } = await startListening(await room.addListener());

    const { audio } = await startTalking(room.owner);

    await packets.expectFlowing(audio);
  });

  test('a speaker does not receive her own tracks', async () => {
    const room = await createVoiceRoom(server);
    const speaker = await room.addSpeaker();
    await startTalking(speaker);
    const { audio } = await startTalking(room.owner);

    const receiver = await startListening(speaker);

    await receiver.packets.expectFlowing(audio);
    expect(receiver.tracks).toEqual([expect.objectContaining(audio)]);
  });

  test('a listener who declines video receives only audio', async () => {
    const room = await createVoiceRoom(server, { settings: { cameraAllowed: true } });
    await room.owner.send(seatCommands.setCameraOn, { isCameraOn: true });
    const { audio } = await startTalking(room.owner);

    const receiver = await startListening(await room.addListener(), { isVideoReceived: false });

    await receiver.packets.expectFlowing(audio);
    expect(receiver.tracks).toEqual([expect.objectContaining(audio)]);
  });

  test('the offer lets the listener request lost audio packets', async () => {
    const room = await createVoiceRoom(server);
    await startTalking(room.owner);
    const listener = await room.addListener();

    const getOfferSdp = async () =>
      (await listener.send(mediaCommands.subscribe, NEW_SUBSCRIPTION)).offer?.sdp ?? '';

    await expect.poll(getOfferSdp, { interval: 200 }).toMatch(/opus.*\r\na=rtcp-fb:\d+ nack\r\n/i);
  });

  test('refuses a member who is not in the room', async () => {
    const room = await createVoiceRoom(server);
    const outsider = await room.connectOutsider();

    const replies = [1, 2].map(() => outsider.send(mediaCommands.subscribe, NEW_SUBSCRIPTION));

    await Promise.all(
      replies.map(reply => expect(reply).rejects.toMatchObject({ code: 'NOT_IN_ROOM' })),
    );
  });

  test('refuses an answer that no offer precedes', async () => {
    const { owner } = await createVoiceRoom(server);

    await expect(owner.send(mediaCommands.answer, { sdp: createOffer() })).rejects.toMatchObject({
      code: 'INVALID_INPUT',
    });
  });
});

describe('publishing', () => {
  test('refuses a listener', async () => {
    const listener = await (await createVoiceRoom(server)).addListener();

    await expect(startSending(listener)).rejects.toMatchObject({ code: 'NOT_SEATED' });
  });

  test('refuses text that is not SDP', async () => {
    const { owner } = await createVoiceRoom(server);

    await expect(owner.send(mediaCommands.publish, { sdp: 'hello' })).rejects.toMatchObject({
      code: 'INVALID_INPUT',
    });
  });

  test.each([
    ['speech', /usedtx=1;maxaveragebitrate=16000[^]*a=ptime:60/],
    ['music', /useinbandfec=1;maxaveragebitrate=64000[^]*a=ptime:40/],
  ] as const)('the answer sets the encoder for %s', async (audioMode, expectedSettings) => {
    const { owner } = await createVoiceRoom(server, { settings: { audioMode } });

    const { sdp } = await owner.send(mediaCommands.publish, { sdp: createOffer() });

    expect(sdp).toMatch(expectedSettings);
  });

  test('answers SFU_UNAVAILABLE when the SFU is down', async () => {
    const { owner } = await createVoiceRoom(server);
    const spy = vi.spyOn(server.context.sfu, 'createPublisher');
    onTestFinished(() => spy.mockRestore());
    spy.mockRejectedValue(new SfuError('No Janus instance is reachable'));

    await expect(startSending(owner)).rejects.toMatchObject({ code: 'SFU_UNAVAILABLE' });
  });

  test('tells the speaker when the SFU loses the connection', async () => {
    const room = await createVoiceRoom(server);
    await startTalking(room.owner);

    await server.context.sfu.closeRoom(room.id);

    await expect(room.owner.socket.waitForEvent(mediaEvents.connectionLost)).resolves.toEqual({
      roomId: room.id,
      role: 'publisher',
    });
  });
});

describe('speaking events', () => {
  test('follow the speech of an unmuted speaker', async () => {
    const room = await createVoiceRoom(server);
    const listener = await room.addListener();

    const { publisher } = await startTalking(room.owner);
    await waitForSpeaking(listener, room.owner, true);
    publisher.isTalking = false;

    await waitForSpeaking(listener, room.owner, false);
  });

  test('reach a new listener with her first subscription', async () => {
    const room = await createVoiceRoom(server);
    await startTalking(room.owner);
    await waitForSpeaking(room.owner, room.owner, true);
    const listener = await room.addListener();

    await listener.send(mediaCommands.subscribe, NEW_SUBSCRIPTION);

    expect(listener.socket.getEvents(mediaEvents.speaking)).toContainEqual({
      roomId: room.id,
      userId: room.owner.id,
      isSpeaking: true,
    });
  });
});

describe('TURN credentials', () => {
  test('are signed with the shared secret and expire', async () => {
    const { owner } = await createVoiceRoom(server);

    const [iceServer] = await owner.send(mediaCommands.getIceServers);

    const { urls, username, credential } = iceServer!;
    const lifetimeSeconds = Number(username.split(':')[0]) - Date.now() / 1000;
    expect(urls).toEqual(TURN_URLS);
    expect(credential).toBe(createHmac('sha1', TURN_SECRET).update(username).digest('base64'));
    expect(lifetimeSeconds).toBeGreaterThan(0);
    expect(lifetimeSeconds).toBeLessThanOrEqual(TURN_CREDENTIAL_LIFETIME_SECONDS);
  });

  test('are refused to a member who is not in the room', async () => {
    const outsider = await (await createVoiceRoom(server)).connectOutsider();

    await expect(outsider.send(mediaCommands.getIceServers)).rejects.toMatchObject({
      code: 'NOT_IN_ROOM',
    });
  });
});

describe('clean-up', () => {
  test('ending a room closes it on the SFU', async () => {
    const room = await createVoiceRoom(server);
    await startTalking(room.owner);

    await room.owner.send(roomCommands.end);

    await expect.poll(() => server.context.sfu.listRoomIds()).not.toContain(room.id);
  });

  test('closes the connections of a participant whose removal this node missed', async () => {
    const room = await createVoiceRoom(server);
    await startTalking(room.owner);
    const listener = await room.addListener();
    await startListening(listener);

    await server.db.deleteFrom('roomParticipants').where('userId', '=', listener.id).execute();

    const getErrorCode = () =>
      listener.send(mediaCommands.answer, { sdp: '' }).catch(error => error.code);
    await expect.poll(getErrorCode, { timeout: 30_000, interval: 200 }).toBe('NOT_IN_ROOM');
  });

  test('closes an SFU room without a voice room and keeps the live ones', async () => {
    const { sfu } = server.context;
    const room = await createVoiceRoom(server);
    await startTalking(room.owner);
    const orphanId = randomUUID();
    await sfu.createSubscriber(orphanId, { onLost: vi.fn() });

    await closeOrphanedSfuRooms(server.context);

    expect(await sfu.listRoomIds()).toContain(room.id);
    expect(await sfu.listRoomIds()).not.toContain(orphanId);
  });
});
