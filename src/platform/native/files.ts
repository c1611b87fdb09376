import { File } from 'expo-file-system';

import type { Files } from '../files';

export function createFiles(): Files {
  return { readBytes: uri => new File(uri).bytes() };
}
