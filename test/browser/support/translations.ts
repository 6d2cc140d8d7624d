import { createInstance } from 'i18next';
import { readdirSync, readFileSync } from 'node:fs';
import { basename } from 'node:path';

/** The app's own texts, for a test that runs in both languages. */
export function loadTranslator(language: string) {
  const directory = new URL(`../../../apps/mobile/locales/${language}/`, import.meta.url);
  const sections = readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.json'))
    .map((fileName) => [
      basename(fileName, '.json'),
      JSON.parse(readFileSync(new URL(fileName, directory), 'utf8')),
    ]);
  const i18n = createInstance({
    lng: language,
    resources: { [language]: { translation: Object.fromEntries(sections) } },
    initAsync: false,
    showSupportNotice: false,
    interpolation: { escapeValue: false },
  });
  void i18n.init();
  return i18n.t;
}
