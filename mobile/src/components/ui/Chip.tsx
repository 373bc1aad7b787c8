// A pill on a full-height touch target. Given `selected`, it is one choice of a radio group.
import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { makeStyles, radius, space, TOUCH_TARGET, useTheme } from '../../core/theme';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Omit<TouchableProps, 'children'> {
  label: string;
  selected?: boolean;
  icon?: LucideIcon;
  /** Takes its share of a row's width, and so needs little padding of its own. */
  stretch?: boolean;
}

export function Chip({ label, selected, icon: Icon, stretch, style, ...rest }: Props) {
  const styles = useStyles();
  const { colors } = useTheme();
  const tone = selected ? 'onAction' : 'secondary';

  return (
    <Touchable
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      style={[styles.target, stretch && styles.stretch, style]}
      {...rest}
    >
      <View style={[styles.pill, stretch && styles.snug, selected && styles.selected]}>
        {Icon && <Icon size={16} color={colors[tone]} />}
        <Text variant="smallStrong" tone={tone} style={!selected && styles.resting}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, justifyContent: 'center' },
  pill: {
    minHeight: 32,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  stretch: { flexGrow: 1 },
  snug: { paddingHorizontal: 6 },
  selected: { borderColor: colors.action, backgroundColor: colors.action },
  resting: { fontWeight: '500' },
}));
