// The foot of the preview: the caption, and Send.
import Send from 'lucide-react-native/icons/send';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton, Problem } from '../../../components/ui';
import { makeStyles, radius, space, TOUCH_TARGET, typeScale, useTheme } from '../../../core/theme';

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
  const { colors, scheme } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom + space.sm }]}>
      {error && <Problem text={error} />}
      <View style={styles.line}>
        <TextInput
          multiline
          submitBehavior="blurAndSubmit"
          returnKeyType="done"
          aria-label={t('photos.preview.caption')}
          placeholder={t('photos.preview.caption')}
          placeholderTextColor={colors.secondary}
          cursorColor={colors.accent}
          keyboardAppearance={scheme}
          value={caption}
          onChangeText={onChange}
          style={styles.input}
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
  input: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    maxHeight: 110,
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    paddingBottom: space.md,
    borderRadius: radius.pill,
    backgroundColor: colors.subtle,
    color: colors.text,
    fontSize: typeScale.body.fontSize,
    outlineWidth: 0,
    outlineStyle: 'solid',
    fieldSizing: 'content',
  },
}));
