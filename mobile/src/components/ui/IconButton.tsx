// An icon on a full-size touch target. The label is for screen readers.
import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import { radius, TOUCH_TARGET, useTheme } from '../../core/theme';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Omit<TouchableProps, 'children'> {
  icon: LucideIcon;
  label: string;
  tone?: 'default' | 'secondary' | 'muted' | 'accent' | 'danger' | 'onAction';
  /** A colour for the inside of the outline, as on a lit star. */
  fill?: string;
  size?: number;
}

export function IconButton({
  icon: Icon,
  label,
  tone = 'secondary',
  fill = 'none',
  size = 22,
  style,
  ...rest
}: Props) {
  const color = useTheme().colors[tone === 'default' ? 'text' : tone];
  return (
    <Touchable aria-label={label} style={[styles.target, style]} {...rest}>
      <Icon size={size} color={color} fill={fill} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
