import type { RefusalTable } from '../common/refusals';

export const borrowerRefusals = {
  profile_locked: {
    status: 409,
    en: 'Your details and photos cannot be changed while an application is open or your money is being sent. You can change them after that.',
    km: 'មិនអាចកែព័ត៌មាន និងរូបថតរបស់អ្នកបានទេ ពេលពាក្យស្នើសុំកំពុងដំណើរការ ឬពេលយើងកំពុងផ្ញើប្រាក់។ អ្នកអាចកែបាននៅពេលក្រោយ។',
  },
  account_has_loan: {
    status: 409,
    en: 'Your account cannot be deleted while you have a loan. Repay it first, or write to Support.',
    km: 'មិនអាចលុបគណនីបានទេ ពេលអ្នកនៅមានកម្ចី។ សូមសងឱ្យរួចជាមុនសិន ឬសរសេរទៅផ្នែកជំនួយ។',
  },
} satisfies RefusalTable;
