import path from 'node:path';

import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { createInstance, type TFunction } from 'i18next';

import type { SeedHandle } from '../../dev/server/seed/members';
import ar from '../../src/locale/ar';
import ckb from '../../src/locale/ckb';
import de from '../../src/locale/de';
import en from '../../src/locale/en';
import ku from '../../src/locale/ku';
import tr from '../../src/locale/tr';
import { expect, test, type DeviceOptions, type OpenAppOptions } from './browser';
import type { TestMember } from './TestMember';
import type { TestServer } from './TestServer';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots-output');
const TRANSLATIONS = { ar, ckb, de, en, ku, tr };
const SMALL_VIEWPORT = { width: 320, height: 568 };

const VARIANTS: Record<string, DeviceOptions> = {
  en: { language: 'en', colorScheme: 'light' },
  ckb: { language: 'ckb', colorScheme: 'dark' },
  de: { language: 'de', colorScheme: 'light', viewport: SMALL_VIEWPORT },
};

interface Scenario {
  server: TestServer;
  openApp: (options?: OpenAppOptions) => Promise<Page>;
  /** Translates into the variant's language, for finding controls by their label. */
  t: TFunction;
  /** Saves `<variant>/<name>.png`, and fails on a serious accessibility violation. */
  capture: (page: Page, name: string) => Promise<void>;
  /** Seeds the sample content on first use, and signs one of its members in. */
  getSeededMember: (handle: SeedHandle) => Promise<TestMember>;
}

async function waitForRendering(page: Page) {
  await page.evaluate(async () => {
    await document.fonts.ready;
    // A lazy image outside the viewport would never finish decoding.
    for (const image of document.images) image.loading = 'eager';
    await Promise.allSettled(
      [...document.images].filter(image => image.checkVisibility()).map(image => image.decode()),
    );
    for (let frame = 0; frame < 12; frame++) await new Promise(requestAnimationFrame);
  });
}

async function listAccessibilityViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    // These concern web documents and hardware keyboards, not a phone's screens.
    .disableRules([
      'html-has-lang',
      'meta-viewport',
      'scrollable-region-focusable',
      'aria-hidden-focus',
    ])
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(node => `${id}: ${node.html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 160)}`),
    );
}

/** Runs `scenario` in English, in Sorani in the dark, and in German on the smallest phone. Select one with `--grep @en`. */
export function defineScreenshots(title: string, scenario: (fixtures: Scenario) => Promise<void>) {
  for (const [variant, deviceOptions] of Object.entries(VARIANTS)) {
    test(`${title} @${variant}`, async ({ server, openApp }) => {
      test.slow();
      const lng = deviceOptions.language!;
      let seed: ReturnType<TestServer['seed']> | undefined;

      await scenario({
        server,
        t: await createInstance().init({
          lng,
          resources: { [lng]: { translation: TRANSLATIONS[lng] } },
          interpolation: { escapeValue: false },
        }),
        openApp: options => openApp({ ...deviceOptions, ...options }),
        getSeededMember: async handle =>
          server.signIn((await (seed ??= server.seed())).members[handle].id),
        async capture(page, name) {
          await waitForRendering(page);
          await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, variant, `${name}.png`) });
          if (variant === 'en')
            expect.soft(await listAccessibilityViolations(page), name).toEqual([]);
        },
      });
    });
  }
}
