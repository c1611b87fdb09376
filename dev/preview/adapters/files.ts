import type { Files } from '../../../src/platform/files';

const CACHE_NAME = 'documents';

/** The browser's Cache Storage stands in for the document directory. */
export function createFiles(): Files {
  return {
    readBytes: async uri => new Uint8Array(await (await fetch(uri)).arrayBuffer()),
    async saveFile(path, source) {
      const body =
        typeof source === 'string' ? await (await fetch(source)).blob() : new Uint8Array(source);
      const cache = await caches.open(CACHE_NAME);
      await cache.put(`/${path}`, new Response(body));
    },
    async getFileUri(path) {
      const response = await caches.match(`/${path}`, { cacheName: CACHE_NAME });
      return response ? URL.createObjectURL(await response.blob()) : `blob:missing/${path}`;
    },
    deleteFile: async uri => URL.revokeObjectURL(uri),
    async deleteDirectory(path) {
      const cache = await caches.open(CACHE_NAME);
      for (const request of await cache.keys()) {
        if (new URL(request.url).pathname.startsWith(`/${path}/`)) await cache.delete(request);
      }
    },
  };
}
