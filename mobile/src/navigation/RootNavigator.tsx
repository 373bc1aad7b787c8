// The sign-in state picks the screens. The splash covers the restore.
import { NavigationContainer } from '@react-navigation/native';
import { hideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { Overlays } from '../components/ui';
import { SessionProvider, useSignInState } from '../core/session';
import { useTheme } from '../core/theme';
import { AccountGate, WelcomeScreen } from '../features/auth';
import { FirstSteps } from './FirstSteps';
import { MemberNavigator } from './MemberNavigator';
import { useNavigationTheme } from './useNavigationTheme';

export function RootNavigator() {
  const { status, session } = useSignInState();
  const { scheme } = useTheme();
  const navigationTheme = useNavigationTheme();
  const restored = status !== 'restoring';

  useEffect(() => {
    if (restored) void hideAsync();
  }, [restored]);

  if (!restored) return null;
  return (
    <>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {session ? (
        <SessionProvider session={session}>
          <AccountGate>
            <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
              <Overlays>
                <FirstSteps>
                  <MemberNavigator />
                </FirstSteps>
              </Overlays>
            </NavigationContainer>
          </AccountGate>
        </SessionProvider>
      ) : (
        <Overlays>
          <WelcomeScreen />
        </Overlays>
      )}
    </>
  );
}
