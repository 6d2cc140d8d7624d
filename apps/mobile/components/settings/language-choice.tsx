import { LANGUAGES, type Language } from '@ponleu/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/button';
import { RadioGroup } from '@/components/ui/choice';
import { useChangeLanguage } from '@/hooks/use-account';
import { useLanguage } from '@/hooks/use-language';
import { selectLanguage } from '@/store/language';

/** Each in its own script, so that a reader of either can find theirs. */
const LANGUAGE_NAMES: Record<Language, string> = { km: 'ខ្មែរ', en: 'English' };

/** Switches to the other language on this device, and needs no account. */
export function LanguageToggle(): ReactNode {
  const otherLanguage = useLanguage() === 'km' ? 'en' : 'km';
  return (
    <Button
      variant="secondary"
      icon="language"
      label={LANGUAGE_NAMES[otherLanguage]}
      onPress={() => void selectLanguage(otherLanguage)}
    />
  );
}

/** Sets the language of both the app and the account's SMS messages. */
export function LanguageChoice(): ReactNode {
  const { t } = useTranslation();
  const changeLanguage = useChangeLanguage();
  const language = useLanguage();
  return (
    <RadioGroup
      isInline
      label={t('settings.language')}
      hint={t('settings.languageHint')}
      options={LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))}
      value={language}
      onChange={(value) => void changeLanguage(value)}
    />
  );
}
