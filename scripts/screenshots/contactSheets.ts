import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { chromium, type Page } from '@playwright/test';

import { getChromiumLaunchOptions } from '../chromium';

const SCREENSHOT_DIRECTORY = 'screenshots';
const README_IMAGE_PATH = 'docs/screens.png';
const README_STATES = ['now-playing-mix', 'library-all', 'mixer-layers', 'now-playing-waking'];
const SHEET_WIDTH_PX = 1680;

async function writeSheet(
  page: Page,
  imagePaths: string[],
  columnCount: number,
  outputPath: string,
  hasCaptions = true,
): Promise<void> {
  const figures = imagePaths.map(
    (imagePath) => `
      <div>
        <img src="data:image/png;base64,${readFileSync(imagePath, 'base64')}" style="display: block; width: 100%; border-radius: 28px">
        ${hasCaptions ? path.basename(imagePath, '.png') : ''}
      </div>`,
  );
  await page.setContent(`
    <body style="display: grid; grid-template-columns: repeat(${columnCount}, 1fr); gap: 24px; margin: 24px;
        background: #1c1e26; color: #c8ccda; font: 14px/28px sans-serif; text-align: center">
      ${figures.join('')}
    </body>`);
  await page.screenshot({ path: outputPath, fullPage: true });
  console.log(`Wrote ${outputPath}`);
}

/** Writes numbered sheets of two rows for one viewport size, such as "390x844". */
async function writeSheetsOfSize(page: Page, size: string): Promise<void> {
  const directory = path.join(SCREENSHOT_DIRECTORY, size);
  const imagePaths = readdirSync(directory).map((file) => path.join(directory, file));
  const columnCount = Math.ceil(SHEET_WIDTH_PX / Number.parseInt(size, 10));
  const imagesPerSheet = 2 * columnCount;

  for (let index = 0; index * imagesPerSheet < imagePaths.length; index += 1) {
    const sheetPaths = imagePaths.slice(index * imagesPerSheet, (index + 1) * imagesPerSheet);
    await writeSheet(page, sheetPaths, columnCount, `${directory}-sheet-${index + 1}.png`);
  }
}

async function writeContactSheets(): Promise<void> {
  const browser = await chromium.launch(getChromiumLaunchOptions());
  try {
    const page = await browser.newPage({ viewport: { width: SHEET_WIDTH_PX, height: 100 } });
    for (const entry of readdirSync(SCREENSHOT_DIRECTORY, { withFileTypes: true })) {
      if (entry.isDirectory()) await writeSheetsOfSize(page, entry.name);
    }
    const readmePaths = README_STATES.map((name) => `${SCREENSHOT_DIRECTORY}/390x844/${name}.png`);
    await writeSheet(page, readmePaths, readmePaths.length, README_IMAGE_PATH, false);
  } finally {
    await browser.close();
  }
}

void writeContactSheets();
