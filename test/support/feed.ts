import type { Page } from '@playwright/test';

import { getButton, openTab, type OpenAppOptions } from './browser';
import type { TestMember } from './TestMember';

export async function openFeed(
  openApp: (options: OpenAppOptions) => Promise<Page>,
  member: TestMember,
  tabName = 'Feed',
) {
  const page = await openApp({ member });
  await openTab(page, tabName);
  return page;
}

/** Presses the button that opens the photo picker, and picks `photos`. */
export async function choosePhotos(
  page: Page,
  buttonName: string,
  photos: Buffer[],
  format = 'jpeg',
) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, buttonName).click();
  await (
    await fileChooser
  ).setFiles(
    photos.map((buffer, index) => ({
      name: `${index}.${format}`,
      mimeType: `image/${format}`,
      buffer,
    })),
  );
}

/** The text where it is on screen. Screens lower in the stack stay in the document. */
export function getVisibleText(page: Page, text: string) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}
