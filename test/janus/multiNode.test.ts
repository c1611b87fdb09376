import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';

import { mediaEvents } from '@diwan/contract';

import { describeMediaEnforcement } from '../support/media/describeMediaEnforcement';
import { startListening, startTalking } from '../support/media/roomClients';
import { Deployment } from './Deployment';

const FIRST_NODE = 0;
const SECOND_NODE = 1;

const deployment = new Deployment();
beforeAll(async () => void (await deployment.start({ nodeCount: 2, janusCount: 2 })), 180_000);
afterAll(() => deployment.stop());

// The owner's commands arrive on the first node.
describeMediaEnforcement('with the speaker and the listener on another node', async () => {
  const room = await deployment.createRoom({ cameraAllowed: true });
  return {
    owner: room.owner,
    speaker: await deployment.addSpeaker(room, SECOND_NODE),
    listener: await deployment.addListener(room, SECOND_NODE),
  };
});

test('a listener receives the audio and the speaking events of a later speaker on another node', async () => {
  const room = await deployment.createRoom();
  const listener = await deployment.addListener(room, SECOND_NODE);
  const { packets } = await startListening(listener);

  const { audio } = await startTalking(room.owner);

  await packets.expectFlowing(audio);
  await expect(listener.socket.waitForEvent(mediaEvents.speaking)).resolves.toMatchObject({
    userId: room.owner.id,
    isSpeaking: true,
  });
});

test("a node's crash ends its speakers and leaves the others audible", async () => {
  const room = await deployment.createRoom();
  const { audio: ownerAudio } = await startTalking(room.owner);
  const { audio } = await startTalking(await deployment.addSpeaker(room, SECOND_NODE));
  const receiver = await startListening(await deployment.addListener(room, FIRST_NODE));
  await receiver.packets.expectFlowing(audio);
  const nodeProcess = deployment.nodes[SECOND_NODE]!.process;
  onTestFinished(async () => void (await nodeProcess.start()));

  await nodeProcess.kill();

  await receiver.packets.expectStopped(audio, ownerAudio);
  await expect.poll(() => receiver.tracks, { timeout: 30_000 }).toMatchObject([ownerAudio]);
});
