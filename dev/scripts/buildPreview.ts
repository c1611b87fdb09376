import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { EXPO_CLI_PATH, EXPO_ENVIRONMENT, PROJECT_DIRECTORY } from './expoEnvironment';

execFileSync(process.execPath, [EXPO_CLI_PATH, 'export', '--platform', 'web', '--no-minify'], {
  cwd: path.join(PROJECT_DIRECTORY, 'dev/preview'),
  env: { ...process.env, ...EXPO_ENVIRONMENT },
  stdio: ['ignore', 'ignore', 'inherit'],
});
