import { defineConfig } from '@playwright/test';
import which from 'which';

function findChromium(): string {
  const candidates = [process.env.CHROMIUM_PATH, 'chromium', 'chromium-browser', 'google-chrome'];
  const executablePath = candidates
    .map(name => name && which.sync(name, { nothrow: true }))
    .find(Boolean);
  if (!executablePath)
    throw new Error('Chromium is required: put it on PATH, or set CHROMIUM_PATH.');
  return executablePath;
}

export default defineConfig<{ isJanusUsed: boolean }>({
  globalSetup: './test/support/setUpTemplateDatabase.ts',
  timeout: 150_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  use: {
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-quic',
        '--use-fake-device-for-media-stream',
        '--use-fake-ui-for-media-stream',
        '--autoplay-policy=no-user-gesture-required',
        '--allow-loopback-in-peer-connection',
      ],
    },
  },
  projects: [
    { name: 'acceptance', testDir: 'test/acceptance' },
    {
      // `npm run test:janus` runs this project in a network namespace.
      name: 'janus',
      testDir: 'test',
      testMatch: ['acceptance/voice*.spec.ts', 'janus/*.spec.ts'],
      use: { isJanusUsed: true },
    },
    { name: 'screenshots', testDir: 'test/screenshots' },
  ],
});
