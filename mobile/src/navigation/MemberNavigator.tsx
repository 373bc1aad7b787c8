// The tabs, and the screens that open over them.
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useKeepConnected } from '../core/network';
import { YourDataScreen } from '../features/privacy';
import { TabNavigator } from './TabNavigator';
import type { MemberRoutes } from './types';

const Stack = createNativeStackNavigator<MemberRoutes>();

export function MemberNavigator() {
  useKeepConnected();

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="YourData" component={YourDataScreen} />
    </Stack.Navigator>
  );
}
