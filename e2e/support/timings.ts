import type { Locator, Page } from '@playwright/test';
import { getPercentile } from '../../benchmarks/support/timing';
import { openApp } from './fixtures';

const RUN_COUNT = 5;

/** Defines `waitForText` in the page, so that no measurement includes Playwright's polling. */
export function installTextObserver(page: Page) {
  return page.addInitScript(() => {
    window.waitForText = text =>
      new Promise((resolve, reject) => {
        const timer = setTimeout(
          () => reject(new Error(`"${text}" was not rendered within 30 s`)),
          30_000,
        );
        new MutationObserver((_mutations, observer) => {
          if (document.body?.textContent.includes(text)) {
            observer.disconnect();
            clearTimeout(timer);
            resolve(performance.now());
          }
        }).observe(document, {
          childList: true,
          subtree: true,
          characterData: true,
        });
      });
    window.homeTime = window.waitForText('Chat with Mynah');
  });
}

/** Returns the time from the app's first statement to Home, which excludes loading the bundle. */
export async function measureStartUp(page: Page) {
  await openApp(page);
  return page.evaluate(
    async () =>
      (await window.homeTime) -
      performance.getEntriesByName('appStart')[0].startTime,
  );
}

/** Returns the time from pressing `button` until `expectedText` is rendered. */
export function measurePress(button: Locator, expectedText: string) {
  return button.evaluate(async (element: HTMLElement, text) => {
    const startTime = performance.now();
    const endTime = window.waitForText(text);
    element.click();
    return (await endTime) - startTime;
  }, expectedText);
}

export async function measureMedian(measure: () => Promise<number>) {
  const samples = [];
  for (let runIndex = 0; runIndex < RUN_COUNT; runIndex++) {
    samples.push(await measure());
  }
  return getPercentile(samples, 0.5);
}
