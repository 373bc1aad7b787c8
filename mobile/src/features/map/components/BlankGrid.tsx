// The map without a provider: only the cells, drawn by us.
import { cellBounds } from '@hereabouts/common';
import { useImperativeHandle } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useStore } from 'zustand';
import { Text } from '../../../components/ui';
import { makeStyles, space } from '../../../core/theme';
import type { MapSurfaceProps } from '../../../services/mapSurface';
import { fromScreen, northingOf, scaleOf, toScreen } from '../grid/projection';
import { useGlidingCamera } from '../hooks/useGlidingCamera';
import { CellTile } from './CellTile';

const WHEEL_PER_ZOOM_STEP = 300;

interface Wheel {
  deltaY: number;
  clientX: number;
  clientY: number;
  currentTarget: { getBoundingClientRect: () => { left: number; top: number } };
}

export function BlankGrid({ ref, onTap, zoomLimits, ...view }: MapSurfaceProps) {
  const { camera, size } = view;
  const styles = useStyles();
  const { moves, caughtGlide, zoomAbout, flyTo } = useGlidingCamera({ camera, size, zoomLimits });
  useImperativeHandle(ref, () => ({ flyTo }));

  // One gesture for all cells: a cell's own press would also fire at the end of a drag.
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onStart(({ x, y }) => {
      if (!caughtGlide.get()) onTap(fromScreen(x, y, camera.getState(), size));
    });

  // React Native's types know no wheel, though a browser's view reports it.
  const wheel = {
    onWheel({ deltaY, clientX, clientY, currentTarget }: Wheel) {
      const { left, top } = currentTarget.getBoundingClientRect();
      zoomAbout(clientX - left, clientY - top, 2 ** (-deltaY / WHEEL_PER_ZOOM_STEP));
    },
  };

  return (
    <GestureDetector gesture={Gesture.Race(moves, tap)}>
      <View collapsable={false} style={styles.window} {...wheel}>
        <Tiles {...view} />
      </View>
    </GestureDetector>
  );
}

// Renders with every frame. The tiles share out each row among them, so none of them has to.
function Tiles({
  camera,
  size,
  rows,
  extent,
}: Pick<MapSurfaceProps, 'camera' | 'size' | 'rows' | 'extent'>) {
  const styles = useStyles();
  const { t } = useTranslation();
  const now = useStore(camera);
  const scale = scaleOf(now.zoom);
  const { x, y } = toScreen({ lat: extent.n, lon: extent.w }, now, size);
  const degreesWide = extent.e - extent.w;
  const inView = { left: -x, width: size.width };

  return (
    <View
      style={[
        styles.tiles,
        { width: degreesWide * scale, transform: [{ translateX: x }, { translateY: y }] },
      ]}
    >
      {rows.map((row) => {
        if (!row[0]) return null;
        const { n, s, e, w } = cellBounds(row[0].geohash);
        return (
          <View
            key={`${n} ${s}`}
            style={[styles.row, { height: (northingOf(n) - northingOf(s)) * scale }]}
          >
            {row.map((cell, column) => (
              // By longitude: seen whole, the world can show one cell at both edges.
              <CellTile key={extent.w + column * (e - w)} {...cell} />
            ))}
          </View>
        );
      })}
      {extent.n === 90 && (
        <Text variant="caption" tone="muted" center style={[styles.pole, inView, styles.above]}>
          {t('map.northPole')}
        </Text>
      )}
      {extent.s === -90 && (
        <Text variant="caption" tone="muted" center style={[styles.pole, inView, styles.below]}>
          {t('map.southPole')}
        </Text>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  window: { flex: 1, overflow: 'hidden', backgroundColor: colors.surface },
  tiles: { position: 'absolute', backgroundColor: colors.canvas },
  row: { flexDirection: 'row' },
  pole: { position: 'absolute', paddingVertical: space.sm },
  above: { bottom: '100%' },
  below: {
    top: '100%',
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.borderStrong,
  },
}));
