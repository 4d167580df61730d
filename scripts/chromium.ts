import { execFileSync } from 'node:child_process';

import type { LaunchOptions } from '@playwright/test';

/** Uses the browser at `CHROMIUM_PATH`, or else `chromium` on PATH. */
export function getChromiumLaunchOptions(): LaunchOptions {
  return {
    executablePath:
      process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim(),
    args: ['--disable-quic'],
  };
}
