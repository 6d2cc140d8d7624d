import { expect, test } from './support/fixtures';
import { openApp } from './support/open-app';

test('each preloaded font is downloaded once', async ({ page, server }) => {
  const requestedUrls: string[] = [];
  page.on('request', (request) => {
    if (request.resourceType() === 'font') requestedUrls.push(request.url());
  });

  await openApp(page, await server.createBorrower(), { language: 'km' });
  await page.waitForFunction(() => document.fonts.status === 'loaded');

  const preloadedUrls = await page
    .locator('link[rel=preload][as=font]')
    .evaluateAll((links: HTMLLinkElement[]) => links.map(({ href }) => href));
  expect(requestedUrls).toEqual(preloadedUrls);
});
