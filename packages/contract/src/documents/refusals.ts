import type { RefusalTable } from '../common/refusals';
import { MAX_PHOTO_MEGABYTES, MAX_PHOTO_MEGAPIXELS } from './routes';

export const documentRefusals = {
  photo_too_large: {
    status: 413,
    en: `This photo is too large. Send one of at most ${MAX_PHOTO_MEGABYTES} MB and ${MAX_PHOTO_MEGAPIXELS} megapixels.`,
    km: `រូបថតនេះធំពេក។ សូមផ្ញើរូបថតដែលមិនលើសពី ${MAX_PHOTO_MEGABYTES} MB និង ${MAX_PHOTO_MEGAPIXELS} មេហ្គាភិចសែល។`,
  },
  not_a_photo: {
    status: 415,
    en: 'We could not read this as a photo. Take it again.',
    km: 'យើងមិនអាចអានរូបថតនេះបានទេ។ សូមថតម្ដងទៀត។',
  },
  upload_limit: {
    status: 429,
    en: 'You have sent too many photos today. Send the rest tomorrow.',
    km: 'ថ្ងៃនេះអ្នកបានផ្ញើរូបថតច្រើនពេកហើយ។ សូមផ្ញើរូបដែលនៅសល់នៅថ្ងៃស្អែក។',
  },
  account_hidden: {
    status: 409,
    en: 'A payout to this borrower is waiting. Claim it to see their bank statements.',
    km: 'អ្នកខ្ចីនេះកំពុងរង់ចាំការបើកប្រាក់។ សូមទទួលបន្ទុកបើកប្រាក់នេះ ដើម្បីមើលរបាយការណ៍គណនីធនាគាររបស់គាត់។',
  },
} satisfies RefusalTable;
