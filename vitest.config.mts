import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{contract,server,dev/server,dev/scripts,test/server}/**/*.test.ts'],
    globalSetup: 'test/support/setUpTemplateDatabase.ts',
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 10_000, interval: 20 } },
  },
});
