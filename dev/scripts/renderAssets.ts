import { readdir } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

const ASSET_DIRECTORY = path.join(__dirname, '../../assets');

/** A bitmap draws faster on a cheap phone than an SVG of hundreds of shapes. */
async function renderDirectory(name: string, scale: number): Promise<void> {
  const sourceDirectory = path.join(ASSET_DIRECTORY, 'source', name);
  for (const fileName of await readdir(sourceDirectory)) {
    await sharp(path.join(sourceDirectory, fileName), { density: 72 * scale })
      .webp({ quality: 90, smartSubsample: true })
      .toFile(path.join(ASSET_DIRECTORY, name, fileName.replace('.svg', '.webp')));
  }
}

void Promise.all([renderDirectory('backgrounds', 2.5), renderDirectory('frames', 4)]);
