const DOCUMENT_DIRECTORY = 'file:///documents/';

/** Any URI outside the document directory reads as one byte. */
export function createFiles() {
  const savedFiles = new Map<string, Uint8Array>();
  const readBytes = jest.fn(async (uri: string) => {
    if (!uri.startsWith(DOCUMENT_DIRECTORY)) return new Uint8Array([1]);
    const bytes = savedFiles.get(uri.slice(DOCUMENT_DIRECTORY.length));
    if (!bytes) throw new Error(`No file exists at ${uri}`);
    return bytes;
  });

  return {
    savedFiles,
    readBytes,
    saveFile: jest.fn(async (path: string, source: string | Uint8Array) => {
      savedFiles.set(path, typeof source === 'string' ? await readBytes(source) : source);
    }),
    getFileUri: jest.fn(async (path: string) => DOCUMENT_DIRECTORY + path),
    deleteFile: jest.fn(async (_uri: string) => {}),
    deleteDirectory: jest.fn(async (path: string) => {
      for (const filePath of savedFiles.keys()) {
        if (filePath.startsWith(`${path}/`)) savedFiles.delete(filePath);
      }
    }),
  };
}
