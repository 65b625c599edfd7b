import { StyleSheet, useColorScheme } from 'react-native';

import { themes, type Theme } from '@/config/theme';
import { useAppearance } from '@/state/appearance';

export function useTheme(): Theme {
  const appearance = useAppearance((state) => state.appearance);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return themes[appearance === 'system' ? systemScheme : appearance];
}

/** Builds a style sheet once for each theme, and returns the hook that picks the current one. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: Theme) => Styles
): () => Styles {
  const sheets = {
    light: StyleSheet.create(build(themes.light)),
    dark: StyleSheet.create(build(themes.dark)),
  };
  return function useStyles() {
    return sheets[useTheme().scheme];
  };
}
