import { describeMediaEnforcement } from '../../../../test/support/media/describeMediaEnforcement';
import { createVoiceRoom } from '../../../../test/support/rooms';
import { useTestServer } from '../../../../test/support/useTestServer';

const server = useTestServer();

describeMediaEnforcement('on one API node', async () => {
  const room = await createVoiceRoom(server, { settings: { cameraAllowed: true } });
  return {
    owner: room.owner,
    speaker: await room.addSpeaker(),
    listener: await room.addListener(),
  };
});
