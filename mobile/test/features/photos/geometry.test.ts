import { coversSchema } from '@hereabouts/common';
import fc from 'fast-check';
import { draggedCover, tappedCover } from '../../../src/features/photos/geometry';

const SHOWN = { width: 400, height: 200 };

test('a drag covers the same box in any direction, and stops at the edge', () => {
  const [inside, outside] = [
    { x: 100, y: 50 },
    { x: 900, y: -30 },
  ];
  const box = { left: 0.25, top: 0, width: 0.75, height: 0.25 };
  expect(draggedCover(inside, outside, SHOWN)).toEqual(box);
  expect(draggedCover(outside, inside, SHOWN)).toEqual(box);
});

test('a tap and a straight stroke still hide something', () => {
  const middle = { x: 200, y: 100 };
  expect(tappedCover(middle, SHOWN)).toEqual({ left: 0.43, top: 0.36, width: 0.14, height: 0.28 });
  expect(draggedCover(middle, { x: 300, y: 100 }, SHOWN).height).toBe(0.08);
});

test('the server accepts whatever a finger can draw', () => {
  const position = fc.double({ min: -500, max: 1500, noNaN: true });
  const point = fc.record({ x: position, y: position });
  const side = fc.double({ min: 0.2, max: 1000, noNaN: true });
  fc.assert(
    fc.property(point, point, fc.record({ width: side, height: side }), (from, to, shown) => {
      expect(coversSchema.safeParse([draggedCover(from, to, shown)]).error).toBeUndefined();
    }),
    { seed: 1 },
  );
});
