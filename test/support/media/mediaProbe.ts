import { expect, type Page } from '@playwright/test';

/** Longer than a syllable of the fake microphone, and than a DTX interval. */
const WINDOW_MS = 1000;
/** In `totalAudioEnergy` per window. Speech gives about 0.05, and comfort noise under 1e-6. */
const AUDIBLE_ENERGY = 1e-3;
const SILENT_ENERGY = 1e-5;
/** Per window. Speech takes about 2,000 bytes, and silence under 100. */
const SPEECH_BYTE_COUNT = 1000;
const POLL_OPTIONS = { timeout: 60_000, intervals: [0] };

declare global {
  interface Window {
    peerConnections: RTCPeerConnection[];
    capturedTracks: MediaStreamTrack[];
  }
}

/** Records the page's peer connections and captures. Run it before the app loads. */
export function installMediaProbe(page: Page, overrides: RTCConfiguration = {}) {
  return page.addInitScript(configurationOverrides => {
    window.peerConnections = [];
    window.capturedTracks = [];
    window.RTCPeerConnection = class extends RTCPeerConnection {
      constructor(configuration?: RTCConfiguration) {
        super({ ...configuration, ...configurationOverrides });
        window.peerConnections.push(this);
      }
    };
    const getUserMedia = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
    navigator.mediaDevices.getUserMedia = async constraints => {
      const stream = await getUserMedia(constraints);
      window.capturedTracks.push(...stream.getTracks());
      return stream;
    };
  }, overrides);
}

/** The statistics of every open connection. Ids are unique across connections. */
export function readReports(page: Page) {
  return page.evaluate(async () => {
    const reports = window.peerConnections.map(async (connection, index) => {
      if (connection.connectionState === 'closed') return [];
      const statistics = await connection.getStats();
      return [...statistics.values()].map(report => ({ ...report, id: `${index}/${report.id}` }));
    });
    return (await Promise.all(reports)).flat();
  });
}

/** How much `field` of the received `kind` streams grows during one window. */
async function measureGrowth(page: Page, kind: 'audio' | 'video', field: string) {
  const before = await readReports(page);
  await page.waitForTimeout(WINDOW_MS);
  return (await readReports(page))
    .filter(report => report.type === 'inbound-rtp' && report.kind === kind)
    .map(report => (report[field] ?? 0) - (before.find(({ id }) => id === report.id)?.[field] ?? 0))
    .reduce((sum, growth) => sum + growth, 0);
}

/** Chromium takes this energy after decoding and after the track's volume. */
function measureAudioEnergy(page: Page) {
  return measureGrowth(page, 'audio', 'totalAudioEnergy');
}

export function expectAudible(page: Page) {
  return expect.poll(() => measureAudioEnergy(page), POLL_OPTIONS).toBeGreaterThan(AUDIBLE_ENERGY);
}

export function expectSilent(page: Page) {
  return expect.poll(() => measureAudioEnergy(page), POLL_OPTIONS).toBeLessThan(SILENT_ENERGY);
}

/** Speech arrives on the open connection, and none of it has been played. */
export async function expectNeverPlayed(page: Page) {
  await expect
    .poll(() => measureGrowth(page, 'audio', 'bytesReceived'), POLL_OPTIONS)
    .toBeGreaterThan(SPEECH_BYTE_COUNT);
  const reports = (await readReports(page)).filter(({ type }) => type === 'inbound-rtp');
  for (const { totalAudioEnergy } of reports) expect(totalAudioEnergy).toBeLessThan(SILENT_ENERGY);
}

export function expectVideoFlowing(page: Page) {
  return expect
    .poll(() => measureGrowth(page, 'video', 'framesDecoded'), POLL_OPTIONS)
    .toBeGreaterThan(0);
}

export function expectVideoStopped(page: Page) {
  return expect.poll(() => measureGrowth(page, 'video', 'packetsReceived'), POLL_OPTIONS).toBe(0);
}

/** The kinds of the captures that are still open. */
export function listOpenCaptures(page: Page) {
  return page.evaluate(() =>
    window.capturedTracks.filter(track => track.readyState === 'live').map(track => track.kind),
  );
}

/** Includes the closed ones. */
export function countConnections(page: Page) {
  return page.evaluate(() => window.peerConnections.length);
}
