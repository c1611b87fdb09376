import type { Files } from '../../../src/platform/files';

export function createFiles(): Files {
  return { readBytes: async uri => new Uint8Array(await (await fetch(uri)).arrayBuffer()) };
}
