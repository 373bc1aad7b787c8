// The badge on the Favourites tab.
import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { badgeText } from '../../../components/ui';
import { useUnreadTotal } from './useUnreadTotal';
import { useUnreadWords } from './useUnreadWords';

export function useFavoritesTab(): BottomTabNavigationOptions {
  const { t } = useTranslation();
  const unread = useUnreadTotal();
  const withUnread = useUnreadWords();
  return {
    tabBarBadge: unread > 0 ? badgeText(unread) : undefined,
    tabBarAccessibilityLabel: withUnread(t('tabs.favorites'), unread),
  };
}
