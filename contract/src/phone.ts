import {
  isSupportedCountry,
  parsePhoneNumberFromString,
} from 'libphonenumber-js';

// Contacts apps wrap a copied number in invisible direction marks.
const INVISIBLE_MARKS = /\p{Cf}/gu;

/** Reads a number as people write it: locally in `country`, or with any country code. */
export function toE164(typed: string, country?: string): string | null {
  const number = parsePhoneNumberFromString(
    typed.normalize('NFKC').replace(INVISIBLE_MARKS, '').trim(),
    {
      defaultCountry:
        country && isSupportedCountry(country) ? country : undefined,
      extract: false,
    },
  );
  // Only the length is checked: number ranges open faster than installed apps update.
  return number?.isPossible() && !number.ext ? number.number : null;
}
