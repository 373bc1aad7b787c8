export { AboutScreen } from './screens/AboutScreen';
export { AreaPostsScreen } from './screens/AreaPostsScreen';
export { SettingsScreen } from './screens/SettingsScreen';
export { SuspendedScreen } from './screens/SuspendedScreen';
export { YourPostsScreen } from './screens/YourPostsScreen';
