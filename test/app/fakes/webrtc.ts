export function createWebRtc() {
  return {};
}
