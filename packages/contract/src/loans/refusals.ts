import type { RefusalTable } from '../common/refusals';

export const loanRefusals = {
  payment_ref_invalid: {
    status: 422,
    en: 'This reference is mistyped. Check each of its 8 characters.',
    km: 'លេខយោងនេះវាយខុស។ សូមពិនិត្យតួអក្សរទាំង 8 ម្ដងទៀត។',
  },
  payment_ref_unknown: {
    status: 404,
    en: 'No loan has this reference. Check it against the transfer.',
    km: 'គ្មានប្រាក់កម្ចីណាមានលេខយោងនេះទេ។ សូមផ្ទៀងផ្ទាត់ជាមួយការផ្ទេរប្រាក់។',
  },
  bank_txn_used: {
    status: 409,
    en: 'Bank transaction ID {{bankTxnId}} is already recorded, for {{amount}}. Check the ID.',
    km: 'លេខប្រតិបត្តិការធនាគារ {{bankTxnId}} ត្រូវបានកត់ត្រារួចហើយ ចំនួន {{amount}}។ សូមពិនិត្យលេខនេះ។',
  },
  receipt_amount_differs: {
    status: 409,
    en: 'The bank statement shows {{amount}} for this transaction ID. Enter that amount.',
    km: 'របាយការណ៍គណនីធនាគារបង្ហាញ {{amount}} សម្រាប់លេខប្រតិបត្តិការនេះ។ សូមបញ្ចូលចំនួននោះ។',
  },
  receipt_not_usd: {
    status: 422,
    en: 'This transfer was credited in {{currency}}, so it cannot be recorded as dollars.',
    km: 'ការផ្ទេរនេះចូលគណនីជា {{currency}} ដូច្នេះមិនអាចកត់ត្រាជាដុល្លារបានទេ។',
  },
  loan_not_disbursed: {
    status: 409,
    en: 'This loan has not been paid out. Record its disbursement first.',
    km: 'ប្រាក់កម្ចីនេះមិនទាន់បានបើកផ្ដល់ទេ។ សូមកត់ត្រាការបើកប្រាក់ជាមុនសិន។',
  },
  loan_already_disbursed: {
    status: 409,
    en: 'This loan was already paid out. Do not send it again.',
    km: 'ប្រាក់កម្ចីនេះបានបើកផ្ដល់រួចហើយ។ សូមកុំផ្ទេរម្ដងទៀត។',
  },
  loan_cancelled: {
    status: 409,
    en: 'This loan was cancelled, so no money can be recorded on it.',
    km: 'ប្រាក់កម្ចីនេះត្រូវបានលុបចោល ដូច្នេះមិនអាចកត់ត្រាប្រាក់បានទេ។',
  },
  payout_claimed: {
    status: 409,
    en: '{{officer}} has claimed this payout and may have sent it. Ask them before you take it over.',
    km: '{{officer}} បានទទួលបន្ទុកបើកប្រាក់នេះ ហើយប្រហែលជាបានផ្ទេររួច។ សូមសួរគាត់ មុននឹងទទួលបន្ទុកជំនួស។',
  },
  received_at_out_of_range: {
    status: 422,
    en: 'The date received must be between the disbursement on {{date}} and now.',
    km: 'ថ្ងៃទទួលប្រាក់ត្រូវស្ថិតនៅចន្លោះថ្ងៃបើកប្រាក់ {{date}} និងពេលនេះ។',
  },
  sent_at_out_of_range: {
    status: 422,
    en: 'The time sent must be between the signing on {{date}} and now.',
    km: 'ពេលផ្ទេរប្រាក់ត្រូវស្ថិតនៅចន្លោះពេលចុះហត្ថលេខា {{date}} និងពេលនេះ។',
  },
  already_reversed: {
    status: 409,
    en: 'This entry was already reversed. Reload the loan.',
    km: 'កំណត់ត្រានេះត្រូវបានបញ្ច្រាសរួចហើយ។ សូមបើកប្រាក់កម្ចីនេះឡើងវិញ។',
  },
  reversal_exceeds_refunds: {
    status: 422,
    en: 'This would leave more refunded than was overpaid. Reverse the refund first.',
    km: 'ការធ្វើបែបនេះនឹងធ្វើឱ្យប្រាក់បង្វិលសង ច្រើនជាងប្រាក់ដែលបានបង់លើស។ សូមបញ្ច្រាសការបង្វិលសងជាមុនសិន។',
  },
  waiver_too_large: {
    status: 422,
    en: 'At most {{amount}} of late fees can be waived on this loan.',
    km: 'អាចលើកលែងកម្រៃសងយឺតលើប្រាក់កម្ចីនេះបានច្រើនបំផុត {{amount}}។',
  },
  refund_too_large: {
    status: 422,
    en: 'At most {{amount}} is owed back on this loan.',
    km: 'ប្រាក់ត្រូវបង្វិលសងលើប្រាក់កម្ចីនេះ មានច្រើនបំផុត {{amount}}។',
  },
  loan_has_entries: {
    status: 409,
    en: 'Payments or corrections stand on this loan. Reverse them first.',
    km: 'ប្រាក់កម្ចីនេះមានការសងប្រាក់ ឬការកែតម្រូវ។ សូមបញ្ច្រាសកំណត់ត្រាទាំងនោះជាមុនសិន។',
  },
} satisfies RefusalTable;
