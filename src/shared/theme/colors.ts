export type Tone = 'neutral' | 'success' | 'info' | 'warning' | 'danger';

const fixed = {
  accept: '#2E7D32',
  destructive: '#C62828',
  offlineStrip: '#7A001F',
  /** Text and icons on any of the strong fills. */
  onFill: '#FFFFFF',
  headerInset: '#00000047',
  /** A signature is dark ink on white in both themes. */
  paper: '#FFFFFF',
  ink: '#1F2D38',
  paperText: '#5B6873',
  paperRule: '#42627D29',
};

export const lightColors = {
  ...fixed,
  main: '#CC0033',
  header: '#CC0033',
  link: '#CC0033',
  icon: '#42627D',
  page: '#F4F7FA',
  card: '#FFFFFF',
  inset: '#E9EEF3',
  text: '#1F2D38',
  muted: '#5B6873',
  border: '#42627D29',
  floating: '#1F2830',
  shadow: '#1F2D3814',
  tones: {
    neutral: {fill: '#E9EEF3', text: '#42627D'},
    success: {fill: '#E6F4E8', text: '#1B6B2A'},
    info: {fill: '#E5F0FB', text: '#14549E'},
    warning: {fill: '#FFF7E6', text: '#704500'},
    danger: {fill: '#FFF0F2', text: '#8F0024'},
  } satisfies Record<Tone, {fill: string; text: string}>,
};

export type Colors = typeof lightColors;

export const darkColors: Colors = {
  ...fixed,
  main: '#B52A48',
  header: '#8A263C',
  link: '#FF91A8',
  icon: '#7E9BB3',
  page: '#080C10',
  card: '#161F28',
  inset: '#202C37',
  text: '#F2F5F7',
  muted: '#96A3AE',
  border: '#9EB5C73D',
  floating: '#2B3844',
  shadow: '#00000052',
  tones: {
    neutral: {fill: '#202C37', text: '#9EB5C7'},
    success: {fill: '#12291A', text: '#7FDB95'},
    info: {fill: '#12233A', text: '#9CC7F5'},
    warning: {fill: '#2A2112', text: '#FFD98A'},
    danger: {fill: '#2A151C', text: '#FF91A8'},
  },
};
