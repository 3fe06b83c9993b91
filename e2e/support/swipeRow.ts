import type { Locator } from '@playwright/test';

const SWIPE_DISTANCE = 140;

/** Drags `row` towards the start of a left-to-right layout, which reveals its actions. */
export async function swipeRow(row: Locator) {
  const { mouse } = row.page();
  await row.hover();
  const { x, y, width, height } = await row.boundingBox();
  await mouse.down();
  await mouse.move(x + width / 2 - SWIPE_DISTANCE, y + height / 2, {
    steps: 10,
  });
  await mouse.up();
}
