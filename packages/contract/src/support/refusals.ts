import type { RefusalTable } from '../common/refusals';

export const supportRefusals = {
  ticket_limit: {
    status: 429,
    en: 'You have sent many messages in one day, and we will answer them. You can send another from {{time}}.',
    km: 'អ្នកបានផ្ញើសារច្រើនក្នុងមួយថ្ងៃ ហើយយើងនឹងឆ្លើយតប។ អ្នកអាចផ្ញើម្ដងទៀតចាប់ពីថ្ងៃទី {{time}}។',
  },
  ticket_closed: {
    status: 409,
    en: 'This ticket is already closed. You can read it under Closed.',
    km: 'សំណើជំនួយនេះត្រូវបានបិទរួចហើយ។ អ្នកអាចអានវានៅក្នុងបញ្ជី «បានបិទ»។',
  },
  ticket_account_deleted: {
    status: 409,
    en: 'This borrower has deleted their account and cannot read a reply. Close the ticket.',
    km: 'អ្នកខ្ចីនេះបានលុបគណនីហើយ ដូច្នេះមិនអាចអានចម្លើយបានទេ។ សូមបិទសំណើជំនួយនេះ។',
  },
} satisfies RefusalTable;
