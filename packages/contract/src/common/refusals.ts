import type { LocalizedText } from './language';

export type RefusalStatus = 400 | 401 | 403 | 404 | 409 | 413 | 415 | 422 | 429 | 500 | 503;
export type RefusalTable = Record<string, LocalizedText & { status: RefusalStatus }>;

export const commonRefusals = {
  invalid_request: {
    status: 400,
    en: 'Some details are missing or not right. {{detail}}',
    km: 'ព័ត៌មានខ្លះខ្វះ ឬមិនត្រឹមត្រូវ។ {{detail}}',
  },
  malformed_request: {
    status: 400,
    en: 'We could not read this request. Check its format and send it again.',
    km: 'យើងមិនអាចអានសំណើនេះបានទេ។ សូមពិនិត្យទម្រង់ ហើយផ្ញើម្ដងទៀត។',
  },
  invalid_cursor: {
    status: 400,
    en: 'This page of the list cannot be loaded. Load the list from its start.',
    km: 'មិនអាចបើកទំព័រនេះនៃបញ្ជីបានទេ។ សូមបើកបញ្ជីពីដើមវិញ។',
  },
  not_signed_in: { status: 401, en: 'Sign in to continue.', km: 'សូមចូលគណនី ដើម្បីបន្ត។' },
  wrong_role: {
    status: 403,
    en: 'Your account is not allowed to do this.',
    km: 'គណនីរបស់អ្នកមិនមានសិទ្ធិធ្វើកិច្ចការនេះទេ។',
  },
  second_factor_required: {
    status: 403,
    en: 'Enter the code from your authenticator app first.',
    km: 'សូមបញ្ចូលលេខកូដពីកម្មវិធីផ្ទៀងផ្ទាត់របស់អ្នកជាមុនសិន។',
  },
  not_found: {
    status: 404,
    en: 'We could not find this. Go back and choose it again.',
    km: 'យើងរកមិនឃើញទេ។ សូមត្រឡប់ក្រោយ ហើយជ្រើសរើសម្ដងទៀត។',
  },
  too_large: {
    status: 413,
    en: 'This is too large to send. Send something smaller.',
    km: 'ទិន្នន័យនេះធំពេក។ សូមផ្ញើទិន្នន័យតូចជាងនេះ។',
  },
  idempotency_key_reused: {
    status: 422,
    en: 'This request was already sent with other details. Start it again.',
    km: 'សំណើនេះត្រូវបានផ្ញើរួចហើយ ជាមួយព័ត៌មានផ្សេង។ សូមចាប់ផ្ដើមម្ដងទៀត។',
  },
  too_many_requests: {
    status: 429,
    en: 'Too many tries. Wait a little and try again.',
    km: 'អ្នកបានព្យាយាមច្រើនដងពេក។ សូមរង់ចាំបន្តិច រួចព្យាយាមម្ដងទៀត។',
  },
  internal_error: {
    status: 500,
    en: 'Something went wrong on our side. Try again in a moment.',
    km: 'ប្រព័ន្ធរបស់យើងមានបញ្ហា។ សូមព្យាយាមម្ដងទៀតបន្តិចក្រោយ។',
  },
  database_unavailable: {
    status: 503,
    en: 'Ponleu is not available right now. Try again in a minute.',
    km: 'ពន្លឺមិនអាចដំណើរការបាននៅពេលនេះទេ។ សូមព្យាយាមម្ដងទៀតក្នុងមួយនាទីទៀត។',
  },
} satisfies RefusalTable;
