import path from 'node:path';

import { chromium } from '@playwright/test';

import {
  BRAND_MARK_SHAPES,
  BRAND_MARK_VIEW_BOX,
} from '@/components/scenes/geometry/brandMarkShapes';

import { getChromiumLaunchOptions } from '../chromium';

const OUTPUT_DIRECTORY = 'assets/images';
const NIGHT_SKY =
  'radial-gradient(circle at 46% 42%, #ffb59b26, transparent 42%),' +
  'radial-gradient(circle at 50% 112%, #4467e399, transparent 62%),' +
  'linear-gradient(#0a0e1a, #171f4d)';

interface Icon {
  fileName: string;
  sizePx: number;
  /** The width of the mark as a fraction of `sizePx`. */
  markRatio: number;
  /** A CSS background; without it the image is transparent. */
  background?: string;
  cornerRadiusPx?: number;
  isMonochrome?: boolean;
}

// Android masks an adaptive icon to a circle of as little as 61% of its width.
const ADAPTIVE_MARK_RATIO = 0.48;

const ICONS: Icon[] = [
  { fileName: 'icon.png', sizePx: 1024, markRatio: 0.68, background: NIGHT_SKY },
  { fileName: 'adaptive-icon.png', sizePx: 1024, markRatio: ADAPTIVE_MARK_RATIO },
  {
    fileName: 'adaptive-icon-monochrome.png',
    sizePx: 1024,
    markRatio: ADAPTIVE_MARK_RATIO,
    isMonochrome: true,
  },
  { fileName: 'notification-icon.png', sizePx: 96, markRatio: 0.92, isMonochrome: true },
  { fileName: 'splash-icon.png', sizePx: 1024, markRatio: 0.66 },
  {
    fileName: 'favicon.png',
    sizePx: 48,
    markRatio: 0.8,
    background: NIGHT_SKY,
    cornerRadiusPx: 11,
  },
];

function createIconHtml(icon: Icon): string {
  const shapes = BRAND_MARK_SHAPES.map(
    (shape, index) => `
      <linearGradient id="shape${index}" x2="0" y2="1">
        <stop stop-color="${shape.topColor}" />
        <stop offset="1" stop-color="${shape.bottomColor}" />
      </linearGradient>
      <path d="${shape.path}" fill="${icon.isMonochrome ? 'white' : `url(#shape${index})`}" />`,
  );
  return `
    <div style="position: fixed; inset: 0; display: grid; place-items: center;
        background: ${icon.background ?? 'none'}; border-radius: ${icon.cornerRadiusPx ?? 0}px">
      <svg width="${icon.sizePx * icon.markRatio}" viewBox="${BRAND_MARK_VIEW_BOX}">
        ${shapes.join('')}
      </svg>
    </div>`;
}

async function buildIcons(): Promise<void> {
  const browser = await chromium.launch(getChromiumLaunchOptions());
  try {
    const page = await browser.newPage();
    for (const icon of ICONS) {
      const outputPath = path.join(OUTPUT_DIRECTORY, icon.fileName);
      await page.setViewportSize({ width: icon.sizePx, height: icon.sizePx });
      await page.setContent(createIconHtml(icon));
      await page.screenshot({ path: outputPath, omitBackground: true });
      console.log(`Wrote ${outputPath}`);
    }
  } finally {
    await browser.close();
  }
}

buildIcons().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
