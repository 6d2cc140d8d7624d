import type { Locator, Page } from '@playwright/test';
import { LANGUAGES } from '@ponleu/contract';
import { doubleTextSize } from './support/check-screen';
import { expect, test } from './support/fixtures';
import { openApp } from './support/open-app';

test.use({ viewport: { width: 320, height: 640 } });

async function enlargeText(page: Page) {
  await page.evaluate(async () => void (await document.fonts.ready));
  await doubleTextSize(page);
}

function countLines(text: Locator) {
  return text.evaluate((element) =>
    Math.round(element.clientHeight / parseFloat(getComputedStyle(element).lineHeight)),
  );
}

test('a title breaks only between words', async ({ page }) => {
  await openApp(page, null, { path: '/estimate' });

  await enlargeText(page);

  expect(await countLines(page.getByRole('heading', { name: 'Loan calculator' }))).toBe(2);
});

test('the largest loan stays on one line', async ({ page }) => {
  await openApp(page, null, { path: '/estimate' });
  await page.getByRole('slider').press('End');

  await enlargeText(page);

  expect(await countLines(page.getByText('$150.00', { exact: true }).first())).toBe(1);
});

for (const language of LANGUAGES) {
  test(`five tabs wrap as three and two (${language})`, async ({ page, server }) => {
    await openApp(page, await server.createBorrower(), { language });

    await enlargeText(page);

    const tops = await page
      .getByRole('tab')
      .evaluateAll((tabs) => tabs.map((tab) => tab.getBoundingClientRect().top));
    const rowTops = [...new Set(tops)];
    expect(tops.map((top) => rowTops.indexOf(top))).toEqual([0, 0, 0, 1, 1]);
  });
}
