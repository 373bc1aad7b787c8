// A photo that is still on this phone, in the very frame that it will have once it is posted.
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePhotoFrame } from '../hooks/usePhotoFrame';
import type { PhotoDraft } from '../store/drafts';
import { LocalPicture } from './LocalPicture';
import { UploadRing } from './UploadRing';

interface Props {
  photo: PhotoDraft;
  /** From 0 to 1, or null while no upload is under way. */
  progress: number | null;
  onCancel: () => void;
}

export function UnsentPhoto({ photo, progress, onCancel }: Props) {
  const { t } = useTranslation();
  const { frame, whole } = usePhotoFrame(photo);
  const label = photo.alt ? t('photos.described', { alt: photo.alt }) : t('photos.photo');

  return (
    <View style={[styles.frame, frame]}>
      <View style={[styles.whole, whole]}>
        <LocalPicture key={photo.file} file={photo.file} covers={photo.covers} label={label} />
      </View>
      {progress !== null && <UploadRing progress={progress} onCancel={onCancel} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  whole: { position: 'absolute' },
});
