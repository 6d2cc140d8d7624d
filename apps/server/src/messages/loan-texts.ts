import type { LocalizedText } from '@ponleu/contract';

// A message may be read days later, so these texts name dates and never say "today".
export const LOAN_TEXTS = {
  loan_disbursed: {
    en: 'We sent {{amount}} to your ABA account. Open your loan to see its due dates.',
    km: 'យើងបានផ្ញើប្រាក់ {{amount}} ទៅគណនី ABA របស់អ្នក។ សូមបើកមើលប្រាក់កម្ចី ដើម្បីដឹងថ្ងៃកំណត់សង។',
  },
  disbursement_undone: {
    en: 'We marked your {{amount}} as sent by mistake, and we are sorry. Nothing is due until we send it. We will tell you when we do.',
    km: 'សូមអភ័យទោស យើងបានកត់ត្រាច្រឡំថាបានផ្ញើប្រាក់ {{amount}} ជូនអ្នក។ អ្នកមិនទាន់ត្រូវសងអ្វីទេ រហូតដល់យើងផ្ញើប្រាក់។ យើងនឹងជូនដំណឹងនៅពេលផ្ញើរួច។',
  },
  loan_cancelled: {
    en: 'We could not pay out your loan of {{amount}}, so we cancelled it. You owe nothing on it.',
    km: 'យើងមិនអាចបើកប្រាក់កម្ចី {{amount}} ជូនអ្នកបានទេ ដូច្នេះយើងបានលុបចោល។ អ្នកមិនជំពាក់អ្វីលើប្រាក់កម្ចីនេះទេ។',
  },
  refund_sent: {
    en: 'You paid more than you owed, so we sent {{amount}} back to you.',
    km: 'អ្នកបានសងលើស ដូច្នេះយើងបានបង្វិលប្រាក់ {{amount}} ជូនអ្នកវិញ។',
  },
  payment_received: {
    en: 'Thank you. We received {{amount}} on {{date}}.',
    km: 'សូមអរគុណ។ យើងបានទទួលប្រាក់ {{amount}} នៅថ្ងៃទី {{date}}។',
  },
  payment_reversed: {
    en: 'We removed a payment of {{amount}} that was recorded on your loan by mistake.',
    km: 'យើងបានដកការសងប្រាក់ {{amount}} ដែលបានកត់ត្រាច្រឡំលើប្រាក់កម្ចីរបស់អ្នក។',
  },
  waiver_reversed: {
    en: 'We had marked {{amount}} of late fees as forgiven by mistake, and have undone that.',
    km: 'យើងបានដកការលើកលែងកម្រៃសងយឺត {{amount}} ដែលបានកត់ត្រាច្រឡំ។',
  },
  refund_reversed: {
    en: 'We removed a refund of {{amount}} that was recorded on your loan by mistake.',
    km: 'យើងបានដកការបង្វិលប្រាក់ {{amount}} ដែលបានកត់ត្រាច្រឡំលើប្រាក់កម្ចីរបស់អ្នក។',
  },
  late_fees_waived: {
    en: 'We have forgiven {{amount}} of your late fees.',
    km: 'យើងបានលើកលែងកម្រៃសងយឺត {{amount}} ជូនអ្នក។',
  },
  due_soon: {
    en: 'Your next payment of {{amount}} is due on {{date}}. Paying early costs nothing extra.',
    km: 'ប្រាក់សងលើកបន្ទាប់ {{amount}} ត្រូវសងនៅថ្ងៃទី {{date}}។ ការសងមុនកំណត់មិនគិតថ្លៃបន្ថែមទេ។',
  },
  due_today: {
    en: 'Please pay {{amount}} on {{date}}.',
    km: 'សូមមេត្តាសងប្រាក់ {{amount}} នៅថ្ងៃទី {{date}}។',
  },
  grace_ending: {
    en: 'We have not yet received {{amount}} that was due on {{date}}.',
    km: 'យើងមិនទាន់ទទួលបានប្រាក់ {{amount}} ដែលត្រូវសងនៅថ្ងៃទី {{date}} ទេ។',
  },
  already_paid: {
    en: 'If you have already paid, thank you.',
    km: 'បើអ្នកបានសងរួចហើយ យើងសូមអរគុណ។',
  },
  balance: {
    en: 'That leaves {{amount}} to repay.',
    km: 'ប្រាក់នៅជំពាក់គឺ {{amount}}។',
  },
  paid_off: {
    en: 'Your loan is paid off.',
    km: 'ប្រាក់កម្ចីរបស់អ្នកបានសងផ្ដាច់ហើយ។',
  },
  refund_due: {
    en: 'You paid {{amount}} more than you owed, and we will send it back.',
    km: 'អ្នកបានសងលើស {{amount}} ហើយយើងនឹងបង្វិលជូនអ្នកវិញ។',
  },
  shortfall: {
    en: 'Of that, {{amount}} is past its due date.',
    km: 'ក្នុងនោះ នៅខ្វះ {{amount}} ដែលហួសថ្ងៃកំណត់សង។',
  },
  next_late_fee: {
    en: 'If it is not paid before {{date}}, a late fee of {{amount}} is added on that day.',
    km: 'បើមិនបានសងមុនថ្ងៃទី {{date}} ទេ នឹងមានកម្រៃសងយឺត {{amount}} នៅថ្ងៃនោះ។',
  },
  daily_late_fee: {
    en: "Each further day adds {{amount}}, up to your loan's late-fee limit.",
    km: 'ថ្ងៃបន្ទាប់នីមួយៗ គិតបន្ថែម {{amount}} រហូតដល់កម្រិតអតិបរមានៃកម្រៃសងយឺត។',
  },
  late_fees_capped: {
    en: 'No more late fees will be added.',
    km: 'នឹងមិនមានកម្រៃសងយឺតបន្ថែមទៀតទេ។',
  },
  dispute: {
    en: 'If this looks wrong, tell us in Support.',
    km: 'បើអ្នកយល់ថាមិនត្រឹមត្រូវ សូមប្រាប់យើងតាមផ្នែកជំនួយ។',
  },
} satisfies Record<string, LocalizedText>;
