import type { RefusalTable } from '../common/refusals';

export const noticeRefusals = {
  nothing_to_pay: {
    status: 409,
    en: 'There is nothing to pay on this loan now.',
    km: 'ពេលនេះ គ្មានប្រាក់ត្រូវសងលើប្រាក់កម្ចីនេះទេ។',
  },
} satisfies RefusalTable;
