// Our colours under React Navigation's names.
import { DefaultTheme, type Theme } from '@react-navigation/native';
import { useTheme } from '../core/theme';

export function useNavigationTheme(): Theme {
  const { scheme, colors } = useTheme();
  return {
    dark: scheme === 'dark',
    fonts: DefaultTheme.fonts,
    colors: {
      primary: colors.accent,
      background: colors.surface,
      card: colors.surface,
      text: colors.text,
      border: colors.border,
      notification: colors.action,
    },
  };
}
