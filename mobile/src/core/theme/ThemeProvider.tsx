// Turns a theme choice into colours for the tree below. Nest one to force a scheme on a screen.
import type { ThemeChoice } from '@hereabouts/common';
import { createContext, use, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { COLORS, type Colors, type Scheme } from './colors';

export interface Theme {
  scheme: Scheme;
  colors: Colors;
}

const THEMES: Record<Scheme, Theme> = {
  light: { scheme: 'light', colors: COLORS.light },
  dark: { scheme: 'dark', colors: COLORS.dark },
};

const ThemeContext = createContext(THEMES.light);

export function ThemeProvider({ choice, children }: { choice: ThemeChoice; children: ReactNode }) {
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = choice === 'system' ? system : choice;
  return <ThemeContext value={THEMES[scheme]}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return use(ThemeContext);
}
