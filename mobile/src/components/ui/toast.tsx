// A short notice that leaves by itself. A new one replaces the last.
import { SECOND } from '@hereabouts/common';
import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { makeStyles, radius, space, TOUCH_TARGET } from '../../core/theme';
import { errorText } from '../../i18n';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TIME_TO_READ = 5 * SECOND;
const TIME_TO_ACT = 8 * SECOND;
const TAB_BAR_CLEARANCE = 56;
const COMPOSER_CLEARANCE = 72;

interface Toast {
  text: string;
  action?: { label: string; onPress: () => void };
}

const useToast = create<{ toast: Toast | null }>(() => ({ toast: null }));
const hideToast = () => useToast.setState({ toast: null });

export function showToast(toast: Toast): void {
  useToast.setState({ toast });
  AccessibilityInfo.announceForAccessibility(toast.text);
}

export function showFailure(error: unknown): void {
  showToast({ text: errorText(error) });
}

/** While a sheet or a dialog is open, the toast moves up, out of the way of its buttons. */
export function ToastHost({ atTop }: { atTop: boolean }) {
  const styles = useStyles();
  const { toast } = useToast();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);
  const bottom = Math.max(keyboardHeight, insets.bottom + TAB_BAR_CLEARANCE) + COMPOSER_CLEARANCE;

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(hideToast, toast.action ? TIME_TO_ACT : TIME_TO_READ);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <View style={[styles.dock, atTop ? { top: insets.top + space.sm } : { bottom }]}>
      {toast && (
        <Animated.View
          role="alert"
          entering={FadeIn.duration(150)}
          style={[styles.toast, !toast.action && styles.passive]}
        >
          <Text variant="secondary" style={styles.text}>
            {toast.text}
          </Text>
          {toast.action && (
            <Touchable
              style={styles.action}
              onPress={() => {
                hideToast();
                toast.action?.onPress();
              }}
            >
              <Text variant="secondaryStrong" style={styles.actionLabel}>
                {toast.action.label}
              </Text>
            </Touchable>
          )}
        </Animated.View>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  dock: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    paddingHorizontal: space.lg,
    borderRadius: radius.group,
    backgroundColor: colors.inverse,
    boxShadow: `0 6px 20px ${colors.shadow}`,
  },
  passive: { pointerEvents: 'none' },
  text: { flexShrink: 1, paddingVertical: space.md, color: colors.onInverse },
  action: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  actionLabel: { color: colors.accentOnInverse },
}));
