export function createDeviceLocation() {
  return {};
}
