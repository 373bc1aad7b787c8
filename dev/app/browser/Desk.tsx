// A wide window: the app in a phone-sized frame, beside the dev panel.
import { Button } from '@hereabouts/mobile/src/components/ui';
import { makeStyles, radius, space } from '@hereabouts/mobile/src/core/theme';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useReducer } from 'react';
import { View } from 'react-native';
import { DevPanel } from '../panel/DevPanel';
import { adapters } from './adapters';

const SCREEN = { width: 390, height: 844 };
const BEZEL = 10;

// With no opener the new window starts with empty storage, and so is another phone.
function openSecondPhone() {
  window.open('/', '_blank', `noopener,width=${SCREEN.width},height=${SCREEN.height}`);
}

export function Desk() {
  const styles = useStyles();
  const [launch, restartApp] = useReducer((count: number) => count + 1, 0);

  return (
    <View style={styles.desk}>
      <View role="main" style={styles.phone}>
        {/* A window of its own, so that the app measures a phone's screen and not the desk. */}
        <iframe
          key={launch}
          title="Hereabouts"
          src={location.href}
          style={{ flex: 1, border: 0 }}
        />
      </View>
      <View style={styles.panel}>
        <DevPanel
          adapters={adapters}
          restartApp={restartApp}
          action={
            <Button
              size="small"
              variant="secondary"
              icon={Smartphone}
              label="Second phone"
              onPress={openSecondPhone}
            />
          }
        />
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, scheme }) => ({
  desk: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xxl,
    padding: space.lg,
    backgroundColor: scheme === 'dark' ? colors.canvas : colors.border,
  },
  phone: {
    width: SCREEN.width + 2 * BEZEL,
    height: '100%',
    maxHeight: SCREEN.height + 2 * BEZEL,
    borderWidth: BEZEL,
    borderColor: colors.photoBackdrop,
    borderRadius: radius.sheet + BEZEL,
    backgroundColor: colors.surface,
    boxShadow: `0 0 0 2px ${colors.borderStrong}, 0 24px 48px ${colors.shadow}`,
    overflow: 'hidden',
  },
  panel: {
    width: 420,
    maxHeight: '100%',
    borderRadius: radius.sheet,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
}));
