// Style sheets that depend on the theme, each built at most once a scheme.
import { StyleSheet } from 'react-native';
import type { Scheme } from './colors';
import { useTheme, type Theme } from './ThemeProvider';

export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: Theme) => Styles,
): () => Styles {
  const sheets: Partial<Record<Scheme, Styles>> = {};
  const sheetFor = (theme: Theme) => (sheets[theme.scheme] ??= StyleSheet.create(build(theme)));

  return function useStyles() {
    return sheetFor(useTheme());
  };
}
