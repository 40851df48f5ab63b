import 'intl-pluralrules';
import {createInstance, type i18n} from 'i18next';
import {en} from './locales/en';
import {es} from './locales/es';
import {ru} from './locales/ru';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: typeof en};
  }
}

const resources = {
  en: {translation: en},
  es: {translation: es},
  ru: {translation: ru},
};
export type Language = keyof typeof resources;

/** In the first of the phone's languages that the app has, or else in English. */
export function createI18n(languageTags: string[]): i18n {
  const instance = createInstance();
  instance.init({
    initAsync: false,
    resources,
    lng:
      languageTags
        .map(tag => tag.replace(/-.*/, ''))
        .find(language => language in resources) ?? 'en',
    fallbackLng: 'en',
    // Text is drawn as text, never as markup.
    interpolation: {escapeValue: false},
  });
  return instance;
}
