// The providers, then the root navigator.
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from './src/components/ui';
import { AppearanceProvider } from './src/core/appearance';
import { SignInProvider } from './src/core/session';
import { AreaLinkProvider } from './src/features/map';
import { RootNavigator } from './src/navigation/RootNavigator';
import type { Adapters } from './src/services/adapters';

export function App({ adapters }: { adapters: Adapters }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <AppearanceProvider storage={adapters.storage}>
            <ErrorBoundary onError={adapters.reportCrash}>
              <SignInProvider adapters={adapters}>
                <AreaLinkProvider links={adapters.links}>
                  <RootNavigator />
                </AreaLinkProvider>
              </SignInProvider>
            </ErrorBoundary>
          </AppearanceProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
