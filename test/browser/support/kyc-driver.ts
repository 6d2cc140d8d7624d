import { expect, type Page } from '@playwright/test';
import type { Language } from '@ponleu/contract';
import { ELIGIBILITY_QUESTIONS, type EligibilityQuestion } from '@ponleu/rules';
import { loadTranslator } from './translations';

/** Drives the eligibility questions, the KYC wizard and the camera as a borrower would. */
export function createKycDriver(page: Page, language: Language = 'en') {
  const t = loadTranslator(language);
  const getButton = (key: string) => page.getByRole('button', { name: t(key), exact: true });
  const getField = (name: string) =>
    page.getByRole('textbox', { name: t(`common.profile.${name}`), exact: true });
  const getText = (key: string, values = {}) =>
    page.getByText(t(key, values), { exact: true }).filter({ visible: true });
  const pressContinue = () => getButton('common.continue').click();

  async function selectDate(name: string, date: string) {
    const [year, month, day] = date.split('-') as [string, string, string];
    for (const [part, value] of Object.entries({ day, month, year })) {
      const label = `${t(`common.profile.${name}`)}: ${t(`common.dateParts.${part}`)}`;
      await page.getByRole('combobox', { name: label, exact: true }).selectOption(value);
    }
  }

  async function takePhoto() {
    await getButton('kyc.camera.shutter').click();
    await getButton('kyc.camera.accept').click();
  }

  return {
    t,
    getButton,
    getField,
    getText,
    pressContinue,
    selectDate,
    takePhoto,
    async answerEligibility(dob = '1996-08-23', failedQuestions: EligibilityQuestion[] = []) {
      await selectDate('dob', dob);
      for (const question of ELIGIBILITY_QUESTIONS) {
        await page
          .getByRole('radiogroup', { name: t(`kyc.eligibility.questions.${question}`) })
          .getByRole('radio', {
            name: t(failedQuestions.includes(question) ? 'common.no' : 'common.yes'),
            exact: true,
          })
          .click();
      }
      await pressContinue();
    },
    async fillIdentity(fullName: string) {
      await getField('fullName').fill(fullName);
      await getField('idNumber').fill('០៧០ ៨០៩ ១០១');
      await selectDate('idExpiry', '2034-03-09');
    },
    async fillIncome() {
      await getField('employer').fill('Sample Shoe Factory');
      await getField('monthlyIncomeUsd').fill('265');
    },
    async fillBank(holderName: string) {
      await getField('abaAccountNo').fill('000 246 810');
      await getField('abaHolderName').fill(holderName);
    },
    /** Takes the photos from `firstNumber` to the tenth, with the camera already open. */
    async takeRemainingPhotos(firstNumber = 1) {
      for (let number = firstNumber; number <= 10; number += 1) {
        await expect(getText('kyc.camera.position', { number, total: 10 })).toBeVisible();
        await takePhoto();
      }
      await expect(getText('kyc.photos.complete')).toBeVisible();
    },
  };
}
