// Made-up weather that cools towards the poles, with a switch to make it fail.
import type { WeatherSource } from '@hereabouts/server/features/weather/snapshots';

export function createSampleWeather() {
  const read: WeatherSource = ({ lat, lon }) => {
    if (sample.failing) return Promise.reject(new Error('The sample weather is switched off'));
    return Promise.resolve({
      tempC: Math.round(30 - 0.3 * Math.abs(lat)),
      humidity: Math.round(49 + (Math.abs(lon) % 40)),
      windMs: Math.round((Math.abs(lon) % 10) * 10) / 10,
    });
  };
  const sample = Object.assign(read, { failing: false });
  return sample;
}
