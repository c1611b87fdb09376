import { describe, expect, test } from 'vitest';

import {
  PAGE_SIZE,
  roomCommands,
  roomEvents,
  roomRoutes,
  seatCommands,
  userRoutes,
} from '@diwan/contract';

import {
  createBlock,
  createVoiceRoom,
  type RoomClient,
  type TestRoom,
} from '../../../../test/support/rooms';
import { useTestServer } from '../../../../test/support/useTestServer';
import { EventBatcher, MAX_ENTRANCES_PER_BATCH, MAX_REACTIONS_PER_BATCH } from './EventBatcher';

const server = useTestServer();

function listListeners({ member, roomId }: RoomClient, cursor?: string) {
  return member.call(roomRoutes.listListeners, { params: { roomId }, query: { cursor } });
}

/** Everything that `client` was told about the audience until it reached `listenerCount`. */
async function getAudienceEventText({ socket }: RoomClient, listenerCount: number) {
  await socket.waitForEvent(
    roomEvents.audienceUpdated,
    ({ audience }) => audience.listenerCount === listenerCount,
  );
  return JSON.stringify(socket.getEvents(roomEvents.audienceUpdated));
}

async function addHiddenListener(room: TestRoom) {
  const listener = await room.connectOutsider({ equippedEffectId: 'eagle' });
  await listener.member.call(userRoutes.updateSettings, { body: { isListeningHidden: true } });
  await listener.join();
  return listener;
}

test('announces an entrance with the equipped effect', async () => {
  const room = await createVoiceRoom(server);

  const listener = await room.addListener({ equippedEffectId: 'torch' });

  const event = await room.owner.socket.waitForEvent(roomEvents.audienceUpdated, ({ entrances }) =>
    entrances.some(({ user }) => user.id === listener.id),
  );
  expect(event.entrances).toContainEqual({ user: expect.anything(), effectId: 'torch' });
});

test('plays no entrance for a reconnect', async () => {
  const room = await createVoiceRoom(server);
  const listener = await room.connectOutsider();

  await listener.join({ isRejoin: true });

  await getAudienceEventText(room.owner, 1);
  const events = room.owner.socket.getEvents(roomEvents.audienceUpdated);
  const entrances = events.flatMap(event => event.entrances);
  expect(entrances.map(({ user }) => user.id)).not.toContain(listener.id);
});

test('leaves a blocked member out of previews and entrances', async () => {
  const room = await createVoiceRoom(server);
  const [blocker, blocked] = [await room.addListener(), await room.connectOutsider()];
  await createBlock(server, blocker.id, blocked.id);

  await blocked.join();

  expect(await getAudienceEventText(blocker, 2)).not.toContain(blocked.id);
  expect(await getAudienceEventText(room.owner, 2)).toContain(blocked.id);
});

describe('a block with a hidden listener', () => {
  test('does not show the listener in the snapshot', async () => {
    const room = await createVoiceRoom(server);
    const [hidden, blocker] = [await addHiddenListener(room), await room.connectOutsider()];
    await createBlock(server, blocker.id, hidden.id);

    const snapshot = await blocker.join();

    expect(JSON.stringify(snapshot)).not.toContain(hidden.id);
  });

  test('sends no event when the listener arrives', async () => {
    const room = await createVoiceRoom(server);
    const [hidden, blocker] = [await room.connectOutsider(), await room.connectOutsider()];
    await hidden.member.call(userRoutes.updateSettings, { body: { isListeningHidden: true } });
    await createBlock(server, blocker.id, hidden.id);
    await blocker.join();

    await hidden.join();

    await blocker.socket.flush();
    expect(blocker.socket.getEvents(roomEvents.blocksUpdated)).toEqual([]);
  });

  test('silences the listener once they take a seat', async () => {
    const room = await createVoiceRoom(server);
    const [hidden, blocker] = [await addHiddenListener(room), await room.connectOutsider()];
    await createBlock(server, blocker.id, hidden.id);
    await blocker.join();

    await hidden.send(seatCommands.request, {});
    await room.owner.send(seatCommands.answerRequest, { userId: hidden.id, isApproved: true });

    const { blockedUserIds } = await blocker.socket.waitForEvent(roomEvents.blocksUpdated);
    expect(blockedUserIds).toEqual([hidden.id]);
  });
});

test('pages the listeners in order of arrival', async () => {
  const room = await createVoiceRoom(server, { listenerCount: PAGE_SIZE + 1 });

  const firstPage = await listListeners(room.owner);
  const secondPage = await listListeners(room.owner, firstPage.nextCursor!);

  expect([...firstPage.items, ...secondPage.items].map(({ user }) => user.id)).toEqual(
    room.listeners.map(({ id }) => id),
  );
});

test('puts the reaction of a speaker on the seat, and names no listener', async () => {
  const room = await createVoiceRoom(server);
  const listener = await room.addListener();

  await room.owner.send(roomCommands.react, { reaction: '🔥' });
  await listener.send(roomCommands.react, { reaction: '🌹' });

  await expect
    .poll(() =>
      listener.socket.getEvents(roomEvents.reactionsSent).flatMap(event => event.reactions),
    )
    .toEqual([
      { reaction: '🔥', seatIndex: 0 },
      { reaction: '🌹', seatIndex: null },
    ]);
});

describe('a hidden listener', () => {
  test('is counted but named in no event or snapshot', async () => {
    const room = await createVoiceRoom(server);
    const listener = await room.addListener();

    const hidden = await addHiddenListener(room);

    expect(await getAudienceEventText(listener, 2)).not.toContain(hidden.id);
    expect(JSON.stringify(await listener.join())).not.toContain(hidden.id);
  });

  test('is missing from the list of another listener', async () => {
    const room = await createVoiceRoom(server);
    const listener = await room.addListener();
    await addHiddenListener(room);

    expect((await listListeners(listener)).items).toMatchObject([{ user: { id: listener.id } }]);
  });

  test('is marked in the list of a moderator', async () => {
    const room = await createVoiceRoom(server);
    const hidden = await addHiddenListener(room);

    const { items } = await listListeners(await room.addModerator());

    expect(items[0]).toMatchObject({ user: { id: hidden.id }, isHidden: true });
  });
});

describe('batching', () => {
  test('sends a thousand reactions as one capped event that keeps the speaker', async () => {
    const room = await createVoiceRoom(server);
    const batcher = new EventBatcher(server.context);
    for (let count = 0; count < 1000; count++)
      batcher.addReaction(room.id, 1, { reaction: '👏', seatIndex: null });
    batcher.addReaction(room.id, 1, { reaction: '🔥', seatIndex: 0 });

    batcher.flushReactions();

    const { reactions } = await room.owner.socket.waitForEvent(roomEvents.reactionsSent);
    expect(reactions).toHaveLength(MAX_REACTIONS_PER_BATCH);
    expect(reactions).toContainEqual({ reaction: '🔥', seatIndex: 0 });
  });

  test('sends a thousand entrances as one capped event', async () => {
    const room = await createVoiceRoom(server);
    const batcher = new EventBatcher(server.context);
    const entrance = { user: room.owner.member.profile, effectId: 'daf' } as const;
    for (let count = 0; count < 1000; count++) batcher.addAudienceChange(room.id, entrance);

    await batcher.flushAudiences();

    const { entrances } = await room.owner.socket.waitForEvent(
      roomEvents.audienceUpdated,
      event => event.entrances[0]?.effectId === 'daf',
    );
    expect(entrances).toHaveLength(MAX_ENTRANCES_PER_BATCH);
  });
});
