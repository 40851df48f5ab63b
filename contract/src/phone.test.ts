import {toE164} from './phone';

test.each([
  ['030 23125 000', 'DE', '+493023125000'],
  ['0049 (0)30 23125-000', 'DE', '+493023125000'],
  ['8 (912) 345-67-89', 'RU', '+79123456789'],
  ['+44 20 7946 0000', 'DE', '+442079460000'],
  ['٠١٠٠١٢٣٤٥٦٧', 'EG', '+201001234567'],
  ['＋８１ ９０ １２３４ ５６７８', 'DE', '+819012345678'],
  ['\u202a+1 (202) 555-0142\u202c', 'DE', '+12025550142'],
])('reads %s in %s as %s', (typed, country, number) => {
  expect(toE164(typed, country)).toBe(number);
});

test.each(['', '12', 'call me', '+999 1234567'])('refuses "%s"', typed => {
  expect(toE164(typed, 'DE')).toBeNull();
});

test('refuses an extension, which E.164 would silently drop', () => {
  expect(toE164('+44 20 7946 0000 ext. 12')).toBeNull();
});
