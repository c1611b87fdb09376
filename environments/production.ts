import type { Environment } from './Environment';

export function readProductionEnvironment(): Environment {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl?.startsWith('https://'))
    throw new Error('EXPO_PUBLIC_API_URL must be an https:// URL');

  return {
    name: 'Dîwan',
    slug: 'diwan',
    applicationId: process.env.APPLICATION_ID || 'app.diwan',
    passkeyHost: new URL(apiUrl).hostname,
    allowsCleartextTraffic: false,
  };
}
