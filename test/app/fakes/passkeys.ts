export function createPasskeys() {
  return {
    isAvailable: jest.fn(async () => false),
    create: jest.fn(async () => null),
    get: jest.fn(async () => null),
  };
}
