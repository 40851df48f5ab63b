import {StyleSheet, useColorScheme} from 'react-native';
import {darkColors, lightColors, type Colors} from './colors';

export type {Colors, Tone} from './colors';
export * from './shapes';

export function useTheme(): {dark: boolean; colors: Colors} {
  const dark = useColorScheme() === 'dark';
  return {dark, colors: dark ? darkColors : lightColors};
}

/** Builds a style sheet for each theme once, and returns the hook that picks one. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Colors) => Styles,
): () => Styles {
  const light = StyleSheet.create(build(lightColors));
  const dark = StyleSheet.create(build(darkColors));
  return function useStyles() {
    return useTheme().dark ? dark : light;
  };
}
