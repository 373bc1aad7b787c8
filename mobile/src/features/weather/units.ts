// A reading in the units of the device's region.
import type { Weather } from '@hereabouts/common';

const MPH_PER_MS = 3600 / 1609.344;
// The United States and its territories.
const FAHRENHEIT_REGIONS = ['US', 'AS', 'GU', 'MP', 'PR', 'VI'];
const MPH_REGIONS = [...FAHRENHEIT_REGIONS, 'GB'];

export function inLocalUnits(
  { tempC, windMs }: Pick<Weather, 'tempC' | 'windMs'>,
  region: string | null,
) {
  const fahrenheit = FAHRENHEIT_REGIONS.includes(region ?? '');
  const mph = MPH_REGIONS.includes(region ?? '');
  return {
    // Just below freezing, rounding gives -0, which would be written with its sign.
    degrees: Math.round(fahrenheit ? tempC * 1.8 + 32 : tempC) || 0,
    scale: fahrenheit ? 'fahrenheit' : 'celsius',
    speed: mph ? Math.round(windMs * MPH_PER_MS) : windMs,
    speedUnit: mph ? 'mph' : 'ms',
  } as const;
}
