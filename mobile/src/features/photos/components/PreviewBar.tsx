// The top of the preview: which room the photo is for, between Close and Undo.
import type { Geohash } from '@hereabouts/common';
import Undo2 from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton, Text } from '../../../components/ui';
import { space } from '../../../core/theme';

interface Props {
  geohash: Geohash;
  canUndo: boolean;
  onUndo: () => void;
  onClose: () => void;
}

export function PreviewBar({ geohash, canUndo, onUndo, onClose }: Props) {
  const { t } = useTranslation();
  return (
    <View style={styles.bar}>
      <IconButton icon={X} tone="default" label={t('common.close')} onPress={onClose} />
      <Text center role="heading" variant="barTitle" style={styles.title}>
        {t('photos.preview.titleBeforeCode')}{' '}
        <Text mono variant="bodyStrong" tone="accent">
          {geohash}
        </Text>
      </Text>
      <IconButton
        icon={Undo2}
        tone="default"
        label={t('common.undo')}
        disabled={!canUndo}
        onPress={onUndo}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: 52, flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.xs },
  title: { flex: 1 },
});
