import { LANGUAGES, type Language } from '@ponleu/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { i18n } from '@/lib/i18n';
import { setPageMetadata } from '@/lib/platform/page-metadata';

const STORAGE_KEY = 'ponleu.language';

async function applyLanguage(language: Language): Promise<void> {
  await i18n.changeLanguage(language);
  setPageMetadata(i18n.t('navigation.appName'), language);
}

/** Applies the saved choice, else the phone's language, else Khmer. */
export async function restoreLanguage(): Promise<void> {
  const languageCode = (await AsyncStorage.getItem(STORAGE_KEY)) ?? getLocales()[0].languageCode;
  await applyLanguage(LANGUAGES.find((language) => language === languageCode) ?? 'km');
}

export async function selectLanguage(language: Language): Promise<void> {
  await applyLanguage(language);
  await AsyncStorage.setItem(STORAGE_KEY, language);
}
