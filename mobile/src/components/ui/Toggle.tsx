// An on/off switch on a full-size touch target. The label is for screen readers.
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { makeStyles, radius, TOUCH_TARGET } from '../../core/theme';
import { Touchable } from './Touchable';

const TRACK_WIDTH = 44;
const THUMB = 22;
const INSET = 2;
const TRAVEL = TRACK_WIDTH - THUMB - 2 * INSET;

interface Props {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function Toggle({ label, value, onChange, disabled }: Props) {
  const styles = useStyles();
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? TRAVEL : 0, { duration: 150 }) }],
  }));

  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.target}
    >
      <View style={[styles.track, value && styles.on]}>
        <Animated.View style={[styles.thumb, slide]} />
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  target: { height: TOUCH_TARGET, justifyContent: 'center' },
  track: {
    width: TRACK_WIDTH,
    padding: INSET,
    borderRadius: radius.full,
    backgroundColor: colors.borderStrong,
  },
  on: { backgroundColor: colors.action },
  thumb: {
    width: THUMB,
    height: THUMB,
    borderRadius: radius.full,
    backgroundColor: colors.onAction,
    boxShadow: `0 1px 2px ${colors.shadow}`,
  },
}));
