import en from 'i18n-iso-countries/langs/en.json';
import es from 'i18n-iso-countries/langs/es.json';
import ru from 'i18n-iso-countries/langs/ru.json';
import {getCountries} from 'libphonenumber-js';
import type {Language} from './i18n';

// Hermes has no Intl.DisplayNames.
const NAMES: Record<Language, Record<string, string | string[]>> = {
  en: en.countries,
  es: es.countries,
  ru: ru.countries,
};

export interface Country {
  code: string;
  name: string;
  searchText: string;
}

function namesOf(code: string, language: string): string[] {
  return [NAMES[language as Language][code] ?? []].flat();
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
  return namesOf(code, language)[0];
}

export function listCountries(language: string): Country[] {
  const collator = new Intl.Collator(language);
  return getCountries()
    .flatMap(code => {
      const name = countryName(code, language);
      const searchText = searchable(
        [code, ...namesOf(code, language), ...namesOf(code, 'en')].join('|'),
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
