// Wraps the app's screens once, and draws sheets, dialogs and toasts over them.
import { PortalProvider } from '@gorhom/portal';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ConfirmHost } from './confirm';
import { useTopLayer } from './openLayers';
import { ToastHost } from './toast';

export function Overlays({ children }: { children: ReactNode }) {
  const covered = useTopLayer();

  return (
    <>
      <PortalProvider>
        <View
          collapsable={false}
          accessibilityElementsHidden={covered}
          importantForAccessibility={covered ? 'no-hide-descendants' : 'auto'}
          style={styles.screens}
        >
          {children}
        </View>
        <ConfirmHost />
      </PortalProvider>
      <ToastHost atTop={covered} />
    </>
  );
}

const styles = StyleSheet.create({ screens: { flex: 1 } });
