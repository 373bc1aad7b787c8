export { useSavePreference } from './hooks/useSavePreference';
export { EditOwnProfileScreen } from './screens/EditOwnProfileScreen';
export { ProfileSetupScreen } from './screens/ProfileSetupScreen';
export { UserProfileScreen } from './screens/UserProfileScreen';
