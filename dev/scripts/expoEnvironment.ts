import path from 'node:path';

export const PROJECT_DIRECTORY = path.join(__dirname, '../..');

/** Keeps Expo's CLI from contacting its hosted services. */
export const EXPO_ENVIRONMENT = {
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

export const EXPO_CLI_PATH = require.resolve('expo/bin/cli');
