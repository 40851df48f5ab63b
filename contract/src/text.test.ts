import {text} from './text';

test.each(['李', 'Zoë', '🚚🚚🚚'])(
  'takes %s as at most three characters',
  typed => {
    expect(text(1, 3).parse(` ${typed} `)).toBe(typed);
  },
);

test.each(['   ', 'four', 'a\0', 'a\ud83d'])('refuses %j', typed => {
  expect(text(1, 3).safeParse(typed).success).toBe(false);
});
