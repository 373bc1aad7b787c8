import fc from 'fast-check';
import { expect, test } from 'vitest';
import { centreSquare, pictureFormat, previewRegion, shrunkTo } from '../src';

const side = fc.integer({ min: 1, max: 20_000 });
const picture = fc.record({ width: side, height: side });

test.each([
  ['\xff\xd8\xff\xe1', 'jpeg'],
  ['\x89PNG\r\n\x1a\n', 'png'],
  ['\0\0\0\x18ftypheic\0\0\0\0mif1heic', 'heic'],
  ['\0\0\0\x18ftypmif1\0\0\0\0mif1heix', 'heic'],
  ['\0\0\0\x18ftypavif\0\0\0\0mif1avif', undefined],
  ['GIF89a', undefined],
  ['', undefined],
])('a file that starts with %j is %s', (start, format) => {
  expect(pictureFormat(Buffer.from(start, 'latin1'))).toBe(format);
});

test('shrinking reaches the edge exactly, never enlarges and never leaves nothing', () => {
  fc.assert(
    fc.property(picture, (given) => {
      const { width, height } = shrunkTo(1600, given);
      expect(Math.max(width, height)).toBe(Math.min(1600, Math.max(given.width, given.height)));
      expect(Math.min(width, height)).toBeGreaterThanOrEqual(1);
    }),
    { seed: 1 },
  );
});

test('a list shows all of a photo, the middle of a panorama and the top of a screenshot', () => {
  const region = (width: number, height: number) => previewRegion({ width, height });
  expect(region(1600, 900)).toEqual({ left: 0, top: 0, width: 1600, height: 900 });
  expect(region(900, 1600)).toEqual({ left: 0, top: 200, width: 900, height: 1200 });
  expect(region(1600, 200)).toEqual({ left: 550, top: 0, width: 500, height: 200 });
  expect(region(300, 1600)).toEqual({ left: 0, top: 0, width: 300, height: 400 });
});

test('a crop lies inside its picture', () => {
  fc.assert(
    fc.property(picture, fc.constantFrom(previewRegion, centreSquare), (given, crop) => {
      const { left, top, width, height } = crop(given);
      const margins = [left, top, given.width - left - width, given.height - top - height];
      expect(Math.min(...margins, width - 1, height - 1)).toBeGreaterThanOrEqual(0);
    }),
    { seed: 1 },
  );
});
