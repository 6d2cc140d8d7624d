import type { LocalizedText } from '@ponleu/contract';
import { compareNames } from '@ponleu/rules';

const WORD_ORDER_HINT: LocalizedText = {
  en: 'The words are in a different order. Write the family name first, as on your ID.',
  km: 'លំដាប់ពាក្យខុសគ្នា។ សូមសរសេរនាមត្រកូលមុន ដូចនៅលើអត្តសញ្ញាណប័ណ្ណរបស់អ្នក។',
};

const SPELLING_HINT: LocalizedText = {
  en: 'It must be your own full name, spelled as on your ID.',
  km: 'ត្រូវតែជាឈ្មោះពេញរបស់អ្នកផ្ទាល់ ដោយសរសេរដូចនៅលើអត្តសញ្ញាណប័ណ្ណ។',
};

/** How to correct a `typedName` that does not match `fullName`. */
export function getNameHint(fullName: string, typedName: string): LocalizedText {
  return compareNames(fullName, typedName) === 'word_order' ? WORD_ORDER_HINT : SPELLING_HINT;
}
