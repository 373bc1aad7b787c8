// The weather of an area. The server works out the cell's centre from its code.
import type { Geohash, Weather } from '@hereabouts/common';
import type { Api } from './api';

export async function fetchWeather(api: Api, geohash: Geohash): Promise<Weather> {
  return (await api.get<Weather>('/weather', { params: { geohash } })).data;
}
