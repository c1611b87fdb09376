import type { Environment } from './Environment';

/** Installs beside the production app, and reaches the developer's computer over HTTP. */
export const DEVELOPMENT_ENVIRONMENT: Environment = {
  name: 'Dîwan Dev',
  slug: 'diwan-dev',
  applicationId: 'app.diwan.dev',
  passkeyHost: null,
  allowsCleartextTraffic: true,
};
