export function createPermissions() {
  return { request: jest.fn(async () => 'granted'), openSettings: jest.fn(async () => {}) };
}
