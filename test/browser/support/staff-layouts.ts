/** Each staff journey runs on a desktop and on a phone, which between them cover both languages. */
export const STAFF_LAYOUTS = [
  { language: 'en', width: 1280 },
  { language: 'km', width: 390 },
] as const;
