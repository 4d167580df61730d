import { chromium } from '@playwright/test';

import { SOUND_FAMILIES } from '@/domain/sound';

import { getChromiumLaunchOptions } from '../chromium';
import { runExpoCommand } from '../expoCommand';

const ENTRY_PATH = 'scripts/thumbnails/page.tsx';
const BUNDLE_PATH = 'dist/thumbnails.js';
const OUTPUT_DIRECTORY = 'assets/thumbnails';
const JPEG_QUALITY = 92;

function bundlePage(): void {
  const options = ['--platform', 'web', '--dev', 'false'];
  const paths = ['--entry-file', ENTRY_PATH, '--bundle-output', BUNDLE_PATH];
  runExpoCommand('cli', ['export:embed', ...options, ...paths]);
}

async function buildThumbnails(): Promise<void> {
  bundlePage();
  const browser = await chromium.launch(getChromiumLaunchOptions());
  try {
    const page = await browser.newPage();
    await page.setContent('<div id="root"></div>');
    await page.addScriptTag({ path: BUNDLE_PATH });
    for (const family of SOUND_FAMILIES) {
      const path = `${OUTPUT_DIRECTORY}/${family}.jpg`;
      await page.locator(`#${family}`).screenshot({ path, quality: JPEG_QUALITY });
      console.log(`Wrote ${path}`);
    }
  } finally {
    await browser.close();
  }
}

void buildThumbnails();
