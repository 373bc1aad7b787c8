// The foot of the preview: the caption, and Send.
import Send from 'lucide-react-native/icons/send';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton, MessageField, Problem } from '../../../components/ui';
import { makeStyles, space } from '../../../core/theme';

interface Props {
  caption: string;
  error: string | null;
  canSend: boolean;
  onChange: (caption: string) => void;
  onSend: () => void;
}

export function CaptionBar({ caption, error, canSend, onChange, onSend }: Props) {
  const styles = useStyles();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom + space.sm }]}>
      {error && <Problem text={error} />}
      <View style={styles.line}>
        <MessageField
          submitBehavior="blurAndSubmit"
          returnKeyType="done"
          label={t('photos.preview.caption')}
          placeholder={t('photos.preview.caption')}
          value={caption}
          onChangeText={onChange}
        />
        <IconButton
          icon={Send}
          tone="onAction"
          size={20}
          label={t('photos.preview.send')}
          disabled={!canSend}
          onPress={onSend}
          style={styles.send}
        />
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  bar: {
    gap: space.sm,
    paddingTop: space.sm,
    paddingLeft: space.lg,
    paddingRight: space.sm,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  line: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm },
  send: { backgroundColor: colors.action },
}));
