// Between the globe and the screen. It is Mercator's projection, like Google's, except that it
// stops stretching at 60°, so that the poles are on the map.
import type { Bounds, Point } from '@hereabouts/common';
import type { Camera, Size } from '../../../services/mapSurface';

const RADIAN = 180 / Math.PI;
const LAST_STRETCH = 60;
const SCALE_AT_ZOOM_0 = 256 / 360;

/** How much taller than wide a degree is drawn. */
export function stretchAt(lat: number): number {
  return 1 / Math.cos(Math.min(Math.abs(lat), LAST_STRETCH) / RADIAN);
}

/** The distance from the equator on the map, measured in degrees of longitude. */
export function northingOf(lat: number): number {
  const curved = within(lat, LAST_STRETCH);
  return Math.asinh(Math.tan(curved / RADIAN)) * RADIAN + (lat - curved) * stretchAt(lat);
}

/** Runs on past ±90° beyond a pole. */
export function latitudeOf(northing: number): number {
  const curved = within(northing, northingOf(LAST_STRETCH));
  return Math.atan(Math.sinh(curved / RADIAN)) * RADIAN + (northing - curved) / stretchAt(90);
}

/** Points on screen for a degree of longitude. */
export function scaleOf(zoom: number): number {
  return SCALE_AT_ZOOM_0 * 2 ** zoom;
}

export function zoomOf(scale: number): number {
  return Math.log2(scale / SCALE_AT_ZOOM_0);
}

export function toScreen({ lat, lon }: Point, camera: Camera, size: Size) {
  const scale = scaleOf(camera.zoom);
  return {
    x: size.width / 2 + (lon - camera.lon) * scale,
    y: size.height / 2 - (northingOf(lat) - northingOf(camera.lat)) * scale,
  };
}

export function fromScreen(x: number, y: number, camera: Camera, size: Size): Point {
  const scale = scaleOf(camera.zoom);
  return {
    lat: latitudeOf(northingOf(camera.lat) - (y - size.height / 2) / scale),
    lon: camera.lon + (x - size.width / 2) / scale,
  };
}

/** Longitudes run on past the date line, so west is always less than east. */
export function boundsInView(camera: Camera, size: Size): Bounds {
  const northWest = fromScreen(0, 0, camera, size);
  const southEast = fromScreen(size.width, size.height, camera, size);
  return {
    n: within(northWest.lat, 90),
    s: within(southEast.lat, 90),
    w: northWest.lon,
    e: southEast.lon,
  };
}

function within(value: number, limit: number): number {
  return Math.max(-limit, Math.min(limit, value));
}
