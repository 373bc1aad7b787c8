// The photo in the preview. While covering up, a drag draws a box on it and a tap drops one.
import type { Cover, Dimensions } from '@hereabouts/common';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import type { PreparedPhoto } from '../../../services/photos/prepare';
import { draggedCover, fittedInto, tappedCover } from '../geometry';
import { LocalPicture } from './LocalPicture';

const DRAG_THRESHOLD = 6;

// What a screen reader offers in place of dragging.
const THIRDS = [
  { name: 'top', cover: { left: 0, top: 0, width: 1, height: 1 / 3 } },
  { name: 'middle', cover: { left: 0, top: 1 / 3, width: 1, height: 1 / 3 } },
  { name: 'bottom', cover: { left: 0, top: 2 / 3, width: 1, height: 1 / 3 } },
  { name: 'left', cover: { left: 0, top: 0, width: 1 / 3, height: 1 } },
  { name: 'right', cover: { left: 2 / 3, top: 0, width: 1 / 3, height: 1 } },
] as const;

interface Props {
  photo: PreparedPhoto;
  covers: readonly Cover[];
  covering: boolean;
  onCover: (cover: Cover) => void;
}

export function CoverCanvas({ photo, covers, covering, onCover }: Props) {
  const { t } = useTranslation();
  const [room, setRoom] = useState<Dimensions>({ width: 0, height: 0 });
  const [drawing, setDrawing] = useState<Cover | null>(null);
  const corner = useSharedValue({ x: 0, y: 0 });
  const shown = fittedInto(room, photo);
  const label =
    covers.length > 0 ? t('photos.cover.count', { count: covers.length }) : t('photos.photo');

  const drag = Gesture.Pan()
    .enabled(covering)
    .runOnJS(true)
    .maxPointers(1)
    .minDistance(DRAG_THRESHOLD)
    .onBegin(({ x, y }) => corner.set({ x, y }))
    .onUpdate((finger) => setDrawing(draggedCover(corner.get(), finger, shown)))
    .onEnd((finger) => onCover(draggedCover(corner.get(), finger, shown)))
    .onFinalize(() => setDrawing(null));
  const tap = Gesture.Tap()
    .enabled(covering)
    .runOnJS(true)
    .onStart((finger) => onCover(tappedCover(finger, shown)));

  return (
    <View style={styles.room} onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}>
      <GestureDetector gesture={Gesture.Race(drag, tap)}>
        <View
          accessible
          role="img"
          aria-label={label}
          collapsable={false}
          accessibilityActions={THIRDS.map(({ name }) => ({
            name,
            label: t(`photos.cover.third.${name}`),
          }))}
          onAccessibilityAction={({ nativeEvent }) => {
            const third = THIRDS.find(({ name }) => name === nativeEvent.actionName);
            if (third) onCover(third.cover);
          }}
          style={[styles.picture, shown]}
        >
          <LocalPicture
            outlined
            file={photo.file}
            covers={drawing ? [...covers, drawing] : covers}
          />
        </View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  picture: { position: 'absolute' },
});
