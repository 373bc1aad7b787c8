// The operator's weather source: any address that answers with JSON.
import { SECOND } from '@hereabouts/common';
import { get } from 'es-toolkit/compat';
import { z } from 'zod';
import { codedError } from '../../core/logging';
import type { WeatherSource } from './snapshots';

const TIMEOUT = 3 * SECOND;

// Some sources quote their numbers. The bounds catch kelvins and "no data" marks such as -999.
const measure = (min: number, max: number) =>
  z
    .union([z.number(), z.string().trim().min(1).transform(Number)])
    .pipe(z.number().min(min).max(max));
const readings = z.tuple([measure(-95, 65), measure(0, 100), measure(0, 120)]);

/** `fields` are the dotted paths of the temperature, the humidity and the wind, in that order. */
export function createJsonWeather(template: string, fields: readonly string[]): WeatherSource {
  return async ({ lat, lon }) => {
    const address = template.replaceAll('{lat}', String(lat)).replaceAll('{lon}', String(lon));
    const response = await fetch(address, {
      headers: { accept: 'application/json', 'user-agent': 'Hereabouts' },
      signal: AbortSignal.timeout(TIMEOUT),
    });
    if (!response.ok) {
      await response.body?.cancel();
      throw codedError('The weather source refused', `HTTP_${response.status}`);
    }

    const body = await response.json();
    const [tempC, humidity, windMs] = readings.parse(
      fields.map((path): unknown => get(body, path)),
    );
    return { tempC, humidity: Math.round(humidity), windMs };
  };
}
