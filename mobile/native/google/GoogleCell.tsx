// One cell on Google's map: a shaded polygon, and a marker that carries its label.
import { cellBounds } from '@hereabouts/common';
import { memo } from 'react';
import { Marker, Polygon } from 'react-native-maps';
import { useTheme } from '../../src/core/theme';
import { CellLabel, outlineOf, shadeOf } from '../../src/features/map';
import type { DrawnCell } from '../../src/services/mapSurface';

const LAST_LATITUDE = 85.05;
const MIDDLE = { x: 0.5, y: 0.5 };

export const GoogleCell = memo(function GoogleCell(cell: DrawnCell) {
  const { scheme, colors } = useTheme();
  const { e, w, ...bounds } = cellBounds(cell.geohash);
  const n = Math.min(bounds.n, LAST_LATITUDE);
  const s = Math.max(bounds.s, -LAST_LATITUDE);
  // Google's map stops short of the poles.
  if (n <= s) return null;

  const outline = outlineOf(cell, colors);
  // Markers are costly, so among small cells only those with something to say get one.
  const labelled = cell.roomy || cell.own || cell.open || cell.favorite || Boolean(cell.count);

  return (
    <>
      <Polygon
        coordinates={[
          { latitude: n, longitude: w },
          { latitude: n, longitude: e },
          { latitude: s, longitude: e },
          { latitude: s, longitude: w },
        ]}
        fillColor={shadeOf(cell.count, colors)}
        strokeColor={outline ?? colors.muted}
        strokeWidth={outline ? 3 : 0.5}
        zIndex={outline ? 1 : 0}
        tappable={false}
      />
      {labelled && (
        <Marker
          // A marker that does not track its view is drawn once, so each change needs a new one.
          key={JSON.stringify([cell, scheme])}
          tracksViewChanges={false}
          coordinate={{ latitude: (n + s) / 2, longitude: (e + w) / 2 }}
          anchor={MIDDLE}
        >
          <CellLabel {...cell} />
        </Marker>
      )}
    </>
  );
});
