import type { Language } from '@ponleu/contract';
import { useTranslation } from 'react-i18next';

export function useLanguage(): Language {
  return useTranslation().i18n.language === 'en' ? 'en' : 'km';
}
