import type { LocalizedText } from '../common/language';

/** The text of every SMS except a sign-in code. Phones are shared, so it gives no detail. */
export const MESSAGE_WAITING_SMS: LocalizedText = {
  en: 'Ponleu: a new message is waiting for you. Open the app to read it.',
  km: 'ពន្លឺ៖ អ្នកមានសារថ្មីមួយ។ សូមបើកកម្មវិធី ដើម្បីអាន។',
};

/** The only text that a collector can put in an inbox. The staff screen shows it before sending. */
export const OVERDUE_NOTICE_BODY: LocalizedText = {
  en: 'We have not yet received {{amount}} that is due on your loan. Please pay it as soon as you can. If you have already paid, or paying is hard right now, tell us in Support. Thank you.',
  km: 'យើងមិនទាន់ទទួលបានប្រាក់ {{amount}} ដែលដល់កំណត់សងលើប្រាក់កម្ចីរបស់អ្នកទេ។ សូមមេត្តាសងឱ្យបានឆាប់ តាមដែលអាចធ្វើបាន។ បើអ្នកបានសងរួចហើយ ឬកំពុងជួបការលំបាក សូមប្រាប់យើងតាមផ្នែកជំនួយ។ សូមអរគុណ។',
};
