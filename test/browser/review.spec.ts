import { checkScreen } from './support/check-screen';
import { expect, test } from './support/fixtures';
import { getButton } from './support/locators';
import { openApp } from './support/open-app';

test('acceptance 11: an offer can only be at or below the request', async ({ page, server }) => {
  const { application } = await server.createApplication({ amountUsd: 40 });
  await openApp(page, await server.getOfficer(), { path: `/staff/applications/${application.id}` });
  await getButton(page, 'Approve').click();

  await page.getByLabel('Amount to offer').fill('41');
  await expect(page.getByRole('alert')).toHaveText('You cannot offer this amount.');
  await expect(getButton(page, 'Send the offer')).toBeDisabled();

  await page.getByLabel('Amount to offer').fill('៣០');
  await expect(page.getByLabel('Total repayable: $31.95')).toBeVisible();
  await getButton(page, 'Send the offer').click();
  await expect(page.getByText('approved $30.00 on 11 January 2027')).toBeVisible();
});

test('acceptance 12: the queue flags an application after one business day', async ({
  page,
  server,
}) => {
  await server.createApplication({ profile: { fullName: 'SAMPLE OLDER' } });
  server.setTime('2027-01-12T13:30:00');
  await server.createApplication({ profile: { fullName: 'SAMPLE NEWER' } });
  server.setTime('2027-01-12T14:00:00');

  await openApp(page, await server.getOfficer(), { path: '/staff/queue' });

  await expect(page.getByRole('button', { name: 'SAMPLE OLDER' })).toContainText(
    /Flagged: \d hours over/,
  );
  await expect(page.getByRole('button', { name: 'SAMPLE NEWER' })).toContainText('23 hours left');
});

test('the second officer to decide is told who was first', async ({ page, server }) => {
  const { application } = await server.createApplication();
  const params = { id: application.id };
  const colleague = await server.createStaff('officer', 'Sample Bopha');
  await colleague.callRoute('getApplication', { params });
  await openApp(page, await server.getOfficer(), { path: `/staff/applications/${params.id}` });
  await expect(page.getByText('Sample Bopha has it open')).toBeVisible();
  await getButton(page, 'Approve').click();

  await colleague.callRoute('declineApplication', { params, body: { reason: 'other' } });
  await getButton(page, 'Send the offer').click();

  await expect(page.getByRole('alert')).toContainText('Sample Bopha');
});

test('Back leads to the queue after the next application has opened', async ({ page, server }) => {
  await server.createApplication({ profile: { fullName: 'SAMPLE OLDER' } });
  await server.createApplication({ profile: { fullName: 'SAMPLE NEWER' } });
  await openApp(page, await server.getOfficer(), { path: '/staff/queue' });
  await page.getByRole('button', { name: 'SAMPLE OLDER' }).click();
  await getButton(page, 'Approve').click();
  await getButton(page, 'Send the offer').click();
  await expect(page.getByRole('heading', { name: 'SAMPLE NEWER' })).toBeVisible();

  await getButton(page, 'Go back').click();

  await expect(page.getByRole('button', { name: 'SAMPLE' })).toHaveText([
    /SAMPLE NEWER.*You have it open/,
  ]);
});

test('each photo is fetched once while an application is open', async ({ page, server }) => {
  const { application } = await server.createApplication();
  await openApp(page, await server.getOfficer(), { path: `/staff/applications/${application.id}` });

  await getButton(page, 'Selfie').click();
  await expect(page.getByRole('img', { name: 'Selfie' })).toBeVisible();
  await getButton(page, 'Close').click();
  await getButton(page, 'Approve').click();
  await getButton(page, 'Send the offer').click();
  await expect(page.getByText('Application approved')).toBeVisible();
  await getButton(page, 'List each photo viewed').click();

  await expect(page.getByText('Photo viewed', { exact: true })).toHaveCount(10);
  const requests = await page.requests();
  expect(requests.filter((request) => request.url().endsWith('/file'))).toHaveLength(10);
});

test('the viewer zooms, pans, rotates and steps through the photos', async ({ page, server }) => {
  const { application } = await server.createApplication();
  await openApp(page, await server.getOfficer(), { path: `/staff/applications/${application.id}` });
  const photo = page.getByRole('dialog').getByRole('img');
  async function dragLeft() {
    await page.mouse.move(300, 400);
    await page.mouse.down();
    await page.mouse.move(100, 400, { steps: 10 });
    await page.mouse.up();
  }
  await getButton(page, 'Selfie').click();
  await expect(photo).toBeVisible();

  await page.keyboard.press('ArrowRight');
  await expect(photo).toHaveAccessibleName('National ID, front');
  await dragLeft();
  await expect(photo).toHaveAccessibleName('National ID, back');

  const { width } = page.viewportSize();
  await getButton(page, 'Zoom in').click();
  await dragLeft();
  await expect.poll(() => photo.boundingBox()).toMatchObject({ x: -width / 2, width: width * 1.5 });

  await getButton(page, 'Rotate').click();
  await expect(page.locator('[style*="rotate(90deg)"]').getByRole('img')).toBeVisible();
});

test('Holidays warns when it holds no future date', async ({ page, server }) => {
  server.setTime('2027-12-29T10:00:00');

  await openApp(page, await server.getOfficer(), { path: '/staff/holidays' });

  await expect(page.getByText('No future holiday is listed')).toBeVisible();
  await checkScreen(page, 'holidays-warning');
});
