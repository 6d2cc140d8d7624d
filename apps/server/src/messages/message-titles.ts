import type { LocalizedText, MessageKind } from '@ponleu/contract';

export const MESSAGE_TITLES: Record<MessageKind, LocalizedText> = {
  application_approved: { en: 'Your application is approved', km: 'ពាក្យស្នើសុំរបស់អ្នកត្រូវបានអនុម័ត' },
  application_declined: {
    en: 'We could not approve your application',
    km: 'យើងមិនអាចអនុម័តពាក្យស្នើសុំរបស់អ្នកបានទេ',
  },
  retake_requested: { en: 'We need a clearer photo', km: 'យើងត្រូវការរូបថតច្បាស់ជាងនេះ' },
  loan_disbursed: { en: 'We sent your money', km: 'យើងបានផ្ញើប្រាក់ជូនអ្នកហើយ' },
  disbursement_undone: { en: 'A correction to your payout', km: 'ការកែតម្រូវលើការបើកប្រាក់' },
  loan_cancelled: { en: 'Your loan is cancelled', km: 'ប្រាក់កម្ចីរបស់អ្នកត្រូវបានលុបចោល' },
  payment_received: { en: 'Payment received', km: 'បានទទួលប្រាក់សង' },
  entry_reversed: { en: 'A correction to your loan', km: 'ការកែតម្រូវលើប្រាក់កម្ចីរបស់អ្នក' },
  late_fees_waived: { en: 'Late fees forgiven', km: 'បានលើកលែងកម្រៃសងយឺត' },
  refund_sent: { en: 'We sent your refund', km: 'យើងបានបង្វិលប្រាក់ជូនអ្នកវិញ' },
  due_soon: { en: 'A payment is due soon', km: 'ជិតដល់ថ្ងៃកំណត់សង' },
  due_today: { en: 'Your payment is due', km: 'ដល់ថ្ងៃកំណត់សងហើយ' },
  grace_ending: { en: 'Last day of your grace period', km: 'ថ្ងៃចុងក្រោយនៃរយៈពេលអនុគ្រោះ' },
  overdue_notice: { en: 'About your payment', km: 'អំពីការសងប្រាក់របស់អ្នក' },
  support_reply: { en: 'Support has replied', km: 'ផ្នែកជំនួយបានឆ្លើយតប' },
};
