export { AppearanceProvider, useAdoptAppearance } from './AppearanceProvider';
