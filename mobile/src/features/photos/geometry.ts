// Where a picture sits on the screen, and the boxes that a finger draws on it.
import { previewRegion, type Cover, type Dimensions, type Region } from '@hereabouts/common';

export interface Point {
  x: number;
  y: number;
}

const TAPPED_BOX = 56;
const THINNEST_BOX = 16;

/** The largest size at which all of the picture fits in the room. */
export function fittedInto(room: Dimensions, picture: Dimensions): Dimensions {
  const scale = Math.min(room.width / picture.width, room.height / picture.height);
  return { width: picture.width * scale, height: picture.height * scale };
}

/** Where the preview, which may be cropped, belongs on a picture of the size shown. */
export function previewWithin(shown: Dimensions, picture: Dimensions): Region {
  const scale = shown.width / picture.width;
  const { left, top, width, height } = previewRegion(picture);
  return { left: left * scale, top: top * scale, width: width * scale, height: height * scale };
}

/** A straight stroke, as along a line of text, still makes a box thick enough to hide it. */
export function draggedCover(from: Point, to: Point, shown: Dimensions): Cover {
  return coverBetween(from, to, shown, THINNEST_BOX);
}

export function tappedCover(at: Point, shown: Dimensions): Cover {
  return coverBetween(at, at, shown, TAPPED_BOX);
}

function coverBetween(from: Point, to: Point, shown: Dimensions, least: number): Cover {
  const [left, width] = span(from.x, to.x, shown.width, least);
  const [top, height] = span(from.y, to.y, shown.height, least);
  return { left, top, width, height };
}

function span(from: number, to: number, side: number, least: number) {
  const within = (position: number) => Math.min(side, Math.max(0, position));
  const middle = (within(from) + within(to)) / 2;
  const half = Math.max(least, Math.abs(within(to) - within(from))) / 2;
  const start = within(middle - half);
  return [start / side, (within(middle + half) - start) / side] as const;
}
