import { randomUUID } from 'node:crypto';

import { afterEach, beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';

import type { MediaKind } from '@diwan/contract';

import { NodePublisher } from '../../../dev/server/sfu/NodePublisher';
import type { FeedTrack, Sfu, SfuOffer } from '../../../server/src/adapters/sfu/Sfu';
import {
  sanitizePublisherOffer,
  sanitizeSubscriberAnswer,
} from '../../../server/src/features/roomMedia/sanitizeSdp';
import { NodeSubscriber } from './NodeSubscriber';
import { PacketCounter } from './PacketCounter';

export async function connectPublisher(sfu: Sfu, roomId: string, kinds: MediaKind[] = ['audio']) {
  const userId = randomUUID();
  const client = new NodePublisher();
  onTestFinished(() => client.close());
  client.isSendingVideo = true;
  const listener = { onConnected: vi.fn(), onTalkingChanged: vi.fn(), onLost: vi.fn() };
  const offerSdp = sanitizePublisherOffer(client.offerSdp);
  const publisher = await sfu.createPublisher({ roomId, userId, offerSdp, listener });
  for (const kind of kinds) await publisher.setForwarded(kind, true);
  client.acceptAnswer(publisher.answerSdp);
  await expect.poll(() => listener.onConnected).toHaveBeenCalled();

  const { feedId } = (await sfu.listFeeds(roomId)).find(feed => feed.userId === userId)!;
  const audio: FeedTrack = { feedId, kind: 'audio' };
  const video: FeedTrack = { feedId, kind: 'video' };
  return { userId, feedId, audio, video, client, publisher, listener };
}

export async function connectSubscriber(sfu: Sfu, roomId: string, initialTracks: FeedTrack[]) {
  const packets = new PacketCounter<FeedTrack>(({ feedId, kind }) => `${feedId} ${kind}`);
  let offer: SfuOffer | null = null;
  const client = new NodeSubscriber(mid => packets.add(offer?.tracks.find(t => t.mid === mid)));
  onTestFinished(() => client.close());
  const listener = { onLost: vi.fn() };
  const subscriber = await sfu.createSubscriber(roomId, listener);

  const setTracks = async (tracks: FeedTrack[]) => {
    offer = (await subscriber.offerTracks(tracks))!;
    await subscriber.acceptAnswer(
      sanitizeSubscriberAnswer(client.answerOffer(offer.sdp), offer.sdp),
    );
    return offer;
  };
  await setTracks(initialTracks);
  return { subscriber, listener, packets, setTracks };
}

/** The behaviour that the room media feature expects of every `Sfu`. */
export function describeSfuContract(name: string, createSfu: () => Sfu) {
  describe(name, () => {
    let sfu: Sfu;
    let roomId: string;
    beforeEach(() => {
      sfu = createSfu();
      roomId = randomUUID();
    });
    afterEach(async () => {
      await sfu.closeRoom(roomId);
      await sfu.close();
    });

    test('forwards audio to every subscriber', async () => {
      const { audio } = await connectPublisher(sfu, roomId);

      const first = await connectSubscriber(sfu, roomId, [audio]);
      const second = await connectSubscriber(sfu, roomId, [audio]);

      await first.packets.expectFlowing(audio);
      await second.packets.expectFlowing(audio);
    });

    test('forwards nothing of a new publisher', async () => {
      const control = await connectPublisher(sfu, roomId);
      const { audio, video } = await connectPublisher(sfu, roomId, []);

      const { packets } = await connectSubscriber(sfu, roomId, [control.audio, audio, video]);

      await packets.expectFlowing(control.audio);
      expect([packets.getCount(audio), packets.getCount(video)]).toEqual([0, 0]);
    });

    test.each(['audio', 'video'] as const)('stops and resumes %s on request', async kind => {
      const speaker = await connectPublisher(sfu, roomId, ['audio', 'video']);
      const otherTrack = kind === 'audio' ? speaker.video : speaker.audio;
      const { packets } = await connectSubscriber(sfu, roomId, [speaker.audio, speaker.video]);
      await packets.expectFlowing(speaker[kind]);

      await speaker.publisher.setForwarded(kind, false);
      await packets.expectStopped(speaker[kind], otherTrack);

      await speaker.publisher.setForwarded(kind, true);
      await packets.expectFlowing(speaker[kind]);
    });

    test('adds a track to an established subscriber connection', async () => {
      const { audio, video } = await connectPublisher(sfu, roomId, ['audio', 'video']);
      const { packets, setTracks } = await connectSubscriber(sfu, roomId, [audio]);
      await packets.expectFlowing(audio);

      await setTracks([audio, video]);

      await packets.expectFlowing(video);
    });

    test('adds a track while the subscriber is still connecting', async () => {
      const first = await connectPublisher(sfu, roomId);
      const second = await connectPublisher(sfu, roomId);
      const { packets, setTracks } = await connectSubscriber(sfu, roomId, [first.audio]);

      await setTracks([first.audio, second.audio]);

      await packets.expectFlowing(first.audio);
      await packets.expectFlowing(second.audio);
    });

    test('reuses the m-line of a speaker who left', async () => {
      const first = await connectPublisher(sfu, roomId);
      const { packets, setTracks } = await connectSubscriber(sfu, roomId, [first.audio]);
      await packets.expectFlowing(first.audio);
      await first.publisher.close();
      await expect.poll(() => sfu.listFeeds(roomId)).toEqual([]);
      await setTracks([]);
      const second = await connectPublisher(sfu, roomId);

      const offer = await setTracks([second.audio]);

      expect(offer.sdp.match(/^m=/gm)).toHaveLength(1);
      await packets.expectFlowing(second.audio);
    });

    test('makes no offer when the tracks are unchanged', async () => {
      const { audio } = await connectPublisher(sfu, roomId);
      const { subscriber } = await connectSubscriber(sfu, roomId, [audio]);

      await expect(subscriber.offerTracks([audio])).resolves.toBeNull();
    });

    test('makes no offer for a feed of another room', async () => {
      const otherRoomId = randomUUID();
      const { audio } = await connectPublisher(sfu, otherRoomId);
      const subscriber = await sfu.createSubscriber(roomId, { onLost: vi.fn() });

      await expect(subscriber.offerTracks([audio])).resolves.toBeNull();
      await sfu.closeRoom(otherRoomId);
    });

    test('reports when a publisher starts and stops talking', async () => {
      const { client, listener } = await connectPublisher(sfu, roomId);
      await expect.poll(() => listener.onTalkingChanged).toHaveBeenLastCalledWith(true);

      client.isTalking = false;

      await expect.poll(() => listener.onTalkingChanged).toHaveBeenLastCalledWith(false);
    });

    test('reports that a publisher stopped talking when its packets end', async () => {
      const { client, listener } = await connectPublisher(sfu, roomId);
      await expect.poll(() => listener.onTalkingChanged).toHaveBeenLastCalledWith(true);

      client.stopSending();

      await expect.poll(() => listener.onTalkingChanged).toHaveBeenLastCalledWith(false);
    });

    test('closes a room with its connections', async () => {
      const speaker = await connectPublisher(sfu, roomId);
      const { listener } = await connectSubscriber(sfu, roomId, [speaker.audio]);
      expect(await sfu.listRoomIds()).toContain(roomId);

      await sfu.closeRoom(roomId);

      expect(await sfu.listRoomIds()).not.toContain(roomId);
      expect(speaker.listener.onLost).toHaveBeenCalledOnce();
      expect(listener.onLost).toHaveBeenCalledOnce();
    });
  });
}
