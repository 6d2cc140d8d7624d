import { readFile } from 'node:fs/promises';
import type { TestServer } from '../support/test-server';
import { checkScreen } from './support/check-screen';
import { expect, test } from './support/fixtures';
import { openApp } from './support/open-app';
import { STAFF_LAYOUTS } from './support/staff-layouts';
import { loadTranslator } from './support/translations';

/** Ends on 19 February, with one loan 9 days past due and one that was paid that day. */
async function createBook(server: TestServer) {
  await server.createActiveLoan({ amountUsd: 20, profile: { fullName: 'SAMPLE វណ្ណា' } });
  server.advanceDays(9);
  const { loan } = await server.createActiveLoan({ amountUsd: 40, termMonths: 2 });
  server.advanceDays(30);
  await server.recordPayment(loan, '10.50');
  return server.getOfficer();
}

for (const { language, width } of STAFF_LAYOUTS) {
  const t = loadTranslator(language);

  test.describe(`${language}, ${width} wide`, () => {
    test.use({ viewport: { width, height: 900 } });

    test('the portfolio shows risk and weekly cash flow', async ({ page, server }) => {
      await openApp(page, await createBook(server), { path: '/staff/portfolio', language });

      const overSevenDays = t('books.portfolio.overDays', { days: t('common.days', { count: 7 }) });
      await expect(page.getByRole('group', { name: `${overSevenDays}: 40.00%` })).toBeVisible();
      const thisWeek = t('books.portfolio.weekLabel', {
        week: t('books.portfolio.thisWeek'),
        moneyOut: '$0.00',
        moneyIn: '$10.50',
      });
      await expect(page.getByRole('img', { name: thisWeek })).toBeVisible();
      await checkScreen(page, `portfolio-${language}`);
    });

    test('the books follow the chosen date', async ({ page, server }) => {
      const getBankLine = (credit: string) =>
        page.getByRole('group', {
          name: `${t('books.accounts.bank')}: ${credit}`,
        });
      const paymentEntry = page.getByRole('button', { name: '$10.50' });
      await openApp(page, await createBook(server), { path: '/staff/books', language });
      await expect(getBankLine('$49.50')).toBeVisible();
      await expect(paymentEntry).toBeVisible();
      await checkScreen(page, `books-${language}`);

      await page.getByLabel(`${t('books.date')}: ${t('common.dateParts.day')}`).selectOption('18');

      await expect(getBankLine('$60.00')).toBeVisible();
      await expect(paymentEntry).toBeHidden();
    });

    test('an export downloads with its Khmer intact', async ({ page, server }) => {
      await openApp(page, await createBook(server), { path: '/staff/portfolio', language });
      await page.getByRole('button', { name: t('books.export.title') }).click();
      await page.getByRole('radio', { name: t('books.export.periods.lastMonth') }).click();
      await checkScreen(page, `export-${language}`);

      const [download] = await Promise.all([
        page.waitForEvent('download'),
        page.getByRole('button', { name: t('books.export.save') }).click(),
      ]);

      expect(download.suggestedFilename()).toBe('ponleu-loans-2027-01-01-to-2027-01-31.csv');
      expect(await readFile(await download.path(), 'utf8')).toMatch(/^\uFEFF.*SAMPLE វណ្ណា/s);
    });
  });
}
