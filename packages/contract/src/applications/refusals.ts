import type { RefusalTable } from '../common/refusals';

export const applicationRefusals = {
  application_open: {
    status: 409,
    en: 'You already have an open application. Wait for its decision, or answer its offer.',
    km: 'អ្នកមានពាក្យស្នើសុំមួយកំពុងដំណើរការ។ សូមរង់ចាំការសម្រេច ឬឆ្លើយតបនឹងសំណើកម្ចីជាមុនសិន។',
  },
  loan_unsettled: {
    status: 409,
    en: 'You can have one loan at a time. Repay your current loan first.',
    km: 'អ្នកអាចមានប្រាក់កម្ចីតែមួយប៉ុណ្ណោះក្នុងពេលតែមួយ។ សូមសងប្រាក់កម្ចីបច្ចុប្បន្នឱ្យរួចជាមុនសិន។',
  },
  profile_missing: {
    status: 422,
    en: 'Fill in your details before you apply.',
    km: 'សូមបំពេញព័ត៌មានរបស់អ្នក មុននឹងដាក់ពាក្យស្នើសុំ។',
  },
  under_age: {
    status: 422,
    en: 'You must be {{age}} or older to borrow. Check your date of birth.',
    km: 'អ្នកត្រូវមានអាយុចាប់ពី {{age}} ឆ្នាំឡើង ទើបអាចខ្ចីបាន។ សូមពិនិត្យថ្ងៃខែឆ្នាំកំណើតរបស់អ្នក។',
  },
  id_expired: {
    status: 422,
    en: 'Your national ID has expired. Renew it, then update your details.',
    km: 'អត្តសញ្ញាណប័ណ្ណរបស់អ្នកផុតសុពលភាពហើយ។ សូមធ្វើប័ណ្ណថ្មី រួចកែព័ត៌មានរបស់អ្នក។',
  },
  documents_missing: {
    status: 422,
    en: 'Some photos are missing. We need both sides of your ID, a selfie, your work ID and six recent months of bank statements in a row.',
    km: 'នៅខ្វះរូបថតខ្លះ។ យើងត្រូវការអត្តសញ្ញាណប័ណ្ណទាំងសងខាង រូបថតខ្លួនឯង ប័ណ្ណការងារ និងរបាយការណ៍គណនីធនាគារ 6 ខែចុងក្រោយជាប់គ្នា។',
  },
  name_mismatch: {
    status: 422,
    en: 'The ABA account holder’s name does not match the name on your ID. {{hint}}',
    km: 'ឈ្មោះម្ចាស់គណនី ABA មិនដូចឈ្មោះលើអត្តសញ្ញាណប័ណ្ណរបស់អ្នកទេ។ {{hint}}',
  },
  phone_not_declared: {
    status: 422,
    en: 'Confirm that your mobile number is registered in your own name.',
    km: 'សូមបញ្ជាក់ថាលេខទូរសព្ទរបស់អ្នកបានចុះបញ្ជីក្នុងឈ្មោះអ្នកផ្ទាល់។',
  },
  amount_out_of_range: {
    status: 422,
    en: 'Choose a whole amount from {{min}} to {{max}}.',
    km: 'សូមជ្រើសរើសចំនួនគត់ ចាប់ពី {{min}} ដល់ {{max}}។',
  },
  decline_reason_missing: {
    status: 400,
    en: 'Choose the reason for declining.',
    km: 'សូមជ្រើសរើសមូលហេតុនៃការបដិសេធ។',
  },
  already_decided: {
    status: 409,
    en: '{{officer}} already {{decision}} this application on {{time}}. Go on to the next one.',
    km: '{{officer}} {{decision}}ពាក្យស្នើសុំនេះរួចហើយ នៅថ្ងៃទី {{time}}។ សូមបន្តទៅពាក្យបន្ទាប់។',
  },
  application_withdrawn: {
    status: 409,
    en: 'The applicant deleted their account, so this application is closed. Go on to the next one.',
    km: 'អ្នកស្នើសុំបានលុបគណនីរបស់ខ្លួន ដូច្នេះពាក្យស្នើសុំនេះត្រូវបានបិទ។ សូមបន្តទៅពាក្យបន្ទាប់។',
  },
  duplicate_identity: {
    status: 409,
    en: 'Another account with this ID number has an open offer or an unpaid loan. Decline this application, or wait until that one ends.',
    km: 'គណនីមួយទៀតដែលមានលេខអត្តសញ្ញាណប័ណ្ណនេះ មានសំណើកម្ចី ឬប្រាក់កម្ចីមិនទាន់សងរួច។ សូមបដិសេធពាក្យនេះ ឬរង់ចាំរហូតដល់វាបញ្ចប់។',
  },
  retake_slot_unknown: {
    status: 422,
    en: 'Choose only photos that are on this application.',
    km: 'សូមជ្រើសរើសតែរូបថតដែលមានក្នុងពាក្យស្នើសុំនេះ។',
  },
  offer_expired: {
    status: 409,
    en: 'This offer has expired. You owe nothing, and you can apply again.',
    km: 'សំណើកម្ចីនេះផុតកំណត់ហើយ។ អ្នកមិនជំពាក់អ្វីទេ ហើយអាចដាក់ពាក្យស្នើសុំម្ដងទៀតបាន។',
  },
  offer_already_signed: {
    status: 409,
    en: 'You have already signed this offer. Your loan is on the Home screen.',
    km: 'អ្នកបានចុះហត្ថលេខាលើសំណើកម្ចីនេះរួចហើយ។ ប្រាក់កម្ចីរបស់អ្នកមាននៅទំព័រដើម។',
  },
  offer_not_open: {
    status: 409,
    en: 'This application has no open offer. Check its status.',
    km: 'ពាក្យស្នើសុំនេះគ្មានសំណើកម្ចីដែលកំពុងរង់ចាំទេ។ សូមពិនិត្យស្ថានភាពរបស់វា។',
  },
  signature_mismatch: {
    status: 422,
    en: 'This does not match the name on your application. {{hint}}',
    km: 'ឈ្មោះនេះមិនដូចឈ្មោះក្នុងពាក្យស្នើសុំរបស់អ្នកទេ។ {{hint}}',
  },
  agreement_changed: {
    status: 409,
    en: 'The agreement has changed since you opened it. Read it again before you sign.',
    km: 'កិច្ចសន្យាបានផ្លាស់ប្ដូរ ក្រោយពេលអ្នកបើកមើល។ សូមអានម្ដងទៀត មុននឹងចុះហត្ថលេខា។',
  },
} satisfies RefusalTable;
