import type { WebRtc } from '../../../src/platform/webrtc';

export function createWebRtc(): WebRtc {
  return {};
}
