import {
  renderText,
  type DuplicateReason,
  type Language,
  type LocalizedText,
  type TextValues,
  type UnmatchedReason,
} from '@ponleu/contract';

const EXPLANATIONS: Record<UnmatchedReason | DuplicateReason, LocalizedText> = {
  not_usd: {
    en: 'It was not credited in US dollars, so it cannot be assigned. If it is a repayment, convert it at the bank and record the dollar transfer under Payments.',
    km: 'ប្រាក់នេះមិនបានចូលគណនីជាដុល្លារអាមេរិកទេ ដូច្នេះមិនអាចភ្ជាប់បានទេ។ បើជាការសងប្រាក់ សូមប្ដូរជាដុល្លារនៅធនាគារ រួចកត់ត្រាការផ្ទេរជាដុល្លារនោះក្នុង «ប្រាក់សង»។',
  },
  impossible_date: {
    en: 'Its date does not exist, or was in the future at the import.',
    km: 'កាលបរិច្ឆេទនេះមិនមានពិត ឬមិនទាន់មកដល់នៅពេលនាំចូល។',
  },
  no_bank_id: {
    en: 'It has no bank transaction ID. Check that it is not recorded already.',
    km: 'គ្មានលេខប្រតិបត្តិការធនាគារទេ។ សូមពិនិត្យថាប្រាក់នេះមិនទាន់បានកត់ត្រា។',
  },
  no_reference: {
    en: 'The remark has no valid loan reference.',
    km: 'កំណត់សម្គាល់គ្មានលេខយោងប្រាក់កម្ចីត្រឹមត្រូវទេ។',
  },
  unknown_reference: {
    en: 'No loan has the reference in the remark.',
    km: 'គ្មានប្រាក់កម្ចីណាមានលេខយោងដូចក្នុងកំណត់សម្គាល់ទេ។',
  },
  several_references: {
    en: 'The remark names more than one loan.',
    km: 'កំណត់សម្គាល់មានលេខយោងប្រាក់កម្ចីច្រើនជាងមួយ។',
  },
  amount_too_large: {
    en: 'The amount is too large to be a repayment.',
    km: 'ចំនួនទឹកប្រាក់នេះធំពេក មិនអាចជាការសងប្រាក់បានទេ។',
  },
  loan_not_disbursed: {
    en: 'The loan that it names was not paid out.',
    km: 'ប្រាក់កម្ចីដែលមានលេខយោងនេះ មិនបានបើកផ្ដល់ទេ។',
  },
  before_disbursement: {
    en: 'It is dated before the loan that it names was paid out.',
    km: 'ប្រាក់នេះចូលមុនថ្ងៃបើកផ្ដល់ប្រាក់កម្ចីដែលមានលេខយោងនេះ។',
  },
  possibly_typed: {
    en: 'An officer recorded a payment with this loan, amount and date under another bank ID. If that ID was mistyped, reverse that payment before you assign this one.',
    km: 'មន្ត្រីបានកត់ត្រាការសងប្រាក់ដែលមានប្រាក់កម្ចី ចំនួន និងថ្ងៃដូចគ្នា ក្រោមលេខប្រតិបត្តិការផ្សេង។ បើលេខនោះវាយខុស សូមបញ្ច្រាសការសងនោះជាមុន រួចទើបភ្ជាប់ប្រាក់ចូលនេះ។',
  },
  possibly_truncated: {
    en: 'This loan has a payment with this amount and date, and one bank ID is the start of the other. A statement was probably cut off. If the bank shows only one transfer, mark this as not a repayment.',
    km: 'ប្រាក់កម្ចីនេះមានការសងប្រាក់ដែលមានចំនួន និងថ្ងៃដូចគ្នា ហើយលេខប្រតិបត្តិការមួយជាផ្នែកដើមនៃលេខមួយទៀត។ របាយការណ៍ប្រហែលជាដាច់ចុង។ បើធនាគារបង្ហាញការផ្ទេរតែមួយ សូមសម្គាល់ប្រាក់ចូលនេះថាមិនមែនជាការសងប្រាក់។',
  },
  reversed: {
    en: 'It was posted to a loan, and that payment was reversed.',
    km: 'ប្រាក់នេះធ្លាប់បានកត់ត្រាលើប្រាក់កម្ចី ហើយការសងនោះត្រូវបានបញ្ច្រាស។',
  },
  already_recorded: {
    en: 'It is already recorded as a payment.',
    km: 'បានកត់ត្រាជាការសងប្រាក់រួចហើយ។',
  },
  already_unmatched: {
    en: 'It is already among the unmatched receipts.',
    km: 'មានក្នុងបញ្ជីប្រាក់មិនទាន់ផ្គូផ្គងរួចហើយ។',
  },
  already_dismissed: {
    en: 'It was marked as not a repayment.',
    km: 'បានសម្គាល់ថាមិនមែនជាការសងប្រាក់។',
  },
  repeated_in_file: {
    en: 'It repeats line {{line}} of this statement.',
    km: 'ស្ទួននឹងបន្ទាត់ទី {{line}} នៃរបាយការណ៍នេះ។',
  },
  amount_differs: {
    en: 'This bank ID already has another amount: {{amount}}. Check which is right.',
    km: 'លេខប្រតិបត្តិការនេះមានចំនួនទឹកប្រាក់ផ្សេងរួចហើយ៖ {{amount}}។ សូមពិនិត្យថាមួយណាត្រឹមត្រូវ។',
  },
  loan_differs: {
    en: 'This bank ID was typed in on another loan than the remark names. If that was a mistake, reverse the payment and import again.',
    km: 'លេខប្រតិបត្តិការនេះត្រូវបានវាយបញ្ចូលលើប្រាក់កម្ចីផ្សេងពីក្នុងកំណត់សម្គាល់។ បើជាកំហុស សូមបញ្ច្រាសការសងនោះ រួចនាំចូលម្ដងទៀត។',
  },
  date_differs: {
    en: 'This payment was typed in as received on {{date}}. To use the bank’s date, reverse the payment and import again.',
    km: 'ការសងនេះត្រូវបានវាយបញ្ចូលថាទទួលនៅថ្ងៃ {{date}}។ ដើម្បីប្រើថ្ងៃរបស់ធនាគារ សូមបញ្ច្រាសការសងនោះ រួចនាំចូលម្ដងទៀត។',
  },
  outgoing_id: {
    en: 'This bank ID is recorded for a payout or refund of {{amount}}. Check whether the bank returned that transfer.',
    km: 'លេខប្រតិបត្តិការនេះបានកត់ត្រាសម្រាប់ការបើកប្រាក់ ឬការបង្វិលសង {{amount}}។ សូមពិនិត្យថាតើធនាគារបានបញ្ជូនប្រាក់នោះត្រឡប់មកវិញឬទេ។',
  },
};

export function explainReason(
  reason: UnmatchedReason | DuplicateReason,
  language: Language,
  values?: TextValues,
): string {
  return renderText(EXPLANATIONS[reason], language, values);
}
