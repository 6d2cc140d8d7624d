import type { RefusalTable } from '../common/refusals';

export const collectionRefusals = {
  loan_not_overdue: {
    status: 409,
    en: 'This loan is not overdue, so do not contact the borrower about it.',
    km: 'ប្រាក់កម្ចីនេះមិនហួសកាលកំណត់ទេ ដូច្នេះសូមកុំទាក់ទងអ្នកខ្ចីអំពីវា។',
  },
  outside_contact_hours: {
    status: 422,
    en: 'It is outside contact hours. Contact is next allowed on {{time}}.',
    km: 'ឥឡូវនេះក្រៅម៉ោងទាក់ទង។ អាចទាក់ទងម្ដងទៀតនៅថ្ងៃទី {{time}}។',
  },
  contact_limit: {
    status: 422,
    en: 'This borrower has had all the contacts allowed today. Contact is next allowed on {{time}}.',
    km: 'ថ្ងៃនេះបានទាក់ទងអ្នកខ្ចីនេះគ្រប់ចំនួនហើយ។ អាចទាក់ទងម្ដងទៀតនៅថ្ងៃទី {{time}}។',
  },
  call_outcome_exists: {
    status: 409,
    en: 'The outcome of this call is already saved. You can read it in the contact log.',
    km: 'លទ្ធផលនៃការហៅនេះត្រូវបានរក្សាទុករួចហើយ។ អ្នកអាចអានវាក្នុងកំណត់ត្រាទាក់ទង។',
  },
  borrower_deleted: {
    status: 409,
    en: 'This borrower has deleted their account, and someone else may now have the number. Ask an officer what to do.',
    km: 'អ្នកខ្ចីនេះបានលុបគណនីហើយ ហើយលេខទូរសព្ទនេះអាចជារបស់អ្នកផ្សេង។ សូមសួរមន្ត្រីឥណទាន។',
  },
} satisfies RefusalTable;
