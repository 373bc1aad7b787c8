export { FavoriteStar } from './components/FavoriteStar';
export { useFavorites } from './hooks/useFavorites';
export { useLiveUnread } from './hooks/useLiveUnread';
export { useMarkRead } from './hooks/useMarkRead';
export { useUnreadTotal } from './hooks/useUnreadTotal';
export { useUnreadWords } from './hooks/useUnreadWords';
export { FavoritesScreen } from './screens/FavoritesScreen';
