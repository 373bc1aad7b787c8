// Spacing, corners and the type scale, which are the same in both schemes.
import { Platform, type TextStyle } from 'react-native';

/** `lg` is the screen gutter, and `xl` that of the first-run screens. */
export const space = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = {
  small: 8,
  control: 12,
  card: 12,
  group: 16,
  pill: 22,
  sheet: 24,
  full: 999,
} as const;

/** A narrower screen is a small phone. */
export const ROOMY_WIDTH = 360;
export const TOUCH_TARGET = 44;
export const ICON_SIZE = 20;

export const typeScale = {
  display: { fontSize: 56, lineHeight: 64, fontWeight: '600', letterSpacing: -1 },
  hero: { fontSize: 28, lineHeight: 34, fontWeight: '700', letterSpacing: -0.3 },
  title: { fontSize: 22, lineHeight: 28, fontWeight: '600', letterSpacing: -0.2 },
  barTitle: { fontSize: 18, lineHeight: 24, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 22, fontWeight: '400' },
  bodyStrong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  secondary: { fontSize: 14, lineHeight: 20, fontWeight: '400' },
  secondaryStrong: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  small: { fontSize: 13, lineHeight: 18, fontWeight: '400' },
  smallStrong: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '400' },
  captionStrong: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
} as const satisfies Record<string, TextStyle>;

/** How far large text may grow where nothing can scroll to make room for it. */
export const CAPPED_SCALE = 1.4;

export const MONO_FONT = Platform.select({ ios: 'Menlo', default: 'monospace' });
