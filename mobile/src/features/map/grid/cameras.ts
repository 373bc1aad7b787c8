// Where the app points the camera. A map provider sees that, so it is always the middle of a cell
// no finer than the selected range.
import {
  cellCenter,
  encodeGeohash,
  wrapLongitude,
  type Geohash,
  type Precision,
} from '@hereabouts/common';
import type { Camera, Size, ZoomLimits } from '../../../services/mapSurface';
import { blockInView, cellDegrees, cellOnScreen, cellsOf, ROOMY_CELL } from './block';
import { zoomOf } from './projection';

// In points on screen.
const WIDEST_CELL = 400;
const CONTROLS_CLEARANCE = 144;

const ZOOM_NUDGE = 0.08;

export function zoomLimits(size: Size, range: Precision): ZoomLimits {
  return { min: worldCamera(size).zoom, max: zoomOf(WIDEST_CELL / cellDegrees(range).lon) };
}

export function worldCamera({ width }: Size): Camera {
  return { lat: 0, lon: 0, zoom: zoomOf(width / 360) };
}

/** Shows a cell among its neighbours. */
export function cameraOn(cell: Geohash, size: Size): Camera {
  const center = cellCenter(cell);
  const { width, height } = cellOnScreen(cell.length, { ...center, zoom: 0 });
  const zoom =
    Math.log2(Math.max(ROOMY_CELL.width / width, ROOMY_CELL.height / height)) + ZOOM_NUDGE;
  return closeEnoughFor(cell.length, { ...center, zoom }, size);
}

/** Fills the view with the cells inside a wider one. */
export function cameraInside(cell: Geohash, size: Size): Camera {
  const center = cellCenter(cell);
  const { width, height } = cellOnScreen(cell.length, { ...center, zoom: 0 });
  const clearHeight = Math.max(size.height - CONTROLS_CLEARANCE, size.height / 2);
  const zoom = Math.log2(Math.min(size.width / width, clearHeight / height));
  return closeEnoughFor(cell.length + 1, { ...center, zoom }, size);
}

export interface Selection {
  open: Geohash | null;
  range: Precision;
}

interface Change {
  before: Selection;
  after: Selection;
  /** The member is looking at the map. */
  watched: boolean;
}

/** The map follows the open area, except for someone who changes range while looking elsewhere. */
export function cameraAfter(
  { before, after, watched }: Change,
  camera: Camera,
  size: Size,
): Camera {
  const block = blockInView(camera, size, before.range);
  const isDrawn = (cell: Geohash | null) => cell !== null && cellsOf(block).flat().includes(cell);

  if (after.range === before.range) {
    return after.open && !isDrawn(after.open) ? cameraOn(after.open, size) : camera;
  }
  const staysInView = isDrawn(before.open) && overlap(before.open, after.open);
  if (after.open && (!watched || staysInView)) return cameraOn(after.open, size);

  const middle = encodeGeohash(camera.lat, wrapLongitude(camera.lon), after.range);
  const zoomedOut = block.length < Math.min(before.range, after.range);
  return zoomedOut ? { ...cellCenter(middle), zoom: camera.zoom } : cameraOn(middle, size);
}

function overlap(one: Geohash | null, other: Geohash | null): boolean {
  return one !== null && other !== null && (one.startsWith(other) || other.startsWith(one));
}

function closeEnoughFor(length: number, camera: Camera, size: Size): Camera {
  if (blockInView(camera, size, length).length === length) return camera;
  return closeEnoughFor(length, { ...camera, zoom: camera.zoom + ZOOM_NUDGE }, size);
}
