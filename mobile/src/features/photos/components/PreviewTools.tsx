// Under the photo in the preview: what happens to it, and the two things that can be done to it.
import Captions from 'lucide-react-native/icons/captions';
import Check from 'lucide-react-native/icons/check';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import SquareDashed from 'lucide-react-native/icons/square-dashed';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Button, Text } from '../../../components/ui';
import { space, useTheme } from '../../../core/theme';

interface Props {
  covering: boolean;
  described: boolean;
  onToggleCovering: () => void;
  onDescribe: () => void;
}

export function PreviewTools({ covering, described, onToggleCovering, onDescribe }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    // With large text these give way, so that the caption stays above the keyboard.
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      style={styles.frame}
      contentContainerStyle={styles.tools}
    >
      {covering ? (
        <View aria-live="polite">
          <Text center variant="smallStrong">
            {t('photos.cover.how')}
          </Text>
          <Text center variant="small" tone="secondary">
            {t('photos.cover.promise')}
          </Text>
        </View>
      ) : (
        <View style={styles.assurance}>
          <ShieldCheck size={16} color={colors.success} />
          <Text variant="small" tone="success" style={styles.shrink}>
            {t('photos.preview.cleaned')}
          </Text>
        </View>
      )}
      <View style={styles.buttons}>
        <Button
          size="small"
          variant={covering ? 'primary' : 'secondary'}
          icon={covering ? Check : SquareDashed}
          label={t(covering ? 'common.done' : 'photos.cover.start')}
          onPress={onToggleCovering}
        />
        <Button
          size="small"
          variant="secondary"
          icon={described ? Check : Captions}
          label={t(described ? 'photos.describe.done' : 'photos.describe.start')}
          onPress={onDescribe}
        />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 0 },
  tools: { gap: space.md, paddingHorizontal: space.lg, paddingVertical: space.md },
  assurance: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  shrink: { flexShrink: 1 },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: space.sm },
});
