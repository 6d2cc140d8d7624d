import type { Page } from '@playwright/test';
import { DEFAULT_PAGE_SIZE } from '@ponleu/contract';
import type { TestServer } from '../support/test-server';
import { checkScreen } from './support/check-screen';
import { expect, test } from './support/fixtures';
import { getButton } from './support/locators';
import { openApp } from './support/open-app';

async function openQueue(page: Page, server: TestServer, rowCount: number) {
  for (let rowNumber = 1; rowNumber <= rowCount; rowNumber += 1)
    await server.createApplication({ profile: { fullName: `SAMPLE ${rowNumber} APPLICANT` } });
  await openApp(page, await server.getOfficer(), { path: '/staff/queue' });
  await getRow(page, 1).hover();
}

function getRow(page: Page, rowNumber: number) {
  return page.getByRole('button', { name: `SAMPLE ${rowNumber} APPLICANT` });
}

async function scrollToRow(page: Page, rowNumber: number) {
  await expect(async () => {
    await page.mouse.wheel(0, 400);
    await expect(getRow(page, rowNumber)).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [0] });
}

async function expectRowsInDocumentOrder(page: Page) {
  await expect(async () => {
    const names = await page.getByText('APPLICANT').allTextContents();
    const rowNumbers = names.map((name) => Number(name.split(' ')[1]));
    expect(rowNumbers).toEqual(rowNumbers.toSorted((left, right) => left - right));
  }).toPass();
}

test('a row of the second page opens its own application', async ({ page, server }) => {
  const rowCount = DEFAULT_PAGE_SIZE + 1;
  await openQueue(page, server, rowCount);
  await scrollToRow(page, rowCount);

  await getRow(page, rowCount).click();

  await expect(page.getByRole('heading', { name: `SAMPLE ${rowCount} APPLICANT` })).toBeVisible();
});

test('Back returns to the same rows', async ({ page, server }) => {
  await openQueue(page, server, 20);
  await scrollToRow(page, 20);
  await getRow(page, 20).click();

  await getButton(page, 'Go back').click();

  await expect(getRow(page, 20)).toBeInViewport();
  await checkScreen(page, 'queue-scrolled');
});

test('the Tab key visits every row in order while rows are recycled', async ({ page, server }) => {
  await openQueue(page, server, 20);
  await getRow(page, 1).focus();

  for (let rowNumber = 2; rowNumber <= 20; rowNumber += 1) {
    await expect(getRow(page, rowNumber)).toBeAttached();
    await expectRowsInDocumentOrder(page);
    await page.keyboard.press('Tab');
    await expect(getRow(page, rowNumber)).toBeFocused();
  }
});
