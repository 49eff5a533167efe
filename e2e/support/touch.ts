const MOVE_STEP_COUNT = 12;

/** Returns the point at `xRatio` of the locator's width, halfway down its height. */
export async function getPointIn(locator, xRatio = 0.5) {
  await locator.scrollIntoViewIfNeeded();
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width * xRatio, y: y + height / 2 };
}

/** Starts a touch at `startPoint`. Playwright's own touchscreen can only tap. */
export async function startTouch(page, startPoint) {
  const session = await page.context().newCDPSession(page);
  const dispatchTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  let currentPoint = startPoint;
  await dispatchTouch('touchStart', [startPoint]);

  async function moveTouch(endPoint) {
    for (let step = 1; step <= MOVE_STEP_COUNT; step += 1) {
      const progress = step / MOVE_STEP_COUNT;
      const x = currentPoint.x + (endPoint.x - currentPoint.x) * progress;
      const y = currentPoint.y + (endPoint.y - currentPoint.y) * progress;
      await dispatchTouch('touchMove', [{ x, y }]);
    }
    currentPoint = endPoint;
  }

  return { moveTouch, endTouch: () => dispatchTouch('touchEnd', []) };
}
