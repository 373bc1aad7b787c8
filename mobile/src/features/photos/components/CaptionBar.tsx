// The foot of the preview: the caption, and Send.
import Send from 'lucide-react-native/icons/send';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton, Text } from '../../../components/ui';
import { makeStyles, radius, space, TOUCH_TARGET, typeScale, useTheme } from '../../../core/theme';

interface Props {
  caption: string;
  /** Why the photo cannot be sent as things are. */
  obstacle: string | null;
  onChange: (caption: string) => void;
  onSend: () => void;
}

export function CaptionBar({ caption, obstacle, onChange, onSend }: Props) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom + space.sm }]}>
      {obstacle && (
        <Text role="alert" variant="small" tone="danger">
          {obstacle}
        </Text>
      )}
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
          tone="accent"
          label={t('photos.preview.send')}
          disabled={obstacle !== null}
          onPress={onSend}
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
    paddingRight: space.xs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  line: { flexDirection: 'row', alignItems: 'flex-end', gap: space.xs },
  input: {
    ...typeScale.body,
    flex: 1,
    minHeight: TOUCH_TARGET,
    maxHeight: 110,
    paddingHorizontal: space.lg,
    paddingVertical: 11,
    borderRadius: radius.pill,
    backgroundColor: colors.subtle,
    color: colors.text,
  },
}));
