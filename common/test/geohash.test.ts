import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import {
  areaOf,
  areaSchema,
  cellBounds,
  cellCenter,
  cellNeighbor,
  cellSizeKm,
  encodeGeohash,
  parseAreaCode,
  parseGeohash,
  parseOrRefuse,
} from '../src';

fc.configureGlobal({ seed: 1 });
const latitude = fc.double({ min: -90, max: 90, noNaN: true });
const longitude = fc.double({ min: -180, max: 180, noNaN: true });
const anyCell = fc.stringMatching(/^[0-9b-hjkmnp-z]{1,6}$/);

describe('encoding', () => {
  test.each([
    [57.64911, 10.40744, 'u4pruy'],
    [0, 0, 's00000'],
    [37.25, 123.75, 'wy85bj'],
    [90, 0, 'upbpbp'],
    [-90, -180, '000000'],
    [-Number.MIN_VALUE, -Number.MIN_VALUE, '7zzzzz'],
  ])('(%d, %d) is %s', (lat, lon, code) => {
    expect(encodeGeohash(lat, lon)).toBe(code);
  });

  test.each([
    [NaN, 0, 6],
    [0, NaN, 6],
    [91, 0, 6],
    [0, -181, 6],
    [0, 0, 7],
    [0, 0, 0],
    [0, 0, 4.5],
  ])('(%d, %d) at length %d is refused', (lat, lon, length) => {
    expect(() => encodeGeohash(lat, lon, length)).toThrow(RangeError);
  });

  test('a point lies in its cell, and a shorter code is a prefix', () => {
    fc.assert(
      fc.property(latitude, longitude, fc.integer({ min: 1, max: 6 }), (lat, lon, length) => {
        const cell = encodeGeohash(lat, lon, length);
        const { n, s, e, w } = cellBounds(cell);
        expect(s <= lat && lat <= n && w <= lon && lon <= e).toBe(true);
        expect(encodeGeohash(lat, lon).slice(0, length)).toBe(cell);
      }),
    );
  });

  test('a cell holds its centre and its south-west corner', () => {
    fc.assert(
      fc.property(anyCell, (cell) => {
        const { lat, lon } = cellCenter(cell);
        const { s, w } = cellBounds(cell);
        expect([encodeGeohash(lat, lon, cell.length), encodeGeohash(s, w, cell.length)]).toEqual([
          cell,
          cell,
        ]);
      }),
    );
  });
});

describe('neighbours', () => {
  test('cross the date line and stop at the poles', () => {
    expect(cellNeighbor('xzrbx', 'e')).toBe('8p208');
    expect(['nw', 'n', 'ne'].map((direction) => cellNeighbor('upb', direction))).toEqual([
      null,
      null,
      null,
    ]);
  });

  test('a step and its opposite return to the start', () => {
    const opposites = fc.constantFrom(['n', 's'], ['e', 'w'], ['ne', 'sw'], ['se', 'nw']);
    fc.assert(
      fc.property(anyCell, opposites, (cell, [there, back]) => {
        const neighbor = cellNeighbor(cell, there);
        fc.pre(neighbor !== null);
        expect(neighbor).not.toBe(cell);
        expect(cellNeighbor(neighbor, back)).toBe(cell);
      }),
    );
  });
});

test('cells narrow away from the equator', () => {
  expect(cellSizeKm('s00000')).toEqual({
    width: expect.closeTo(1.22),
    height: expect.closeTo(0.61),
  });
  expect(cellSizeKm('u33d9k')).toEqual({
    width: expect.closeTo(0.74),
    height: expect.closeTo(0.61),
  });
});

describe('reading codes', () => {
  test.each(['U4PRUY', ' #u4p ruy\n', '＃ｕ４ｐｒｕｙ'])('%j is u4pruy', (typed) => {
    expect(parseAreaCode(typed)).toEqual({ geohash: 'u4pruy', precision: 6 });
  });

  test.each(['', 'u4prai', 'u4pruyd', 'u4pru\u212a', 'u4p\n'])('%j is not a geohash', (text) => {
    expect(parseGeohash(text)).toBeNull();
  });

  test('a cell wider than a Region is no room', () => {
    expect(parseAreaCode('u4')).toBeNull();
    expect(() => areaOf('u4')).toThrow(RangeError);
  });

  test('the wire takes any case', () => {
    expect(parseOrRefuse(areaSchema, { geohash: 'U4PRUY', precision: 6 })).toEqual(
      areaOf('u4pruy'),
    );
  });

  test.each([
    ['u4pruy', 5],
    ['u4pruyd', 7],
    ['u4', 2],
    ['u4prai', 6],
  ])('the wire refuses %s at precision %d', (geohash, precision) => {
    expect(() => parseOrRefuse(areaSchema, { geohash, precision })).toThrow(
      expect.objectContaining({ code: 'invalid_area' }),
    );
  });
});
