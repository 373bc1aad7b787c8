// A message's photo in a list: its frame at once, then a blur of it, then the preview.
import type { Message } from '@hereabouts/common';
import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { Touchable } from '../../../components/ui';
import { useSession } from '../../../core/session';
import { makeStyles, space } from '../../../core/theme';
import { useImageLoad } from '../hooks/useImageLoad';
import { useImageSource } from '../hooks/useImageSource';
import { usePhotoFrame } from '../hooks/usePhotoFrame';
import { usePhotoLabel } from '../hooks/usePhotoLabel';
import { justUploadedStore } from '../store/justUploaded';
import { LocalPicture } from './LocalPicture';
import { PhotoNote } from './PhotoNote';

const FADE_MS = 150;

interface Props {
  message: Pick<Message, 'imageUrl' | 'imageWidth' | 'imageHeight' | 'imageThumbhash' | 'imageAlt'>;
  onLongPress?: () => void;
}

export function MessagePhoto({ message, onLongPress }: Props) {
  const { imageUrl, imageWidth: width, imageHeight: height, imageAlt: alt } = message;
  if (!imageUrl || !width || !height) return null;
  return (
    <FramedPhoto
      photo={{ imageUrl, width, height, alt }}
      thumbhash={message.imageThumbhash}
      onLongPress={onLongPress}
    />
  );
}

interface FramedProps extends Pick<Props, 'onLongPress'> {
  photo: ReactNavigation.RootParamList['PhotoViewer'];
  thumbhash: string | null;
}

function FramedPhoto({ photo, thumbhash, onLongPress }: FramedProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { frame, whole } = usePhotoFrame(photo);
  const source = useImageSource(photo.imageUrl, 'preview');
  const { attempt, failed, retry, onError } = useImageLoad(photo.imageUrl);
  const label = usePhotoLabel(photo.alt);
  const justUploaded = justUploadedStore(useSession());
  const draft = useStore(justUploaded, (drafts) => drafts[photo.imageUrl]);

  return (
    <Touchable
      aria-label={failed ? t('photos.loadAgain') : label}
      onPress={failed ? retry : () => navigation.navigate('PhotoViewer', photo)}
      onLongPress={onLongPress}
      style={[styles.frame, frame]}
    >
      <Image
        key={attempt}
        source={source}
        placeholder={thumbhash && `thumbhash:/${thumbhash}`}
        placeholderContentFit="cover"
        recyclingKey={photo.imageUrl}
        cachePolicy="memory-disk"
        transition={draft ? 0 : FADE_MS}
        accessibilityLabel=""
        draggable={false}
        onDisplay={draft && (() => justUploaded.setState({ [photo.imageUrl]: undefined }))}
        onError={onError}
        style={StyleSheet.absoluteFill}
      />
      {draft && !failed && <LocalPicture {...draft} place={whole} />}
      {failed && <PhotoNote icon={RotateCw} text={t('photos.loadAgain')} />}
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.sm,
    overflow: 'hidden',
    backgroundColor: colors.subtle,
  },
}));
