export function createDeviceLocation() {
  return {
    isPermitted: jest.fn(async () => true),
    getPosition: jest.fn(async () => ({ lat: 52.5201, lng: 13.4049 })),
  };
}
