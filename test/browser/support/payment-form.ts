import type { Page } from '@playwright/test';
import { loadTranslator } from './translations';

/** Opens the ledger's form, fills it in, and goes on to the preview. */
export async function fillPaymentForm(
  page: Page,
  { paymentRef, amount, bankTxnId, receivedOn },
  language = 'en',
) {
  const t = loadTranslator(language);
  await page.getByRole('button', { name: t('payments.record'), exact: true }).click();
  await page.getByRole('textbox', { name: t('common.terms.reference') }).fill(paymentRef);
  await page.getByRole('textbox', { name: t('payments.amount') }).fill(amount);
  await page.getByRole('textbox', { name: t('common.terms.bankTxnId') }).fill(bankTxnId);
  await page.getByRole('combobox', { name: t('payments.receivedOn') }).selectOption(receivedOn);
  await page.getByRole('button', { name: t('payments.review') }).click();
}
