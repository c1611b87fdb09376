import path from 'node:path';

import fastifyStatic from '@fastify/static';
import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';
import createFastify from 'fastify';

import type { Language } from '@diwan/contract';

import { deriveKeyPair } from '../../dev/server/createMember';
import { getAccount } from '../../server/src/features/users';
import type { TestMember } from './TestMember';
import { TestServer, type TestServerOptions } from './TestServer';

export interface DeviceOptions {
  language?: Language;
  colorScheme?: 'light' | 'dark';
  viewport?: { width: number; height: number };
  deviceScaleFactor?: number;
  reducedMotion?: 'reduce' | 'no-preference';
}

export interface OpenAppOptions extends DeviceOptions {
  /** Signs this member in, with the chat key that `createMember` gave them. */
  member?: TestMember;
  /** A deep link without its scheme, such as `room/<id>`. */
  path?: string;
  /** Runs before the app loads. */
  preparePage?: (page: Page) => Promise<unknown>;
}

interface TestFixtures {
  serverOptions: TestServerOptions;
  deviceOptions: DeviceOptions;
  server: TestServer;
  /** Opens the app on a new device. An uncaught error on any device fails the test. */
  openApp: (options?: OpenAppOptions) => Promise<Page>;
}

async function buildStorage(
  server: TestServer,
  member: TestMember | undefined,
  language: Language,
) {
  const login = member && {
    token: member.token,
    account: await getAccount(server.db, member.id),
    ...(await deriveKeyPair(member.profile.handle)),
  };
  return {
    session: { 'test.apiUrl': server.url, ...(login && { 'test.login': JSON.stringify(login) }) },
    local: {
      direction: ['ckb', 'ar'].includes(language) ? 'rtl' : 'ltr',
      preferences: JSON.stringify({ state: { language }, version: 1 }),
    },
  };
}

export const test = base.extend<TestFixtures, { previewUrl: string }>({
  serverOptions: [{}, { option: true }],
  deviceOptions: [{}, { option: true }],

  previewUrl: [
    async ({}, use) => {
      const staticServer = createFastify({ forceCloseConnections: true });
      await staticServer.register(fastifyStatic, {
        root: path.join(__dirname, '../../dev/preview/dist'),
      });
      staticServer.setNotFoundHandler((_request, reply) => reply.sendFile('index.html'));
      const { port } = new URL(await staticServer.listen({ host: '127.0.0.1', port: 0 }));
      // A passkey needs a host name.
      await use(`http://localhost:${port}`);
      await staticServer.close();
    },
    { scope: 'worker' },
  ],

  async server({ serverOptions, previewUrl }, use) {
    const server = new TestServer({
      ...serverOptions,
      config: { PUBLIC_URL: previewUrl, ...serverOptions.config },
    });
    await server.start();
    await use(server);
    await server.stop();
  },

  async openApp({ browser, server, previewUrl, deviceOptions }, use) {
    const contexts: BrowserContext[] = [];
    const pageErrors: string[] = [];

    await use(async options => {
      const {
        member,
        path: linkPath = '',
        preparePage,
        language = 'en',
        ...contextOptions
      } = { ...deviceOptions, ...options };
      const context = await browser.newContext({
        viewport: { width: 390, height: 844 },
        reducedMotion: 'reduce',
        ...contextOptions,
      });
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', error => pageErrors.push(error.stack ?? error.message));

      await page.addInitScript(
        storage => {
          if (window !== window.top || sessionStorage.getItem('test.apiUrl')) return;
          Object.assign(sessionStorage, storage.session);
          Object.assign(localStorage, storage.local);
        },
        await buildStorage(server, member, language),
      );
      await preparePage?.(page);
      await page.goto(`${previewUrl}/${linkPath}`);
      return page;
    });

    await Promise.all(contexts.map(context => context.close()));
    expect(pageErrors).toEqual([]);
  },
});

export { expect };

export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

/** A button in the topmost sheet. */
export function getSheetButton(page: Page, name: string | RegExp) {
  return page.getByRole('dialog').last().getByRole('button', { name, exact: true });
}

export async function openTab(page: Page, name: string) {
  await page.getByRole('tab', { name, exact: true }).click();
}
