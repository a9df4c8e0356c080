import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { Platform } from 'react-native';
import { en } from '@/locales/en';
import { nl } from '@/locales/nl';
import { devicePreference, usePreference } from './preferences';

export type Language = 'en' | 'nl';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

const isLanguage = (code: string | null): code is Language => code === 'en' || code === 'nl';
const deviceLanguage =
  getLocales()
    .map((locale) => locale.languageCode)
    .find(isLanguage) ?? 'en';
const language = devicePreference<Language>('language', deviceLanguage);

/** For text outside components: `i18n.t(...)`. Components call `useTranslation()`. */
export const i18n = createInstance();

// Hermes has no Intl.PluralRules. i18next then uses "one" for 1 and "other" for the rest, right for both languages.
void i18n.use(initReactI18next).init({
  resources: { en: { translation: en }, nl: { translation: nl } },
  lng: language.get(),
  fallbackLng: 'en',
  initAsync: false,
  interpolation: { escapeValue: false },
});

function applyLanguage() {
  if (i18n.language !== language.get()) void i18n.changeLanguage(language.get());
  if (Platform.OS === 'web') document.documentElement.lang = language.get();
}

applyLanguage();
language.subscribe(applyLanguage);

export const getLanguage = language.get;
export const setLanguage = language.set;

export function useLanguage(): Language {
  return usePreference(language);
}
