import type { WebRtc } from '../webrtc';

export function createWebRtc(): WebRtc {
  return {};
}
