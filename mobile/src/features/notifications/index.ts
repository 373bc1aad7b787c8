export { FavoritesMuted } from './components/FavoritesMuted';
export { NotificationToggles } from './components/NotificationToggles';
export { usePushes } from './hooks/usePushes';
export { useAskForPushes } from './hooks/usePushStatus';
