import { Directory, File, Paths } from 'expo-file-system';

import type { Files } from '../files';

export function createFiles(): Files {
  return {
    readBytes: uri => new File(uri).bytes(),
    async saveFile(path, source) {
      const bytes = typeof source === 'string' ? await new File(source).bytes() : source;
      const file = new File(Paths.document, path);
      file.create({ intermediates: true, overwrite: true });
      file.write(bytes);
    },
    getFileUri: async path => new File(Paths.document, path).uri,
    async deleteFile(uri) {
      const file = new File(uri);
      if (file.exists) file.delete();
    },
    async deleteDirectory(path) {
      const directory = new Directory(Paths.document, path);
      if (directory.exists) directory.delete();
    },
  };
}
