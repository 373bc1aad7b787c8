// The dev panel on a small screen: a tab at the edge that opens it over the app.
import { IconButton, Touchable } from '@hereabouts/mobile/src/components/ui';
import {
  makeStyles,
  radius,
  space,
  TOUCH_TARGET,
  useTheme,
} from '@hereabouts/mobile/src/core/theme';
import type { Adapters } from '@hereabouts/mobile/src/services/adapters';
import { reloadAppAsync } from 'expo';
import Wrench from 'lucide-react-native/icons/wrench';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { DevPanel } from './DevPanel';

export function TuckedPanel({ adapters }: { adapters: Adapters }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const [open, setOpen] = useState(false);

  if (!open) {
    return (
      <Touchable
        aria-label="Open the dev panel"
        hitSlop={space.md}
        onPress={() => setOpen(true)}
        style={styles.tab}
      >
        <Wrench size={11} color={colors.onInverse} />
      </Touchable>
    );
  }
  return (
    <SafeAreaProvider style={styles.cover}>
      <SafeAreaView style={styles.fill}>
        <DevPanel
          adapters={adapters}
          restartApp={() => void reloadAppAsync()}
          action={
            <IconButton icon={X} label="Close the dev panel" onPress={() => setOpen(false)} />
          }
        />
      </SafeAreaView>
    </SafeAreaProvider>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  // No wider than the app's gutter, so it covers nothing.
  tab: {
    position: 'absolute',
    top: '42%',
    right: 0,
    width: space.lg,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: radius.small,
    borderBottomLeftRadius: radius.small,
    backgroundColor: colors.muted,
  },
  cover: { position: 'absolute', inset: 0, backgroundColor: colors.surface },
  fill: { flex: 1 },
}));
