// The cells over Google's map. Google is given a camera, and never a fix.
import { wrapLongitude } from '@hereabouts/common';
import { useImperativeHandle, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { PROVIDER_GOOGLE, type LatLng } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';
import { useTheme } from '../../src/core/theme';
import type { Camera, MapSurfaceProps } from '../../src/services/mapSurface';
import { GoogleCell } from './GoogleCell';
import { quietStyle } from './quietStyle';

// Google's logo must stay in sight above our legend. The same at the top keeps the middle in place.
const LOGO_CLEARANCE = { top: 72, bottom: 72, left: 8, right: 8 };

export function GoogleSurface({ ref, camera, zoomLimits, rows, onTap }: MapSurfaceProps) {
  const { scheme, colors } = useTheme();
  const reducedMotion = useReducedMotion();
  const map = useRef<MapView>(null);
  const [initialCamera] = useState(() => toGoogle(camera.getState()));

  useImperativeHandle(ref, () => ({
    flyTo(destination) {
      if (reducedMotion) map.current?.setCamera(toGoogle(destination));
      else map.current?.animateCamera(toGoogle(destination));
    },
  }));

  function reportCamera() {
    map.current?.getCamera().then(
      ({ center, zoom = camera.getState().zoom }) =>
        camera.setState({ lat: center.latitude, lon: center.longitude, zoom }),
      // The map closed while it was still moving.
      () => undefined,
    );
  }

  function reportTap({ nativeEvent: { coordinate } }: { nativeEvent: { coordinate: LatLng } }) {
    onTap({ lat: coordinate.latitude, lon: coordinate.longitude });
  }

  // Google repeats the world by itself, so a column that shows at both edges is drawn once.
  const cells = new Map(rows.flat().map((cell) => [cell.geohash, cell]));

  return (
    <MapView
      ref={map}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      initialCamera={initialCamera}
      /* eslint-disable @typescript-eslint/no-deprecated -- only on Apple's map */
      minZoomLevel={zoomLimits.min}
      maxZoomLevel={zoomLimits.max}
      /* eslint-enable @typescript-eslint/no-deprecated */
      mapPadding={LOGO_CLEARANCE}
      userInterfaceStyle={scheme}
      customMapStyle={quietStyle(colors)}
      showsUserLocation={false}
      showsMyLocationButton={false}
      showsIndoors={false}
      toolbarEnabled={false}
      rotateEnabled={false}
      pitchEnabled={false}
      moveOnMarkerPress={false}
      onRegionChange={reportCamera}
      onRegionChangeComplete={reportCamera}
      onPress={reportTap}
      onMarkerPress={reportTap}
    >
      {[...cells.values()].map((cell) => (
        <GoogleCell key={cell.geohash} {...cell} />
      ))}
    </MapView>
  );
}

function toGoogle({ lat, lon, zoom }: Camera) {
  return { center: { latitude: lat, longitude: wrapLongitude(lon) }, zoom, heading: 0, pitch: 0 };
}
