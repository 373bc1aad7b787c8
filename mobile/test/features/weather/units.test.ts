import { inLocalUnits } from '../../../src/features/weather/units';

test.each([
  ['US', { degrees: 57, scale: 'fahrenheit', speed: 8, speedUnit: 'mph' }],
  ['GB', { degrees: 14, scale: 'celsius', speed: 8, speedUnit: 'mph' }],
  ['DE', { degrees: 14, scale: 'celsius', speed: 3.4, speedUnit: 'ms' }],
  [null, { degrees: 14, scale: 'celsius', speed: 3.4, speedUnit: 'ms' }],
])('region %s has its own units', (region, reading) => {
  expect(inLocalUnits({ tempC: 14.1, windMs: 3.4 }, region)).toEqual(reading);
});

test('just below freezing is 0, not -0', () => {
  expect(inLocalUnits({ tempC: -0.3, windMs: 0 }, 'DE').degrees).toBe(0);
});
