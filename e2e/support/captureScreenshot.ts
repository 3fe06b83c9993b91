import { expect, type Page } from '@playwright/test';
import { findAxeViolations } from './accessibility';

const DEFAULT_VARIANT = {
  colorScheme: 'light',
  width: 390,
  height: 844,
  languageTag: 'en-NG',
};
const VARIANTS = {
  light: DEFAULT_VARIANT,
  dark: { ...DEFAULT_VARIANT, colorScheme: 'dark' },
  narrow: { ...DEFAULT_VARIANT, width: 320, height: 640 },
  tablet: { ...DEFAULT_VARIANT, width: 820, height: 1180 },
  french: { ...DEFAULT_VARIANT, width: 320, height: 640, languageTag: 'fr' },
  arabic: { ...DEFAULT_VARIANT, languageTag: 'ar' },
};
const variantNames = (process.env.SCREENSHOT_VARIANTS ?? 'light,dark').split(
  ',',
);
// A resize reaches a list or sheet through several layout passes.
const LAYOUT_FRAME_COUNT = 10;

/**
 * Writes build/screenshots/<variant>/<name>.png for each of SCREENSHOT_VARIANTS,
 * and reports the screen's serious accessibility violations.
 */
export async function captureScreenshot(page: Page, name: string) {
  for (const variantName of variantNames) {
    await applyVariant(page, VARIANTS[variantName]);
    await page.screenshot({
      path: `build/screenshots/${variantName}/${name}.png`,
    });
  }
  await applyVariant(page, DEFAULT_VARIANT);
  const seriousViolations = (await findAxeViolations(page)).filter(
    ({ impact }) => ['serious', 'critical'].includes(impact),
  );
  expect.soft(seriousViolations, name).toEqual([]);
}

async function applyVariant(
  page: Page,
  { colorScheme, width, height, languageTag },
) {
  await page.emulateMedia({ colorScheme });
  await page.setViewportSize({ width, height });
  await page.evaluate(
    tag => window.previewControls.setLanguage(tag),
    languageTag,
  );
  await page.evaluate(async frameCount => {
    for (let frameIndex = 0; frameIndex < frameCount; frameIndex++) {
      await new Promise(requestAnimationFrame);
    }
  }, LAYOUT_FRAME_COUNT);
}
