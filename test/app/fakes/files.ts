export function createFiles() {
  return { readBytes: jest.fn(async () => new Uint8Array([1])) };
}
