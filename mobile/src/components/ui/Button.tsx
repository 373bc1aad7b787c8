// A labelled button. A screen has at most one `primary`.
import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { ICON_SIZE, radius, space, TOUCH_TARGET, useTheme } from '../../core/theme';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANTS = {
  primary: { fill: 'action', ink: 'onAction' },
  secondary: { fill: 'subtle', ink: 'text' },
  ghost: { fill: null, ink: 'accent' },
  danger: { fill: 'dangerAction', ink: 'onAction' },
  caution: { fill: 'dangerTint', ink: 'danger' },
} as const;

interface Props extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: keyof typeof VARIANTS;
  size?: 'regular' | 'small';
  icon?: LucideIcon;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  size = 'regular',
  icon: Icon,
  busy = false,
  disabled,
  style,
  ...rest
}: Props) {
  const { colors } = useTheme();
  const { fill, ink } = VARIANTS[variant];
  const small = size === 'small';

  return (
    <Touchable
      aria-busy={busy}
      disabled={busy || disabled}
      style={[
        styles.button,
        small && styles.small,
        fill && { backgroundColor: colors[fill] },
        busy && styles.busy,
        style,
      ]}
      {...rest}
    >
      {busy && <ActivityIndicator aria-hidden color={colors[ink]} />}
      {!busy && Icon && <Icon size={small ? 16 : ICON_SIZE} color={colors[ink]} />}
      <Text
        center
        variant={small ? 'secondaryStrong' : 'bodyStrong'}
        style={[styles.label, { color: colors[ink] }]}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.control,
  },
  small: { minHeight: TOUCH_TARGET, borderRadius: radius.pill },
  busy: { opacity: 0.85 },
  label: { flexShrink: 1 },
});
