import type { AppFeature } from '../../navigation/AppFeature';
import { BackupScreen } from './BackupScreen';
import { KeysRuntime } from './KeysRuntime';

export const keysFeature: AppFeature = {
  screens: { Backup: { component: BackupScreen, path: 'settings/backup' } },
  Runtime: KeysRuntime,
};
