export { FavoriteStar } from './components/FavoriteStar';
export { useFavorites } from './hooks/useFavorites';
export { useFavoritesTab } from './hooks/useFavoritesTab';
export { useLiveUnread } from './hooks/useLiveUnread';
export { useMarkRead } from './hooks/useMarkRead';
export { FavoritesScreen } from './screens/FavoritesScreen';
