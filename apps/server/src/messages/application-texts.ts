import type { DeclineReason, LocalizedText } from '@ponleu/contract';
import type { DocumentKind } from '@ponleu/rules';

export const APPLICATION_TEXTS = {
  approved: {
    en: 'We can lend you {{amount}}. Read every cost in the offer. If you want the loan, sign before {{expiresAt}}.',
    km: 'យើងអាចផ្ដល់ប្រាក់កម្ចី {{amount}} ជូនអ្នក។ សូមអានថ្លៃចំណាយទាំងអស់ជាមុន។ បើអ្នកយល់ព្រម សូមចុះហត្ថលេខាមុនថ្ងៃទី {{expiresAt}}។',
  },
  retakeRequested: {
    en: 'So that we can finish checking your application, please retake: {{photos}}.',
    km: 'ដើម្បីឱ្យយើងបញ្ចប់ការពិនិត្យពាក្យស្នើសុំ សូមថតម្ដងទៀត៖ {{photos}}។',
  },
} satisfies Record<string, LocalizedText>;

export const DECLINE_TEXTS: Record<DeclineReason, LocalizedText> = {
  insufficient_income: {
    en: 'We are sorry. The installments would take too much of your income. You owe nothing for applying.',
    km: 'សូមអភ័យទោស។ ប្រាក់សងប្រចាំខែខ្ពស់ពេក ធៀបនឹងប្រាក់ចំណូលរបស់អ្នក។ ការដាក់ពាក្យមិនគិតថ្លៃទេ។',
  },
  identity_not_verified: {
    en: 'We are sorry. We could not confirm your identity from your ID and selfie. You owe nothing for applying.',
    km: 'សូមអភ័យទោស។ យើងមិនអាចផ្ទៀងផ្ទាត់អត្តសញ្ញាណរបស់អ្នកតាមអត្តសញ្ញាណប័ណ្ណ និងរូបថតខ្លួនឯងបានទេ។ ការដាក់ពាក្យមិនគិតថ្លៃទេ។',
  },
  documents_unclear: {
    en: 'We are sorry. We could not read your photos. You owe nothing for applying.',
    km: 'សូមអភ័យទោស។ រូបថតរបស់អ្នកមិនច្បាស់ល្មមអានបានទេ។ ការដាក់ពាក្យមិនគិតថ្លៃទេ។',
  },
  existing_debt: {
    en: 'We are sorry. With the debt that you already have, another loan could be hard to repay. You owe nothing for applying.',
    km: 'សូមអភ័យទោស។ ដោយសារអ្នកមានបំណុលស្រាប់ ប្រាក់កម្ចីមួយទៀតអាចពិបាកសង។ ការដាក់ពាក្យមិនគិតថ្លៃទេ។',
  },
  other: {
    en: 'We are sorry. We cannot offer you a loan this time. You can ask us about it in Support. You owe nothing for applying.',
    km: 'សូមអភ័យទោស។ លើកនេះ យើងមិនអាចផ្ដល់ប្រាក់កម្ចីជូនអ្នកបានទេ។ អ្នកអាចសួរយើងតាមផ្នែកជំនួយ។ ការដាក់ពាក្យមិនគិតថ្លៃទេ។',
  },
};

export const PHOTO_NAMES: Record<DocumentKind, LocalizedText> = {
  id_front: { en: 'the front of your national ID', km: 'អត្តសញ្ញាណប័ណ្ណផ្នែកខាងមុខ' },
  id_back: { en: 'the back of your national ID', km: 'អត្តសញ្ញាណប័ណ្ណផ្នែកខាងក្រោយ' },
  selfie: { en: 'your selfie', km: 'រូបថតខ្លួនឯង' },
  work_id: { en: 'your work ID', km: 'ប័ណ្ណការងារ' },
  statement: { en: 'your bank statement for {{month}}', km: 'របាយការណ៍គណនីធនាគារខែ{{month}}' },
};
