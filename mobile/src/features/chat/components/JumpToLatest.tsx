// Takes a reader who scrolled up back down, and counts what they have not seen.
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Badge, Touchable } from '../../../components/ui';
import { makeStyles, radius, space, TOUCH_TARGET, useTheme } from '../../../core/theme';

interface Props {
  unseen: number;
  /** The list is about to move by itself. */
  busy: boolean;
  onPress: () => void;
}

export function JumpToLatest({ unseen, busy, onPress }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();

  return (
    <Touchable
      aria-label={unseen > 0 ? t('chat.jumpToNew', { count: unseen }) : t('chat.jump')}
      aria-busy={busy}
      onPress={onPress}
      style={styles.button}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors.secondary} />
      ) : (
        <ChevronDown size={22} color={colors.secondary} />
      )}
      <View style={styles.count}>
        <Badge count={unseen} />
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  button: {
    position: 'absolute',
    right: space.md,
    bottom: space.md,
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: `0 2px 10px ${colors.shadow}`,
  },
  count: {
    position: 'absolute',
    bottom: 32,
    left: -space.md,
    right: -space.md,
    alignItems: 'center',
  },
}));
