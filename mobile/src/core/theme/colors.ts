// Colours named by their role, once for each scheme.
import {
  amber,
  black,
  blue,
  cyan,
  green,
  orange,
  red,
  rose,
  slate,
  translucent,
  violet,
  white,
} from './palette';

const activity = (opacity: number) => translucent(orange[500], opacity);

const eitherScheme = {
  action: orange[600],
  onAction: white,
  dangerAction: red[600],
  /** Too light to carry text: for stars, dots and drawings. */
  decoration: orange[500],
  online: green[500],
  ownBubble: [orange[600], rose[500]] as const,
  ownQuote: orange[50],
  onOwnQuote: orange[900],
  logo: [orange[500], rose[600]] as const,
  /** Quietest first. Translucent, so a map shows through. */
  activity: [activity(0.14), activity(0.26), activity(0.42), activity(0.58)] as const,
  avatars: [
    { tint: orange[100], initial: orange[800] },
    { tint: blue[100], initial: blue[700] },
    { tint: green[100], initial: green[700] },
    { tint: violet[100], initial: violet[700] },
    { tint: rose[100], initial: rose[700] },
    { tint: cyan[100], initial: cyan[800] },
    { tint: amber[100], initial: amber[800] },
  ] as const,
  coverUp: black,
  photoBackdrop: black,
  photoScrim: translucent(black, 0.6),
  onPhoto: white,
};

const light = {
  ...eitherScheme,
  surface: white,
  canvas: slate[50],
  subtle: slate[100],
  border: slate[200],
  borderStrong: slate[300],
  text: slate[900],
  secondary: slate[600],
  /** Too faint on `subtle`: use `secondary` there. */
  muted: slate[500],
  accent: orange[700],
  accentTint: orange[50],
  accentHalo: orange[100],
  accentBorder: orange[300],
  danger: red[700],
  dangerTint: red[50],
  success: green[700],
  ownCell: blue[600],
  onOwnCell: white,
  inverse: slate[900],
  onInverse: white,
  accentOnInverse: orange[400],
  scrim: translucent(slate[900], 0.5),
  shadow: translucent(slate[900], 0.16),
};

export type Colors = typeof light;

const dark: Colors = {
  ...eitherScheme,
  surface: slate[800],
  canvas: slate[900],
  subtle: slate[700],
  border: slate[700],
  borderStrong: slate[600],
  text: slate[100],
  secondary: slate[300],
  muted: slate[400],
  accent: orange[400],
  accentTint: orange[950],
  accentHalo: orange[950],
  accentBorder: orange[400],
  danger: red[400],
  dangerTint: red[950],
  success: green[300],
  ownCell: blue[400],
  onOwnCell: slate[900],
  inverse: slate[100],
  onInverse: slate[900],
  accentOnInverse: orange[700],
  scrim: translucent(black, 0.6),
  shadow: translucent(black, 0.45),
};

export const COLORS = { light, dark };
export type Scheme = keyof typeof COLORS;
