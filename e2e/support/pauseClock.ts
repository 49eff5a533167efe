/** Stops the page's timers without advancing them. Call `page.clock.install()` before it loads. */
export async function pauseClock(page) {
  const time = await page.evaluate(() => Date.now());
  // `pauseAt` rejects a time that has passed, so the clock is fixed at `time` for that call.
  await page.clock.setFixedTime(time);
  await page.clock.pauseAt(time);
  await page.clock.setSystemTime(time);
}
