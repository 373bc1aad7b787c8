// The surface that the entry point handed in, under the map's controls.
import { areaOf, encodeGeohash, wrapLongitude, type Point } from '@hereabouts/common';
import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/ui';
import { useSession } from '../../../core/session';
import { CAPPED_SCALE, space } from '../../../core/theme';
import type { Size } from '../../../services/mapSurface';
import { useGoToArea, useRange } from '../../area';
import { cameraInside, cameraOn, worldCamera, zoomLimits } from '../grid/cameras';
import { useCamera } from '../hooks/useCamera';
import { useDrawnCells } from '../hooks/useDrawnCells';
import { useMyLocation } from '../hooks/useMyLocation';
import { ActivityNotice } from './ActivityNotice';
import { Floating } from './Floating';
import { Legend } from './Legend';
import { MyLocationButton } from './MyLocationButton';
import { ZoomButtons } from './ZoomButtons';

export function CellMap({ size }: { size: Size }) {
  const { t } = useTranslation();
  const { MapSurface } = useSession().adapters;
  const onScreen = useIsFocused();
  const range = useRange();
  const goToArea = useGoToArea();
  const { camera, surface, flyTo } = useCamera(size);
  const { block, rows, activity } = useDrawnCells(camera, size, onScreen);
  const myLocation = useMyLocation((cell) => flyTo(cameraOn(cell, size)));
  const limits = zoomLimits(size, range);
  const zoomedOut = block.length < range;

  function choose({ lat, lon }: Point) {
    if (Math.abs(lat) > 90) return;
    const cell = encodeGeohash(lat, wrapLongitude(lon), block.length);
    if (zoomedOut) flyTo(cameraInside(cell, size));
    else goToArea(areaOf(cell));
  }

  // Behind another tab, a provider's map would follow the member from room to room.
  if (!onScreen) return null;
  return (
    <>
      <MapSurface
        ref={surface}
        size={size}
        camera={camera}
        zoomLimits={limits}
        rows={rows}
        extent={block}
        onTap={choose}
      />
      <View style={[StyleSheet.absoluteFill, styles.overlay]}>
        <ActivityNotice status={activity.status} onRetry={activity.retry} />
        <View style={[styles.controls, styles.top]}>
          {zoomedOut && (
            <Floating style={styles.hint}>
              <Text variant="small" tone="secondary" maxFontSizeMultiplier={CAPPED_SCALE}>
                {t('map.tapToZoom')}
              </Text>
            </Floating>
          )}
          <ZoomButtons
            camera={camera}
            limits={limits}
            onZoom={flyTo}
            onWorld={() => flyTo(worldCamera(size))}
          />
        </View>
        <View style={[styles.controls, styles.bottom]}>
          <Legend loading={activity.status === 'loading'} />
          <MyLocationButton {...myLocation} />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  overlay: { pointerEvents: 'box-none' },
  controls: { flexDirection: 'row', gap: space.xs, padding: space.md, pointerEvents: 'box-none' },
  top: { flex: 1, alignItems: 'flex-start' },
  bottom: { flexWrap: 'wrap-reverse' },
  hint: {
    flexShrink: 1,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    pointerEvents: 'none',
  },
});
