// An accent icon on a tinted square, to lead a row or a card.
import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { ICON_SIZE, makeStyles, radius, useTheme } from '../../core/theme';

export function IconTile({ icon: Icon }: { icon: LucideIcon }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.tile}>
      <Icon size={ICON_SIZE} color={colors.accent} />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  tile: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.accentTint,
  },
}));
