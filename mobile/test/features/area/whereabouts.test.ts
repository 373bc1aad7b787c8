import { areaOf } from '@hereabouts/common';
import {
  afterLocating,
  NOWHERE,
  withArea,
  withRange,
} from '../../../src/features/area/store/whereabouts';

const fix = (cell: string) => ({ status: 'located', cell });
const room = ({ anchor, range }) => areaOf(anchor, range).geohash;
const atHome = afterLocating(NOWHERE, fix('u33d9k'));

test('the first fix opens its Neighborhood', () => {
  expect(room(atHome)).toBe('u33d9k');
  expect(atHome.moved).toBe(false);
});

test('a later fix is offered and leaves the room alone', () => {
  const walked = afterLocating(atHome, fix('u33d9m'));
  expect(room(walked)).toBe('u33d9k');
  expect(walked).toMatchObject({ ownCell: 'u33d9m', moved: true });
});

test('a range follows the last fix, also from a visit', () => {
  expect(room(withRange(withArea(atHome, areaOf('u1x0')), 5))).toBe('u33d9');
});

test('with no fix a range follows the chosen cell, out and back in', () => {
  const city = withRange(withArea(NOWHERE, areaOf('gcpuzg')), 4);
  expect([room(city), room(withRange(city, 6))]).toEqual(['gcpu', 'gcpuzg']);
  expect(room(withRange(withArea(NOWHERE, areaOf('u1x0')), 6))).toMatch(/^u1x0..$/);
});

test('withdrawing the permission forgets the own cell; a failed fix does not', () => {
  expect(afterLocating(atHome, { status: 'denied' }).ownCell).toBeNull();
  expect(afterLocating(atHome, { status: 'noFix' })).toEqual(atHome);
});
