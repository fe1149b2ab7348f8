import { StyleSheet, useColorScheme } from 'react-native';
import { PALETTES, type Palette } from './palette';

export function useScheme(): keyof typeof PALETTES {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
}

export function usePalette(): Palette {
  return PALETTES[useScheme()];
}

/** Builds a style sheet for each scheme once, and returns the hook that picks the system's. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(build: (palette: Palette) => T): () => T {
  const sheets = { light: StyleSheet.create(build(PALETTES.light)), dark: StyleSheet.create(build(PALETTES.dark)) };
  return function useStyles() {
    return sheets[useScheme()];
  };
}
