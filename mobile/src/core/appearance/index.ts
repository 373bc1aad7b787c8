export { useAppearanceChoice, useFollowAccountAppearance } from './accountAppearance';
export { AppearanceProvider } from './AppearanceProvider';
