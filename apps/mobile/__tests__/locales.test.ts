import { en } from '@/locales/en';
import { km } from '@/locales/km';

const PLACEHOLDER_PATTERN = /\{\{\w+\}\}/g;

function listEntries(section: object, prefix = ''): [key: string, text: string][] {
  return Object.entries(section).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : listEntries(value, `${prefix}${key}.`),
  );
}

function getPlaceholdersByKey(locale: object) {
  return Object.fromEntries(
    listEntries(locale).map(([key, text]) => [key, new Set(text.match(PLACEHOLDER_PATTERN))]),
  );
}

test('both languages have the same keys and placeholders', () => {
  expect(getPlaceholdersByKey(km)).toEqual(getPlaceholdersByKey(en));
});

test('no text is empty', () => {
  expect(listEntries({ en, km }).filter(([, text]) => text.trim() === '')).toEqual([]);
});

test('no Khmer text was left in English', () => {
  const untranslated = listEntries(km).filter(([, text]) => {
    // Abbreviations such as ABA and KHQR are the same in both languages.
    const hasEnglishWord = /[a-z]{3}/.test(text.replace(PLACEHOLDER_PATTERN, ''));
    return hasEnglishWord && !/[\u1780-\u17ff]/.test(text);
  });

  expect(untranslated).toEqual([]);
});
