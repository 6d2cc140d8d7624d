import type { Page } from '@playwright/test';
import { renderSamplePhoto } from '../../dev/seed/sample-photos';
import { expect, test } from '../browser/support/fixtures';
import { openApp } from '../browser/support/open-app';

test.use({ serverOptions: { renderPhoto: renderSamplePhoto } });

async function saveScreenshot(page: Page, name: string, expectedText: string) {
  await expect(page.getByText(expectedText).first()).toBeVisible();
  await page.waitForLoadState('networkidle');
  await page.screenshot({ path: `docs/screenshots/${name}.png` });
}

test('Home in Khmer', async ({ page, server }) => {
  const { borrower } = await server.createActiveLoan({ profile: { fullName: 'SAMPLE BOPHA' } });
  await openApp(page, borrower, { language: 'km' });
  await saveScreenshot(page, 'home', '$53.25');
});

test('the calculator in English', async ({ page, server }) => {
  await openApp(page, await server.createApplicant(), { path: '/apply' });
  await saveScreenshot(page, 'calculator', '$21.00');
});

test("an officer's review", async ({ page, server }) => {
  const { application } = await server.createApplication({ profile: { fullName: 'SAMPLE BOPHA' } });
  for (const fullName of ['SAMPLE DARA', 'SAMPLE MALIS', 'SAMPLE RITHY'])
    await server.createApplication({ profile: { fullName } });
  await page.setViewportSize({ width: 1280, height: 844 });
  await openApp(page, await server.getOfficer(), { path: `/staff/applications/${application.id}` });
  await saveScreenshot(page, 'review', 'SAMPLE BOPHA');
});
