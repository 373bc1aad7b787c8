// A few words that stay readable over any photo.
import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { Text } from '../../../components/ui';
import { makeStyles, radius, space, TOUCH_TARGET, useTheme } from '../../../core/theme';

export function PhotoNote({ icon: Icon, text }: { icon: LucideIcon; text: string }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.pill}>
      <Icon size={16} color={colors.onPhoto} />
      <Text variant="smallStrong" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  pill: {
    minHeight: TOUCH_TARGET,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.photoScrim,
  },
  text: { flexShrink: 1, color: colors.onPhoto },
}));
