import type { Page } from '@playwright/test';

import { getButton, getSheetButton } from '../browser';

export function waitForRoom(page: Page) {
  return getButton(page, 'Mute all').waitFor();
}

export function openMicrophone(page: Page) {
  return getButton(page, 'Unmute').click();
}

export function muteAll(page: Page) {
  return getButton(page, 'Mute all').click();
}

export function unmuteAll(page: Page) {
  return getButton(page, 'Hear everyone again').click();
}

export async function publishCamera(page: Page) {
  await getButton(page, 'Turn camera on').click();
  await page.waitForFunction(() => document.querySelector('video')?.currentTime);
  await getSheetButton(page, 'Show my video').click();
}
