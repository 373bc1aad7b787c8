// A strip across the screen for a condition that lasts, such as being offline.
import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { makeStyles, space, TOUCH_TARGET, useTheme } from '../../core/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  icon: LucideIcon;
  text: string;
  action?: { label: string; onPress: () => void };
}

export function Banner({ icon: Icon, text, action }: Props) {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <View role="status" aria-live="polite" style={styles.banner}>
      <View aria-hidden>
        <Icon size={16} color={colors.secondary} />
      </View>
      <Text variant="small" tone="secondary" style={[styles.text, action && styles.grow]}>
        {text}
      </Text>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <Text variant="smallStrong" tone="accent" center>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    backgroundColor: colors.subtle,
  },
  text: { flexShrink: 1, paddingVertical: 7, fontWeight: '500' },
  grow: { flex: 1 },
  action: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: '40%',
    justifyContent: 'center',
  },
}));
