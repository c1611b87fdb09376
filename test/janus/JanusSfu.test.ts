import { randomUUID } from 'node:crypto';

import { afterAll, beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';

import { JanusSfu } from '../../server/src/adapters/sfu/JanusSfu';
import { SfuError } from '../../server/src/adapters/sfu/Sfu';
import { createLogger } from '../../server/src/core/createLogger';
import {
  connectPublisher,
  connectSubscriber,
  describeSfuContract,
} from '../support/media/describeSfuContract';
import { JANUS_API_SECRET, startJanus, type Janus } from './services';

function createSfu(instances: Janus[], apiSecret = JANUS_API_SECRET) {
  const urls = instances.map(({ url }) => url);
  return new JanusSfu({ urls, apiSecret, logger: createLogger('error') });
}

function createSfuForTest(instances: Janus[], apiSecret?: string) {
  const sfu = createSfu(instances, apiSecret);
  onTestFinished(() => sfu.close());
  return sfu;
}

async function startJanusForTest() {
  const janus = await startJanus();
  onTestFinished(janus.stop);
  return janus;
}

async function createRooms(sfu: JanusSfu, roomCount: number) {
  const roomIds = Array.from({ length: roomCount }, () => randomUUID());
  for (const roomId of roomIds) await sfu.createSubscriber(roomId, { onLost: vi.fn() });
  return roomIds;
}

describe('contract', () => {
  let janus: Janus;
  beforeAll(async () => void (janus = await startJanus()));
  afterAll(() => janus.stop());

  describeSfuContract('JanusSfu', () => createSfu([janus]));
});

test('reports every connection as lost when Janus crashes', async () => {
  const janus = await startJanusForTest();
  const { listener } = await connectPublisher(createSfuForTest([janus]), randomUUID());

  await janus.process.kill();

  await expect.poll(() => listener.onLost).toHaveBeenCalledOnce();
});

test('forwards audio again after Janus restarts', async () => {
  const janus = await startJanusForTest();
  const sfu = createSfuForTest([janus]);
  const [roomId] = await createRooms(sfu, 1);

  await janus.process.kill();
  await janus.process.start();

  await vi.waitFor(() => createRooms(sfu, 1), { timeout: 10_000 });
  const { audio } = await connectPublisher(sfu, roomId!);
  const { packets } = await connectSubscriber(sfu, roomId!, [audio]);
  await packets.expectFlowing(audio);
});

test('fails with SfuError when the API secret is wrong', async () => {
  const sfu = createSfuForTest([await startJanusForTest()], 'wrong secret');

  await expect(createRooms(sfu, 1)).rejects.toBeInstanceOf(SfuError);
});

test('ends the publishers of an API node that disconnects', async () => {
  const janus = await startJanusForTest();
  const [firstNode, secondNode] = [createSfuForTest([janus]), createSfuForTest([janus])];
  const roomId = randomUUID();
  await connectPublisher(firstNode, roomId);
  expect(await secondNode.listFeeds(roomId)).toHaveLength(1);

  await firstNode.close();

  await expect.poll(() => secondNode.listFeeds(roomId)).toEqual([]);
});

describe('with two instances', () => {
  test('assigns rooms to both', async () => {
    const instances = [await startJanusForTest(), await startJanusForTest()];

    await createRooms(createSfuForTest(instances), 30);

    for (const janus of instances)
      expect(await createSfuForTest([janus]).listRoomIds()).not.toEqual([]);
  });

  test('assigns rooms to the reachable one', async () => {
    const [stopped, running] = [await startJanusForTest(), await startJanusForTest()];
    await stopped.process.kill();

    await createRooms(createSfuForTest([stopped, running]), 30);

    expect(await createSfuForTest([running]).listRoomIds()).toHaveLength(30);
  });

  test('leaves live rooms where they are when an instance is added', async () => {
    const [original, added] = [await startJanusForTest(), await startJanusForTest()];
    const roomIds = await createRooms(createSfuForTest([original]), 30);
    const sfu = createSfuForTest([original, added]);

    for (const roomId of roomIds) await sfu.createSubscriber(roomId, { onLost: vi.fn() });

    expect(await createSfuForTest([added]).listRoomIds()).toEqual([]);
  });
});
