import en from 'cldr-localenames-full/main/en/territories.json';
import es from 'cldr-localenames-full/main/es/territories.json';
import ru from 'cldr-localenames-full/main/ru/territories.json';
import {getCountries} from 'libphonenumber-js';
import type {Language} from './i18n';

// Hermes has no Intl.DisplayNames.
const NAMES: Record<Language, Record<string, string>> = {
  en: en.main.en.localeDisplayNames.territories,
  es: es.main.es.localeDisplayNames.territories,
  ru: ru.main.ru.localeDisplayNames.territories,
};

export interface Country {
  code: string;
  name: string;
  searchText: string;
}

function searchable(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .trim()
    .toLowerCase();
}

export function countryName(
  code: string,
  language: string,
): string | undefined {
  return NAMES[language as Language][code];
}

export function listCountries(language: string): Country[] {
  const collator = new Intl.Collator(language);
  return getCountries()
    .flatMap(code => {
      const name = countryName(code, language);
      const searchText = searchable(
        [code, name, countryName(code, 'en')].join('|'),
      );
      return name ? {code, name, searchText} : [];
    })
    .sort((a, b) => collator.compare(a.name, b.name));
}

export function searchCountries(
  countries: Country[],
  typed: string,
): Country[] {
  const wanted = searchable(typed);
  return countries.filter(country => country.searchText.includes(wanted));
}
