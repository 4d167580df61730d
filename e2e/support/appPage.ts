import { test as baseTest, expect, type Page } from '@playwright/test';

import type { DevLaunchOptions } from '@/dev/devControls';

/** Saturday, 11:06 PM, in the time zone that playwright.config.ts sets. */
const DEFAULT_START_TIME = '2027-01-09T23:06:00-05:00';

declare global {
  var audioElements: HTMLAudioElement[];
}

export interface OpenOptions extends Omit<DevLaunchOptions, 'clockOffsetMs'> {
  path?: string;
  startTime?: string;
}

/** The dev entry in a browser page. */
export class AppPage {
  constructor(readonly page: Page) {}

  async open({ path = '/', startTime = DEFAULT_START_TIME, ...modes }: OpenOptions = {}) {
    // Hot reloading must not restart the app during a test.
    await this.page.routeWebSocket(/.*/, () => undefined);
    await this.page.addInitScript(
      (launchOptions) => {
        globalThis.devLaunchOptions = launchOptions;
        // expo-audio keeps its elements outside the document.
        globalThis.audioElements = [];
        globalThis.Audio = new Proxy(Audio, {
          construct(AudioClass, parameters) {
            const element = new AudioClass(...parameters);
            audioElements.push(element);
            return element;
          },
        });
      },
      { ...modes, clockOffsetMs: Date.parse(startTime) - Date.now() },
    );
    await this.page.goto(path);
    await this.waitUntilReady();
  }

  async reload() {
    await this.page.reload();
    await this.waitUntilReady();
  }

  getButton(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true });
  }

  /** Ignores the tabs that are mounted but not shown. */
  getText(text: string | RegExp) {
    return this.page.getByText(text).and(this.page.locator(':visible:not([inert] *)'));
  }

  async selectTab(name: string) {
    await this.page.getByRole('tab', { name }).click();
  }

  async moveClock(minutes: number) {
    await this.page.evaluate((offsetMs) => devControls.clock.move(offsetMs), minutes * 60_000);
  }

  async addSampleData() {
    await this.page.evaluate(() => devControls.addSampleData());
  }

  /** The audio elements that are playing, by file name without its extension. */
  getPlayers() {
    return this.page.evaluate(() =>
      Object.fromEntries(
        audioElements
          .filter((element) => !element.paused && element.currentTime > 0)
          .map(({ src, volume, loop }) => [
            /([\w-]+)(\.[0-9a-f]+)?\.m4a/.exec(decodeURIComponent(src))?.[1],
            { volume, loop },
          ]),
      ),
    );
  }

  private async waitUntilReady() {
    await this.page.waitForFunction(() => globalThis.devControls, null, { timeout: 200_000 });
    await this.page.addStyleTag({ content: '[data-testid="dev-panel-button"] { display: none }' });
    // Prefetching tabs stalls animations, so a moving sheet would look stable enough to click.
    if (await this.page.getByRole('tablist').isVisible()) {
      await this.page.getByLabel(/^Default timer, /).waitFor({ state: 'attached' });
    }
  }
}

/** Every test fails on a console error or warning, or a request to another host. */
export const test = baseTest.extend<{ app: AppPage; expectedProblem: RegExp | undefined }>({
  expectedProblem: [undefined, { option: true }],

  async app({ page, baseURL, expectedProblem }, runTest) {
    const problems: string[] = [];
    page.on('pageerror', (error) => problems.push(String(error)));
    page.on('console', (message) => {
      if (['error', 'warning'].includes(message.type())) problems.push(message.text());
    });
    page.on('request', (request) => {
      const { origin, protocol } = new URL(request.url());
      if (protocol !== 'data:' && origin !== baseURL) problems.push(`Request to ${origin}`);
    });

    await runTest(new AppPage(page));

    expect(problems.filter((problem) => !expectedProblem?.test(problem))).toEqual([]);
  },
});
