// A photo that is still on this phone, in the very frame that it will have once it is posted.
import { StyleSheet, View } from 'react-native';
import { usePhotoFrame } from '../hooks/usePhotoFrame';
import { usePhotoLabel } from '../hooks/usePhotoLabel';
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
  const { file, covers, alt } = photo;
  const { frame, whole } = usePhotoFrame(photo);
  const label = usePhotoLabel(alt);

  return (
    <View style={[styles.frame, frame]}>
      <LocalPicture file={file} covers={covers} label={label} place={whole} />
      {progress !== null && <UploadRing progress={progress} onCancel={onCancel} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
