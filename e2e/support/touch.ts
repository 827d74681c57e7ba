import type { Locator } from '@playwright/test';

import type { Point } from '@/domain/image/geometry';

const STEP_COUNT = 20;

/** A finger that lifts while moving starts a fling, and Chromium drops the tap that follows one. */
const HOLD_DURATION_MS = 150;

/** Drags one finger between two points that are relative to the element's top left corner. */
export async function dragByTouch(element: Locator, start: Point, end: Point): Promise<void> {
  const page = element.page();
  const session = await page.context().newCDPSession(page);
  const box = await element.boundingBox();
  if (box === null) {
    throw new Error(`element=${element} is not visible`);
  }

  for (let step = 0; step <= STEP_COUNT; step += 1) {
    const x = box.x + start.x + ((end.x - start.x) * step) / STEP_COUNT;
    const y = box.y + start.y + ((end.y - start.y) * step) / STEP_COUNT;
    const type = step === 0 ? 'touchStart' : 'touchMove';
    await session.send('Input.dispatchTouchEvent', { type, touchPoints: [{ x, y }] });
  }
  await page.waitForTimeout(HOLD_DURATION_MS);
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}
