import { test as base, expect } from '@playwright/test';

export const isTile = (url) => /^https:\/\/tile\.openstreetmap\.org\/\d+\/\d+\/\d+\.png$/.test(url);
const isOutside = ({ protocol, hostname }) => /^(http|ws)/.test(protocol) && hostname !== '127.0.0.1';

/** Lists all that is asked of the outside world. None of it gets there. */
export async function guard(context, page) {
  const requests = [];
  const errors = [];
  context.on('weberror', (error) => errors.push(error.error().message));
  await context.route(isOutside, async (route) => {
    const url = route.request().url();
    requests.push(url);
    const online = await page.evaluate(() => navigator.onLine).catch(() => false);
    if (online && isTile(url))
      await route.fulfill({ path: 'e2e/support/tile.png', headers: { 'access-control-allow-origin': '*' } });
    else await route.abort();
  });
  return {
    requests,
    verify() {
      expect(requests.filter((url) => !isTile(url))).toEqual([]);
      expect(errors).toEqual([]);
    },
  };
}

export const test = base.extend({
  outsideRequests: [
    async ({ context, page }, provide) => {
      const { requests, verify } = await guard(context, page);
      await provide(requests);
      verify();
    },
    { auto: true },
  ],
});

export { expect };
