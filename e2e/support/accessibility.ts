import type { Page } from '@playwright/test';
import axe from 'axe-core';

/** Returns the page's axe violations, one for each offending element. */
export async function findAxeViolations(page: Page) {
  if (await page.evaluate(() => !('axe' in window))) {
    await page.evaluate(axe.source);
  }
  const { violations } = await page.evaluate(() =>
    window.axe.run({ resultTypes: ['violations'], iframes: false }),
  );
  return violations.flatMap(({ id, impact, nodes }) =>
    nodes.map(({ html, failureSummary }) => ({
      id,
      impact,
      html,
      failureSummary,
    })),
  );
}
