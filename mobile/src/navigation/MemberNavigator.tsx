// The tabs, and the screens that open over them.
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useKeepConnected } from '../core/network';
import { useFollowAreaLinks } from '../features/map';
import { PhotoPreviewScreen, PhotoViewerScreen } from '../features/photos';
import { YourDataScreen } from '../features/privacy';
import { EditOwnProfileScreen, UserProfileScreen } from '../features/profile';
import {
  BlockListScreen,
  ReviewScreen,
  SuspensionsScreen,
  useFollowBlocks,
} from '../features/safety';
import { AboutScreen, AreaPostsScreen, YourPostsScreen } from '../features/settings';
import { TabNavigator } from './TabNavigator';
import type { MemberRoutes } from './types';

const Stack = createNativeStackNavigator<MemberRoutes>();

export function MemberNavigator() {
  useKeepConnected();
  useFollowBlocks();
  useFollowAreaLinks();

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="UserProfile" component={UserProfileScreen} />
      <Stack.Screen name="EditProfile" component={EditOwnProfileScreen} />
      <Stack.Screen name="YourData" component={YourDataScreen} />
      <Stack.Screen name="YourPosts" component={YourPostsScreen} />
      <Stack.Screen name="AreaPosts" component={AreaPostsScreen} />
      <Stack.Screen name="BlockList" component={BlockListScreen} />
      <Stack.Screen name="Review" component={ReviewScreen} />
      <Stack.Screen name="Suspensions" component={SuspensionsScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
      {/* Their own drags would compete with the swipe back. */}
      <Stack.Group screenOptions={{ animation: 'fade', gestureEnabled: false }}>
        <Stack.Screen name="PhotoPreview" component={PhotoPreviewScreen} />
        <Stack.Screen name="PhotoViewer" component={PhotoViewerScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
