/** Makes /markets report a stall of `market`, which the dev server's sample feed never has. */
export function stubStalledFeed(page, market) {
  return page.route('**/markets', async (route) => {
    const response = await route.fetch();
    await route.fulfill({
      response,
      json: { ...(await response.json()), stalled_markets: [market] },
    });
  });
}
