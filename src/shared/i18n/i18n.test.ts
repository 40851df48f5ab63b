import {createFormat} from './format';
import {createI18n} from './i18n';
import {en} from './locales/en';
import {es} from './locales/es';
import {ru} from './locales/ru';

function placeholders(texts, path = '') {
  return Object.entries(texts).flatMap(([key, text]) =>
    typeof text === 'string'
      ? `${path}${key.replace(/_(one|few|many|other)$/, '')}: ${text.match(/{{\w+}}/g)?.sort()}`
      : placeholders(text, `${path}${key}.`),
  );
}

test.each(Object.entries({es, ru}))(
  '%s has the same placeholders as English',
  (_language, texts) => {
    expect(new Set(placeholders(texts))).toEqual(new Set(placeholders(en)));
  },
);

test("takes the first of the phone's languages that the app has", () => {
  expect(createI18n(['uk-UA', 'ru-UA', 'en-US']).language).toBe('ru');
});

test.each([
  [1, '1 заказ'],
  [3, '3 заказа'],
  [11, '11 заказов'],
  [21, '21 заказ'],
])('counts %i jobs in Russian', (count, text) => {
  expect(createI18n(['ru']).t('jobs.count', {count})).toBe(text);
});

describe('formats', () => {
  const formatFor = locale => createFormat(locale, createI18n([locale]).t);

  test.each([
    ['en-US', '1234.50', 'USD', '$1,234.50'],
    ['de-DE', '1234.50', 'EUR', '1.234,50\u00a0€'],
    ['en-US', '800.00', 'JPY', '¥800'],
    ['en-US', '800.50', 'JPY', '¥800.50'],
  ])('money in %s: %s %s', (locale, amount, currency, text) => {
    expect(formatFor(locale).money({amount, currency})).toBe(text);
  });

  test.each([
    ['en-GB', 44, '40\u00a0m'],
    ['en-GB', 998, '1\u00a0km'],
    ['ru-RU', 1240, '1,2\u00a0км'],
  ])('a distance in %s: %i m', (locale, metres, text) => {
    expect(formatFor(locale).distance(metres)).toBe(text);
  });
});
