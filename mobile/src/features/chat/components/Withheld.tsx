// Holds the place of a message that was deleted, or is hidden pending review.
import EyeOff from 'lucide-react-native/icons/eye-off';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import { Text } from '../../../components/ui';
import { makeStyles, radius, space, useTheme } from '../../../core/theme';

interface Props {
  status: 'deleted' | 'hidden';
  onLongPress?: () => void;
}

export function Withheld({ status, onLongPress }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const Icon = status === 'deleted' ? Trash : EyeOff;

  return (
    <Pressable accessible={false} tabIndex={-1} onLongPress={onLongPress} style={styles.outline}>
      <Icon size={15} color={colors.muted} />
      <Text variant="secondary" tone="muted" style={styles.words}>
        {t(`chat.gone.${status}`)}
      </Text>
    </Pressable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  outline: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: space.md,
    paddingVertical: 7,
    borderRadius: radius.card,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
  },
  words: { flexShrink: 1, fontStyle: 'italic' },
}));
