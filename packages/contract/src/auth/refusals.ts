import type { RefusalTable } from '../common/refusals';

export const authRefusals = {
  wrong_code: {
    status: 401,
    en: 'This code is wrong or too old. Check the latest SMS, or ask for a new code.',
    km: 'លេខកូដនេះមិនត្រឹមត្រូវ ឬផុតកំណត់ហើយ។ សូមពិនិត្យសារចុងក្រោយ ឬស្នើសុំលេខកូដថ្មី។',
  },
  wrong_authenticator_code: {
    status: 401,
    en: 'This code is wrong or already used. Enter the next one from your authenticator app.',
    km: 'លេខកូដនេះមិនត្រឹមត្រូវ ឬបានប្រើរួចហើយ។ សូមបញ្ចូលលេខកូដបន្ទាប់ពីកម្មវិធីផ្ទៀងផ្ទាត់របស់អ្នក។',
  },
  account_disabled: {
    status: 401,
    en: 'This staff account is turned off. Ask your manager.',
    km: 'គណនីបុគ្គលិកនេះត្រូវបានបិទ។ សូមសួរអ្នកគ្រប់គ្រងរបស់អ្នក។',
  },
  too_many_wrong_codes: {
    status: 429,
    en: 'Too many wrong codes. Try again in {{minutes}} min.',
    km: 'លេខកូដខុសច្រើនដងពេក។ សូមព្យាយាមម្ដងទៀតក្នុងរយៈពេល {{minutes}} នាទី។',
  },
  code_just_sent: {
    status: 429,
    en: 'We have just sent you a code. Wait a minute before you ask for another.',
    km: 'យើងទើបតែផ្ញើលេខកូដទៅអ្នក។ សូមរង់ចាំមួយនាទី មុននឹងស្នើសុំម្ដងទៀត។',
  },
  too_many_codes: {
    status: 429,
    en: 'We have sent many codes to this number. Ask again after {{time}}.',
    km: 'យើងបានផ្ញើលេខកូដច្រើនដងទៅលេខនេះហើយ។ សូមស្នើសុំម្ដងទៀតក្រោយថ្ងៃទី {{time}}។',
  },
  daily_sms_limit: {
    status: 429,
    en: 'We cannot send more codes today. Try again tomorrow.',
    km: 'ថ្ងៃនេះយើងមិនអាចផ្ញើលេខកូដបានទៀតទេ។ សូមព្យាយាមម្ដងទៀតនៅថ្ងៃស្អែក។',
  },
  sms_unavailable: {
    status: 503,
    en: 'We could not send the SMS. Try again in a moment.',
    km: 'យើងមិនអាចផ្ញើសារបានទេ។ សូមព្យាយាមម្ដងទៀតបន្តិចក្រោយ។',
  },
} satisfies RefusalTable;
