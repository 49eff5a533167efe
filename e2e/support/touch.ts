import { setTimeout as waitForDelay } from 'node:timers/promises';

const MOVE_STEP_COUNT = 12;

// Chromium treats a touch that ends within 80 ms of a move as a fling, and then ignores the next tap.
const RELEASE_DELAY_MS = 150;

/** Returns the point at `xRatio` of the locator's width, halfway down its height. */
export async function getPointIn(locator, xRatio = 0.5) {
  await locator.scrollIntoViewIfNeeded();
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width * xRatio, y: y + height / 2 };
}

/** Starts a touch at each of `startPoints`. Playwright's own touchscreen can only tap. */
export async function startTouches(page, startPoints) {
  const session = await page.context().newCDPSession(page);
  const dispatchTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  let currentPoints = startPoints;
  await dispatchTouch('touchStart', startPoints);

  async function moveTouches(endPoints) {
    for (let step = 1; step <= MOVE_STEP_COUNT; step += 1) {
      const progress = step / MOVE_STEP_COUNT;
      const points = currentPoints.map(({ x, y }, index) => ({
        x: x + (endPoints[index].x - x) * progress,
        y: y + (endPoints[index].y - y) * progress,
      }));
      await dispatchTouch('touchMove', points);
    }
    currentPoints = endPoints;
  }

  async function endTouches() {
    await waitForDelay(RELEASE_DELAY_MS);
    await dispatchTouch('touchEnd', []);
  }

  return { moveTouches, endTouches };
}

export async function startTouch(page, startPoint) {
  const { moveTouches, endTouches } = await startTouches(page, [startPoint]);
  return { moveTouch: (endPoint) => moveTouches([endPoint]), endTouch: endTouches };
}
