import { mkdir, readdir } from 'node:fs/promises';
import path from 'node:path';

import sharp from 'sharp';

import { PROJECT_DIRECTORY } from './expoEnvironment';

const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'screenshots-output');
const SHEET_DIRECTORY_NAME = 'sheets';
const COLUMN_COUNT = 5;
const SCREENS_PER_SHEET = 10;

async function buildSheet(filePaths: string[], outputPath: string): Promise<void> {
  const screens = await Promise.all(
    filePaths.map(filePath => sharp(filePath).resize({ width: 390 }).toBuffer()),
  );
  const join = { across: COLUMN_COUNT, shim: 16, background: '#e8e5e0' };
  await (screens.length > 1 ? sharp(screens, { join }) : sharp(screens[0]))
    .png()
    .toFile(outputPath);
}

/** Joins the screenshots of each variant directory into sheets of ten. */
async function buildContactSheets(): Promise<void> {
  const sheetDirectory = path.join(OUTPUT_DIRECTORY, SHEET_DIRECTORY_NAME);
  await mkdir(sheetDirectory, { recursive: true });

  for (const variant of await readdir(OUTPUT_DIRECTORY)) {
    if (variant === SHEET_DIRECTORY_NAME) continue;
    const fileNames = await readdir(path.join(OUTPUT_DIRECTORY, variant));
    const filePaths = fileNames.sort().map(name => path.join(OUTPUT_DIRECTORY, variant, name));
    for (let index = 0; index < filePaths.length; index += SCREENS_PER_SHEET) {
      const outputPath = path.join(
        sheetDirectory,
        `${variant}-${index / SCREENS_PER_SHEET + 1}.png`,
      );
      await buildSheet(filePaths.slice(index, index + SCREENS_PER_SHEET), outputPath);
    }
  }
  console.log(`Contact sheets are in ${sheetDirectory}`);
}

void buildContactSheets();
