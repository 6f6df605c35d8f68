import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { preferences } from '../../utils/storage/preferences';
import * as en from './en';
import * as ja from './ja';

export const sentences = { en: { ...en }, ja: { ...ja } };

/** The language chosen in Settings, else the first of the device's that the app speaks. */
function wantedLanguage() {
  const wanted = [preferences.getSnapshot().language, ...getLocales().map((l) => l.languageCode)];
  return wanted.find((language) => language in sentences) ?? 'en';
}

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  lng: wantedLanguage(),
  fallbackLng: 'en',
  resources: { en: { translation: sentences.en }, ja: { translation: sentences.ja } },
  initAsync: false,
  // React escapes what it draws.
  interpolation: { escapeValue: false },
});

preferences.subscribe(() => {
  if (i18n.language !== wantedLanguage()) i18n.changeLanguage(wantedLanguage());
});
