import type { ExpoConfig } from 'expo/config';

const appConfig: ExpoConfig = {
  name: 'Dîwan',
  slug: 'diwan',
  scheme: 'diwan',
  version: '1.0.0',
  userInterfaceStyle: 'automatic',
};

export default appConfig;
