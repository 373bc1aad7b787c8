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
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { makeStyles, useTheme } from '../core/theme';
import { useStartsOnMap } from '../features/area';
import { AreaChatScreen } from '../features/chat';
import { MapScreen } from '../features/map';
import { FavoritesScreen, useFavoritesTab } from '../features/favorites';
import { usePushes } from '../features/notifications';
import { SettingsScreen } from '../features/settings';
import type { TabRoutes } from './types';

// At the default height the labels clip.
const BAR_HEIGHT = 58;

const Tabs = createBottomTabNavigator<TabRoutes>();

function tab(title: string, Icon: LucideIcon): BottomTabNavigationOptions {
  return { title, tabBarIcon: ({ color }) => <Icon size={23} strokeWidth={1.75} color={color} /> };
}

export function TabNavigator() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const startsOnMap = useStartsOnMap();
  const unreadBadge = useFavoritesTab();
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
        tabBarBadgeStyle: styles.badge,
        tabBarStyle: [styles.bar, { height: BAR_HEIGHT + insets.bottom }],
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
        options={{ ...tab(t('tabs.favorites'), Star), ...unreadBadge }}
      />
      <Tabs.Screen
        name="Settings"
        component={SettingsScreen}
        options={tab(t('tabs.settings'), Settings)}
      />
    </Tabs.Navigator>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bar: { elevation: 0 },
  label: { fontSize: 11, lineHeight: 16, fontWeight: '500' },
  badge: { end: -10, fontSize: 11, fontWeight: '700', color: colors.onAction },
}));
