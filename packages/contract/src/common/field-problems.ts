import type { Language, LocalizedText } from './language';

/** A field schema reports one of these keys as its issue message. Forms and the server share them. */
export const FIELD_PROBLEMS = {
  required: { en: 'Fill this in.', km: 'សូមបំពេញប្រអប់នេះ។' },
  invalid: { en: 'Check this and try again.', km: 'សូមពិនិត្យ ហើយព្យាយាមម្ដងទៀត។' },
  too_long: { en: 'This is too long. Shorten it.', km: 'អត្ថបទនេះវែងពេក។ សូមសរសេរឱ្យខ្លីជាងនេះ។' },
  invalid_phone: {
    en: 'Enter a Cambodian mobile number, such as 012 345 678.',
    km: 'សូមបញ្ចូលលេខទូរសព្ទដៃកម្ពុជា ដូចជា 012 345 678។',
  },
  invalid_code: { en: 'Enter the 6 digits of the code.', km: 'សូមបញ្ចូលលេខកូដ 6 ខ្ទង់។' },
  invalid_nine_digits: { en: 'Enter exactly 9 digits.', km: 'សូមបញ្ចូលលេខឱ្យគ្រប់ 9 ខ្ទង់។' },
  invalid_amount: {
    en: 'Enter dollars and cents, such as 35.50.',
    km: 'សូមបញ្ចូលចំនួនទឹកប្រាក់ជាដុល្លារ ដូចជា 35.50។',
  },
  invalid_whole_dollars: {
    en: 'Enter whole dollars, such as 40.',
    km: 'សូមបញ្ចូលចំនួនគត់ជាដុល្លារ ដូចជា 40។',
  },
  amount_not_positive: { en: 'Enter an amount above $0.00.', km: 'សូមបញ្ចូលចំនួនទឹកប្រាក់ធំជាង $0.00។' },
  amount_too_large: {
    en: 'Enter an amount below $1,000,000.',
    km: 'សូមបញ្ចូលចំនួនទឹកប្រាក់តិចជាង $1,000,000។',
  },
  income_in_riel: {
    en: 'This looks like riel. Enter US dollars, below $20,000. For example, 800,000 riel is about $200.',
    km: 'ចំនួននេះទំនងជាប្រាក់រៀល។ សូមបញ្ចូលជាដុល្លារ តិចជាង $20,000។ ឧទាហរណ៍ 800,000 រៀល ស្មើប្រហែល $200។',
  },
  invalid_date: {
    en: 'Give a real date, with its year, month and day.',
    km: 'សូមផ្ដល់កាលបរិច្ឆេទត្រឹមត្រូវ ដែលមានថ្ងៃ ខែ និងឆ្នាំ។',
  },
  invalid_term: { en: 'Choose 2 or 3 months.', km: 'សូមជ្រើសរើស 2 ឬ 3 ខែ។' },
} satisfies Record<string, LocalizedText>;

export type FieldProblem = keyof typeof FIELD_PROBLEMS;

/** Translates a zod issue message. zod's own messages become the generic 'invalid' text. */
export function describeFieldProblem(message: string, language: Language): string {
  const problem = Object.hasOwn(FIELD_PROBLEMS, message) ? (message as FieldProblem) : 'invalid';
  return FIELD_PROBLEMS[problem][language];
}
