// Wraps the app's screens once, and draws sheets, dialogs and toasts over them.
import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { PortalHost } from '@gorhom/portal';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ConfirmHost } from './confirm';
import { DIALOG_HOST } from './Dialog';
import { useTopLayer } from './layers';
import { ToastHost } from './toast';

export function Overlays({ children }: { children: ReactNode }) {
  const covered = useTopLayer();

  return (
    <BottomSheetModalProvider>
      <View
        collapsable={false}
        accessibilityElementsHidden={covered}
        importantForAccessibility={covered ? 'no-hide-descendants' : 'auto'}
        style={styles.screens}
      >
        {children}
      </View>
      <ConfirmHost />
      <PortalHost name={DIALOG_HOST} />
      <ToastHost />
    </BottomSheetModalProvider>
  );
}

const styles = StyleSheet.create({ screens: { flex: 1 } });
