import type { Locator } from '@playwright/test';

const STEP_COUNT = 10;
const STEP_DISTANCE = 14;

/** Swipes `row` to the left by touch, which reveals its actions. Playwright's own API can only tap. */
export async function swipeRow(row: Locator) {
  await row.scrollIntoViewIfNeeded();
  const { x, y, width, height } = await row.boundingBox();
  const session = await row.page().context().newCDPSession(row.page());
  for (let stepIndex = 0; stepIndex <= STEP_COUNT; stepIndex++) {
    await session.send('Input.dispatchTouchEvent', {
      type: stepIndex === 0 ? 'touchStart' : 'touchMove',
      touchPoints: [
        { x: x + width / 2 - stepIndex * STEP_DISTANCE, y: y + height / 2 },
      ],
    });
  }
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
}
