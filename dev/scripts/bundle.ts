import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { EXPO_CLI_PATH, EXPO_ENVIRONMENT, PROJECT_DIRECTORY } from './expoEnvironment';

const PLATFORMS = ['ios', 'android'];
const DEV_SOURCE_PATTERN = /^\/?(dev|test)\//;

const platformArguments = PLATFORMS.flatMap(platform => ['--platform', platform]);
execFileSync(process.execPath, [EXPO_CLI_PATH, 'export', ...platformArguments, '--source-maps'], {
  cwd: PROJECT_DIRECTORY,
  env: { EXPO_PUBLIC_API_URL: 'https://diwan.example', ...process.env, ...EXPO_ENVIRONMENT },
  stdio: ['ignore', 'ignore', 'inherit'],
});

for (const platform of PLATFORMS) {
  const bundleDirectory = path.join(PROJECT_DIRECTORY, 'dist/_expo/static/js', platform);
  const bundleName = readdirSync(bundleDirectory).find(name => name.endsWith('.hbc'));
  if (!bundleName) throw new Error(`The ${platform} export holds no Hermes bundle`);

  const bundlePath = path.join(bundleDirectory, bundleName);
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as {
    sources: string[];
  };
  const devSources = sources.filter(source => DEV_SOURCE_PATTERN.test(source));
  if (devSources.length > 0)
    throw new Error(`The ${platform} bundle includes ${devSources.join(', ')}`);

  console.log(
    `${platform}: ${(statSync(bundlePath).size / 1e6).toFixed(2)} MB of Hermes bytecode from ${sources.length} modules`,
  );
}
