// What the map screen needs of whatever draws it: Google's map or our blank grid.
import type { Bounds, Geohash, Point } from '@hereabouts/common';
import type { Ref } from 'react';
import type { StoreApi } from 'zustand';

/** The middle of the view. At zoom 0 the world is 256 points wide, and each step doubles that. */
export interface Camera extends Point {
  zoom: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface ZoomLimits {
  min: number;
  max: number;
}

export interface DrawnCell {
  geohash: Geohash;
  /** Messages of the last 24 hours, or null while that is not known. */
  count: number | null;
  own: boolean;
  open: boolean;
  favorite: boolean;
  /** Large enough on screen for words beside its code. */
  roomy: boolean;
}

export interface MapSurfaceHandle {
  flyTo: (camera: Camera) => void;
}

export interface MapSurfaceProps {
  ref: Ref<MapSurfaceHandle>;
  size: Size;
  /** The surface starts from this, and writes every move back to it. */
  camera: StoreApi<Camera>;
  zoomLimits: ZoomLimits;
  /** From north to south, each from west to east. */
  rows: DrawnCell[][];
  /** What the rows cover. Its longitudes run on past the date line, as the camera's may. */
  extent: Bounds;
  onTap: (point: Point) => void;
}
