import { test as baseTest, expect } from '@playwright/test';

/** Playwright's `test`, which also fails on an uncaught page error or a request to another host. */
export const test = baseTest.extend<{ pageErrors: string[]; externalUrls: string[] }>({
  pageErrors: [
    async ({ context }, runTest) => {
      const pageErrors: string[] = [];
      context.on('weberror', (webError) =>
        pageErrors.push(webError.error().stack || webError.error().message),
      );

      await runTest(pageErrors);

      expect(pageErrors, 'uncaught page errors').toEqual([]);
    },
    { auto: true },
  ],

  externalUrls: [
    async ({ context }, runTest) => {
      const externalUrls: string[] = [];
      const isExternal = (url: URL) => url.hostname !== 'localhost';
      await context.route(isExternal, (route) => {
        externalUrls.push(route.request().url());
        return route.abort();
      });
      // A routed WebSocket never reaches its server, so Metro cannot reload the page during a test.
      await context.routeWebSocket(/.*/, (socket) => {
        if (isExternal(new URL(socket.url()))) externalUrls.push(socket.url());
      });

      await runTest(externalUrls);

      expect(externalUrls, 'requests to a host other than localhost').toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
