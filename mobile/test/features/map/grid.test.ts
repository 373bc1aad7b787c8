import {
  cellBounds,
  cellCenter,
  encodeGeohash,
  LIMITS,
  PRECISIONS,
  wrapLongitude,
} from '@hereabouts/common';
import fc from 'fast-check';
import { blockInView, cellsOf, parentsOf } from '../../../src/features/map/grid/block';
import {
  cameraAfter,
  cameraInside,
  cameraOn,
  worldCamera,
  zoomLimits,
} from '../../../src/features/map/grid/cameras';
import { fromScreen, toScreen } from '../../../src/features/map/grid/projection';

const PHONE = { width: 390, height: 640 };

// Evenly spread, with the ends (the poles, the date line, the zoom limits) drawn often.
const share = fc.oneof(
  { arbitrary: fc.noBias(fc.nat(1e6)).map((n) => n / 1e6), weight: 4 },
  { arbitrary: fc.constantFrom(0, 0.5, 1), weight: 1 },
);
const between = (min: number, max: number) => share.map((part) => min + part * (max - min));
const sizes = fc.record({ width: between(280, 2000), height: between(200, 1400) });
const ranges = fc.constantFrom(...PRECISIONS);
const anyCell = (length: fc.Arbitrary<number>) =>
  fc.tuple(between(-90, 90), between(-180, 180), length).map((place) => encodeGeohash(...place));
const views = fc
  .tuple(sizes, ranges, between(-90, 90), between(-540, 540), share)
  .map(([size, range, lat, lon, closeness]) => {
    const { min, max } = zoomLimits(size, range);
    return { size, range, camera: { lat, lon, zoom: min + closeness * (max - min) } };
  });
const check = (...property) => fc.assert(fc.property(...property), { seed: 6, numRuns: 200 });

test('every point in view lies in the cell that is drawn at that place', () => {
  check(
    views,
    between(0.001, 0.999),
    between(0.001, 0.999),
    ({ size, range, camera }, across, down) => {
      const point = fromScreen(across * size.width, down * size.height, camera, size);
      fc.pre(Math.abs(point.lat) < 90);
      const block = blockInView(camera, size, range);
      const rows = cellsOf(block);
      const row = rows[Math.ceil(((block.n - point.lat) / (block.n - block.s)) * rows.length) - 1];
      const drawn = row[Math.floor(((point.lon - block.w) / (block.e - block.w)) * row.length)];

      const { n, s, e, w } = cellBounds(drawn);
      expect(Math.abs(point.lat - (n + s) / 2)).toBeLessThanOrEqual((n - s) / 2 + 1e-9);
      expect(Math.abs(wrapLongitude(point.lon - (e + w) / 2))).toBeLessThanOrEqual(
        (e - w) / 2 + 1e-9,
      );
      expect(toScreen(point, camera, size).y).toBeCloseTo(down * size.height, 3);
    },
  );
});

test('a view has at most 300 cells, none finer than the range, and needs one request', () => {
  check(views, ({ size, range, camera }) => {
    const cells = cellsOf(blockInView(camera, size, range)).flat();
    const parents = parentsOf(cells);

    expect(cells.length).toBeGreaterThan(0);
    expect(cells.length).toBeLessThanOrEqual(300);
    expect(cells[0].length).toBeLessThanOrEqual(range);
    expect(parents.length).toBeLessThanOrEqual(LIMITS.activityParents);
    expect(parents.filter((parent) => parent.length >= range)).toEqual([]);
  });
});

test('any room can be shown at its centre, within the zoom limits', () => {
  check(anyCell(ranges), sizes, (room, size) => {
    const camera = cameraOn(room, size);

    expect(camera).toMatchObject(cellCenter(room));
    expect(cellsOf(blockInView(camera, size, room.length)).flat()).toContain(room);
    expect(camera.zoom).toBeLessThanOrEqual(zoomLimits(size, room.length).max);
  });
});

test('a tap on a wide cell always leads to the cells inside it', () => {
  check(anyCell(fc.integer({ min: 1, max: 5 })), sizes, (cell, size) => {
    expect(blockInView(cameraInside(cell, size), size, 6).length).toBe(cell.length + 1);
  });
});

test('the widest view of a phone holds the whole world, and asks for no parent', () => {
  const cells = cellsOf(blockInView(worldCamera(PHONE), PHONE, 6)).flat();
  expect(new Set(cells).size).toBe(32);
  expect(parentsOf(cells)).toEqual([]);
});

test('after a change of range, the camera tells no more than a cell of the new range', () => {
  check(
    views,
    anyCell(fc.constant(6)),
    ranges,
    fc.boolean(),
    fc.boolean(),
    (view, own, range, atHome, watched) => {
      fc.pre(range !== view.range);
      const before = { open: own.slice(0, view.range), range: view.range };
      const after = { open: own.slice(0, range), range };
      const camera = atHome ? cameraOn(before.open, view.size) : view.camera;
      const { lat, lon } = cameraAfter({ before, after, watched }, camera, view.size);

      expect({ lat, lon }).toEqual(
        cellCenter(atHome || !watched ? after.open : encodeGeohash(lat, lon, range)),
      );
    },
  );
});

test('someone looking at Tokyo stays there when they change range or open a cell in view', () => {
  const tokyo = cameraOn('xn76ur', PHONE);
  const before = { open: 'u33d9k', range: 6 };
  const after = (open: string, watched: boolean) =>
    cameraAfter({ before, after: { open, range: open.length }, watched }, tokyo, PHONE);

  expect(after('u33d', true)).toEqual(cameraOn('xn76', PHONE));
  expect(after('xn76uq', false)).toBe(tokyo);
  expect(after('dr5reg', false)).toEqual(cameraOn('dr5reg', PHONE));
});

test('a visitor to Tokyo goes on looking at it when a range takes their chat home', () => {
  const change = { before: { open: 'xn76ur', range: 6 }, after: { open: 'u33d', range: 4 } };
  const camera = cameraAfter({ ...change, watched: true }, cameraOn('xn76ur', PHONE), PHONE);
  expect(camera).toEqual(cameraOn('xn76', PHONE));
});
