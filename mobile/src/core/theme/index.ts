export type { Colors } from './colors';
export { makeStyles } from './makeStyles';
export {
  CAPPED_SCALE,
  ICON_SIZE,
  MONO_FONT,
  radius,
  ROOMY_WIDTH,
  space,
  TOUCH_TARGET,
  typeScale,
} from './metrics';
export { ThemeProvider, useTheme } from './ThemeProvider';
