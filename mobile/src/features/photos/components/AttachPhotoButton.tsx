// The composer's image button: it leads through the choice of a photo to its preview.
import type { Area } from '@hereabouts/common';
import { useNavigation } from '@react-navigation/native';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton, Spinner } from '../../../components/ui';
import { useSession } from '../../../core/session';
import { TOUCH_TARGET, useTheme } from '../../../core/theme';
import { useChoosePhoto } from '../hooks/useChoosePhoto';
import { previewStore, type PreviewRequest } from '../store/preview';
import { SourceSheet } from './SourceSheet';

interface Props {
  area: Area;
  disabled?: boolean;
  /** What is typed so far, which becomes the caption. */
  getCaption: () => string;
  /** The one given when the photo was chosen is called, so the photo cannot change rooms. */
  onSend: PreviewRequest['onSend'];
}

export function AttachPhotoButton({ area, disabled, getCaption, onSend }: Props) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const session = useSession();
  const navigation = useNavigation();
  const { start, preparing, sheet } = useChoosePhoto('whole', (photo) => {
    const request = { photo, geohash: area.geohash, caption: getCaption(), onSend };
    previewStore(session).setState({ request });
    navigation.navigate('PhotoPreview');
  });

  return (
    <>
      {preparing ? (
        <Spinner label={t('photos.preparing')} color={colors.accent} style={styles.busy} />
      ) : (
        <IconButton icon={ImagePlus} label={t('photos.add')} disabled={disabled} onPress={start} />
      )}
      <SourceSheet title={t('photos.add')} {...sheet} />
    </>
  );
}

const styles = StyleSheet.create({ busy: { width: TOUCH_TARGET, height: TOUCH_TARGET } });
