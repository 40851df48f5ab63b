const REGULAR = 'Roboto-Regular';
const MEDIUM = 'Roboto-Medium';
const BOLD = 'Roboto-Bold';

export const typography = {
  body: {fontFamily: REGULAR, fontSize: 16, lineHeight: 22},
  strong: {fontFamily: MEDIUM, fontSize: 16, lineHeight: 22},
  caption: {fontFamily: REGULAR, fontSize: 14, lineHeight: 20},
  label: {fontFamily: MEDIUM, fontSize: 14, lineHeight: 20},
  button: {fontFamily: BOLD, fontSize: 16, lineHeight: 22},
  cardTitle: {fontFamily: MEDIUM, fontSize: 18, lineHeight: 24},
  sheetTitle: {fontFamily: BOLD, fontSize: 20, lineHeight: 26},
  headline: {fontFamily: BOLD, fontSize: 24, lineHeight: 30},
  total: {fontFamily: BOLD, fontSize: 34, lineHeight: 42},
};

export const radii = {
  small: 8,
  field: 12,
  card: 16,
  section: 24,
  sheet: 28,
  pill: 999,
};

export const spacing = {tight: 8, gap: 12, gutter: 16};

export const heights = {chip: 28, touch: 48, mainButton: 56};
