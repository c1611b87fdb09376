import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { Page } from '@playwright/test';

import { JANUS_API_SECRET, startJanus, type Janus } from '../../janus/services';
import { test as base } from '../browser';
import type { RoomClient } from '../rooms';
import { createVoiceWav } from './createVoiceWav';
import { installMediaProbe } from './mediaProbe';
import { waitForRoom } from './roomControls';

interface VoiceFixtures {
  /** Set by the `janus` project. Otherwise the server uses `InProcessSfu`. */
  isJanusUsed: boolean;
  janus: Janus | undefined;
  /** Drops every peer connection on the SFU, and leaves the API running. */
  restartSfu: () => Promise<void>;
  /** Moves `client` to a device that shows the room. A speaker keeps the seat. */
  openRoom: (client: RoomClient, rtcOverrides?: RTCConfiguration) => Promise<Page>;
}

export const test = base.extend<VoiceFixtures>({
  isJanusUsed: [false, { option: true }],

  launchOptions: [
    async ({ launchOptions }, use) => {
      const directory = await mkdtemp(path.join(tmpdir(), 'diwan-voice-'));
      const wavPath = path.join(directory, 'voice.wav');
      await writeFile(wavPath, createVoiceWav());
      const args = [...(launchOptions.args ?? []), `--use-file-for-fake-audio-capture=${wavPath}`];
      await use({ ...launchOptions, args });
      await rm(directory, { recursive: true });
    },
    { scope: 'worker' },
  ],

  // Automatic, so that it runs before the server reads the environment.
  janus: [
    async ({ isJanusUsed }, use) => {
      const janus = isJanusUsed ? await startJanus() : undefined;
      Object.assign(process.env, { JANUS_URL: janus?.url ?? '', JANUS_API_SECRET });
      await use(janus);
      await janus?.stop();
    },
    { auto: true },
  ],

  async restartSfu({ janus, server }, use) {
    await use(async () => {
      if (!janus) return server.context.sfu.close();
      await janus.process.kill();
      await janus.process.start();
    });
  },

  async openRoom({ openApp }, use) {
    await use(async ({ member, roomId }, rtcOverrides) => {
      const page = await openApp({
        member,
        path: `room/${roomId}`,
        preparePage: newPage => installMediaProbe(newPage, rtcOverrides),
      });
      await waitForRoom(page);
      return page;
    });
  },
});
