import { mkdir, readFile } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

const PROJECT_DIRECTORY = path.join(__dirname, '../..');
const NOTIFICATION_ICON_PATH =
  'modules/room-audio/android/src/main/res/drawable-xxxhdpi/room_audio_notification.png';

const BACKGROUND = `<radialGradient id="dusk" cy="1.1" r="1.15">
  <stop offset="0" stop-color="#7a2c1c"/><stop offset="0.55" stop-color="#3d1a2b"/><stop offset="1" stop-color="#1d1020"/>
</radialGradient><rect width="100" height="100" fill="url(#dusk)"/>`;

/** Centres `logo` at `percent` of the icon's width. */
function scaleLogo(logo: string, percent: number): string {
  const offset = (100 - percent) / 2;
  return logo.replace(
    '<svg',
    `<svg x="${offset}" y="${offset}" width="${percent}" height="${percent}"`,
  );
}

async function renderIcon(outputPath: string, size: number, content: string): Promise<void> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 100 100">${content}</svg>`;
  const absolutePath = path.join(PROJECT_DIRECTORY, outputPath);
  await mkdir(path.dirname(absolutePath), { recursive: true });
  await sharp(Buffer.from(svg)).png({ compressionLevel: 9 }).toFile(absolutePath);
}

async function renderIcons(): Promise<void> {
  const logo = await readFile(path.join(PROJECT_DIRECTORY, 'assets/logo.svg'), 'utf8');
  const whiteLogo = logo.replace(/fill="[^"]+"/g, 'fill="#ffffff"');

  await renderIcon('assets/icons/icon.png', 1024, BACKGROUND + scaleLogo(logo, 74));
  await renderIcon('assets/icons/splash.png', 640, scaleLogo(logo, 100));
  // A launcher's mask keeps the inner 61% of an adaptive icon.
  await renderIcon('assets/icons/adaptive-background.png', 432, BACKGROUND);
  await renderIcon('assets/icons/adaptive-foreground.png', 432, scaleLogo(logo, 52));
  await renderIcon('assets/icons/adaptive-monochrome.png', 432, scaleLogo(whiteLogo, 52));
  await renderIcon(NOTIFICATION_ICON_PATH, 96, scaleLogo(whiteLogo, 96));
}

void renderIcons();
