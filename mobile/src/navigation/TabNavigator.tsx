// The four tabs. Each mounts when it is first opened.
import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import Map from 'lucide-react-native/icons/map';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Settings from 'lucide-react-native/icons/settings';
import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space, useTheme } from '../core/theme';
import { useStartsOnMap } from '../features/area';
import { AreaChatScreen } from '../features/chat';
import { MapScreen } from '../features/map';
import { FavoritesScreen, useUnreadTotal, useUnreadWords } from '../features/favorites';
import { usePushes } from '../features/notifications';
import { SettingsScreen } from '../features/settings';
import { TabButton } from './TabButton';
import type { TabRoutes } from './types';

// At the default height the labels clip.
const BAR_HEIGHT = 58;

const Tabs = createBottomTabNavigator<TabRoutes>();

function tab(title: string, Icon: LucideIcon, count = 0): BottomTabNavigationOptions {
  return {
    title,
    tabBarIcon: ({ color }) => <Icon size={23} strokeWidth={1.75} color={color} />,
    tabBarButton: (button) => <TabButton {...button} count={count} />,
  };
}

export function TabNavigator() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const startsOnMap = useStartsOnMap();
  const unread = useUnreadTotal();
  const withUnread = useUnreadWords();
  usePushes();

  return (
    <Tabs.Navigator
      initialRouteName={startsOnMap ? 'Map' : 'Chat'}
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.muted,
        tabBarLabelPosition: 'below-icon',
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: styles.label,
        tabBarStyle: { height: BAR_HEIGHT + insets.bottom, elevation: 0 },
      }}
    >
      <Tabs.Screen
        name="Chat"
        component={AreaChatScreen}
        options={tab(t('tabs.chat'), MessageCircle)}
      />
      <Tabs.Screen name="Map" component={MapScreen} options={tab(t('tabs.map'), Map)} />
      <Tabs.Screen
        name="Favorites"
        component={FavoritesScreen}
        options={{
          ...tab(t('tabs.favorites'), Star, unread),
          tabBarAccessibilityLabel: withUnread(t('tabs.favorites'), unread),
        }}
      />
      <Tabs.Screen
        name="Settings"
        component={SettingsScreen}
        options={tab(t('tabs.settings'), Settings)}
      />
    </Tabs.Navigator>
  );
}

const styles = StyleSheet.create({
  // It may use its tab's padding, which German needs on a small phone.
  label: {
    maxWidth: 120,
    marginHorizontal: -space.xs,
    fontSize: 11,
    lineHeight: 16,
    fontWeight: '500',
  },
});
