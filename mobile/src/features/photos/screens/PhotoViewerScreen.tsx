// One photo on the whole screen. Its preview shows until the full size has arrived.
import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { Image } from 'expo-image';
import { StatusBar } from 'expo-status-bar';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import X from 'lucide-react-native/icons/x';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { SafeAreaView, useSafeAreaFrame } from 'react-native-safe-area-context';
import { IconButton, Touchable } from '../../../components/ui';
import { makeStyles, space } from '../../../core/theme';
import { PhotoNote } from '../components/PhotoNote';
import { fittedInto, previewWithin } from '../geometry';
import { useImageLoad } from '../hooks/useImageLoad';
import { useImageSource } from '../hooks/useImageSource';
import { usePhotoLabel } from '../hooks/usePhotoLabel';
import { useZoom } from '../hooks/useZoom';

type Props = StaticScreenProps<ReactNavigation.RootParamList['PhotoViewer']>;

export function PhotoViewerScreen({ route: { params: photo } }: Props) {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const close = () => navigation.goBack();

  const label = usePhotoLabel(photo.alt);
  const room = useSafeAreaFrame();
  const shown = fittedInto(room, photo);
  const zoom = useZoom(room, shown, close);
  const preview = useImageSource(photo.imageUrl, 'preview');
  const full = useImageSource(photo.imageUrl, 'full');
  const { attempt, failed, retry, onError } = useImageLoad(photo.imageUrl);

  return (
    <View style={styles.backdrop} onAccessibilityEscape={close}>
      <StatusBar style="light" />
      <GestureDetector gesture={zoom.gesture}>
        <View collapsable={false} style={styles.room}>
          <Animated.View accessible role="img" aria-label={label} style={[shown, zoom.style]}>
            <Image
              source={preview}
              accessibilityLabel=""
              draggable={false}
              style={[styles.preview, previewWithin(shown, photo)]}
            />
            <Image
              key={attempt}
              source={full}
              allowDownscaling={false}
              accessibilityLabel=""
              draggable={false}
              onError={onError}
              style={StyleSheet.absoluteFill}
            />
          </Animated.View>
        </View>
      </GestureDetector>

      <SafeAreaView style={[StyleSheet.absoluteFill, styles.controls]}>
        <View style={styles.buttons}>
          <IconButton
            icon={X}
            tone="onAction"
            label={t('common.close')}
            onPress={close}
            style={styles.button}
          />
          <IconButton
            icon={zoom.zoomed ? ZoomOut : ZoomIn}
            tone="onAction"
            label={t(zoom.zoomed ? 'photos.viewer.zoomOut' : 'photos.viewer.zoomIn')}
            onPress={zoom.toggle}
            style={styles.button}
          />
        </View>
        {failed && (
          <Touchable onPress={retry} style={styles.retry}>
            <PhotoNote icon={RotateCw} text={t('photos.viewer.loadAgain')} />
          </Touchable>
        )}
      </SafeAreaView>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  backdrop: { flex: 1, backgroundColor: colors.photoBackdrop },
  room: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  preview: { position: 'absolute' },
  controls: { justifyContent: 'space-between', padding: space.md, pointerEvents: 'box-none' },
  buttons: { flexDirection: 'row', justifyContent: 'space-between', pointerEvents: 'box-none' },
  button: { backgroundColor: colors.photoScrim },
  retry: { alignSelf: 'center', maxWidth: '100%' },
}));
