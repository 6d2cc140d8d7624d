import { getCambodiaTime, parseIsoDate, type IsoDate } from '@ponleu/rules';

export const LANGUAGES = ['km', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

export type LocalizedText = Record<Language, string>;
export type TextValues = Record<string, string | number | LocalizedText>;

const MONTH_NAMES: Record<Language, string[]> = {
  en: 'January February March April May June July August September October November December'.split(
    ' ',
  ),
  km: 'មករា កុម្ភៈ មីនា មេសា ឧសភា មិថុនា កក្កដា សីហា កញ្ញា តុលា វិច្ឆិកា ធ្នូ'.split(' '),
};

export function listMonthNames(language: Language): readonly string[] {
  return MONTH_NAMES[language];
}

/** "January 2027" */
export function formatMonth(date: IsoDate, language: Language): string {
  const day = parseIsoDate(date);
  return `${MONTH_NAMES[language][day.month()]} ${day.year()}`;
}

/** "8 January 2027" */
export function formatDate(date: IsoDate, language: Language): string {
  return `${Number(date.slice(8))} ${formatMonth(date, language)}`;
}

/** "17:05", in Cambodia time. */
export function formatTime(instant: Date, language: Language): string {
  const time = getCambodiaTime(instant).format('HH:mm');
  return language === 'km' ? `ម៉ោង ${time}` : time;
}

/** "8 January 2027, 17:05", in Cambodia time. */
export function formatDateTime(instant: Date, language: Language): string {
  const date = formatDate(getCambodiaTime(instant).format('YYYY-MM-DD'), language);
  return `${date}${language === 'km' ? '' : ','} ${formatTime(instant, language)}`;
}

export function localizeValue<Value>(
  value: Value,
  format: (value: Value, language: Language) => string,
): LocalizedText {
  return { en: format(value, 'en'), km: format(value, 'km') };
}

/** Replaces each {{name}} in one pass, so a value that contains a placeholder stays literal. */
export function renderText(
  text: LocalizedText,
  language: Language,
  values: TextValues = {},
): string {
  return text[language].replace(/\{\{(\w+)\}\}/g, (_placeholder, name: string) => {
    const value = values[name];
    if (value === undefined) throw new Error(`No value for placeholder: name=${name}`);
    return typeof value === 'object' ? value[language] : String(value);
  });
}
