import { LANGUAGES } from '@ponleu/contract';
import { checkScreen } from './support/check-screen';
import { expect, test } from './support/fixtures';
import { getButton } from './support/locators';
import { openApp } from './support/open-app';
import { loadTranslator } from './support/translations';

for (const language of LANGUAGES) {
  test(`an application hides the account of an unclaimed payout (${language})`, async ({
    page,
    server,
  }) => {
    const { loan } = await server.createSignedLoan({ profile: { abaAccountNo: '000777888' } });
    const path = `/staff/applications/${loan.applicationId}`;

    await openApp(page, await server.getOfficer(), { path, language });

    await expect(page.getByText('******888')).toBeVisible();
    await expect(page.getByText(loadTranslator(language)('review.accountHidden'))).toBeVisible();
    await checkScreen(page, `account-hidden-${language}`);
  });
}

test('an officer whose payout was taken over loses its account', async ({ page, server }) => {
  const { loan } = await server.createSignedLoan({ profile: { abaAccountNo: '000777888' } });
  const officer = await server.getOfficer();
  const colleague = await server.createStaff('officer', 'Sample Bopha');
  await openApp(page, officer, { path: '/staff/payouts' });
  await getButton(page, 'Claim to see the account').click();
  await getButton(page, 'Mark as sent').click();
  await page.getByLabel('Bank transaction ID').fill('SENT-1');

  await colleague.callRoute('claimPayout', {
    params: { id: loan.id },
    body: { takeOverFrom: officer.id },
  });
  await getButton(page, 'Confirm $50.00 sent').click();

  await expect(page.getByRole('alert')).toContainText('Sample Bopha');
  await expect(page.getByText('000 777 888')).toHaveCount(0);
});

test('the next application opens after a colleague decided first', async ({ page, server }) => {
  const { application } = await server.createApplication({ profile: { fullName: 'SAMPLE OLDER' } });
  await server.createApplication({ profile: { fullName: 'SAMPLE NEWER' } });
  const colleague = await server.createStaff('officer', 'Sample Bopha');
  await openApp(page, await server.getOfficer(), { path: `/staff/applications/${application.id}` });
  await getButton(page, 'Approve').click();
  await colleague.callRoute('declineApplication', {
    params: { id: application.id },
    body: { reason: 'other' },
  });
  await getButton(page, 'Send the offer').click();
  await expect(page.getByText('Sample Bopha declined it on')).toBeVisible();

  await getButton(page, 'Close').click();

  await expect(page.getByRole('heading', { name: 'SAMPLE NEWER' })).toBeVisible();
  await expect(
    page.getByText('Sample Bopha had already decided the application of SAMPLE OLDER.'),
  ).toBeVisible();
});

test('a decision says so when a colleague has the only other application', async ({
  page,
  server,
}) => {
  const { application } = await server.createApplication();
  const other = await server.createApplication();
  const colleague = await server.createStaff('officer');
  await colleague.callRoute('getApplication', { params: { id: other.application.id } });
  await openApp(page, await server.getOfficer(), { path: `/staff/applications/${application.id}` });

  await getButton(page, 'Approve').click();
  await getButton(page, 'Send the offer').click();

  await expect(page.getByText('No other application is ready for you')).toBeVisible();
  await checkScreen(page, 'queue-exhausted');
});
