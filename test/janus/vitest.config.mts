import { defineConfig } from 'vitest/config';

import baseConfig from '../../vitest.config.mjs';

export default defineConfig({
  test: { ...baseConfig.test, include: ['test/janus/*.test.ts'], fileParallelism: false },
});
