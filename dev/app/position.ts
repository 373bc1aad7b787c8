// The position that the app is given: the device's own, or what the dev panel chose.
import { cellCenter } from '@hereabouts/common';
import type { KeyValueStorage } from '@hereabouts/mobile/src/services/adapters';
import {
  createLocator,
  type Locator,
  type PositionSource,
} from '@hereabouts/mobile/src/services/location';
import { getForegroundPermissionsAsync, PermissionStatus } from 'expo-location';
import { SAMPLE_PLACES } from '../sample-places';

const KEY = 'dev/position';

export const POSITIONS = {
  ...SAMPLE_PLACES,
  device: { label: 'My real position' },
  denied: { label: 'Denied' },
};
export type PositionName = keyof typeof POSITIONS;

export async function readPosition(storage: KeyValueStorage): Promise<PositionName> {
  const chosen = await storage.getItem(KEY);
  if (chosen && chosen in POSITIONS) return chosen as PositionName;
  // Whoever has already answered the device's own question meant that answer.
  const { status } = await getForegroundPermissionsAsync();
  return status === PermissionStatus.UNDETERMINED ? 'kreuzberg' : 'device';
}

export function choosePosition(storage: KeyValueStorage, name: PositionName): Promise<void> {
  return storage.setItem(KEY, name);
}

export function createDevLocator(storage: KeyValueStorage): Locator {
  return async (request) => {
    const name = await readPosition(storage);
    if (name === 'denied') return { status: 'denied' };
    return createLocator(name === 'device' ? undefined : standingAt(name))(request);
  };
}

function standingAt(place: keyof typeof SAMPLE_PLACES): PositionSource {
  const { lat, lon } = cellCenter(SAMPLE_PLACES[place].cell);
  const granted = () => Promise.resolve({ status: PermissionStatus.GRANTED });
  return {
    getForegroundPermissionsAsync: granted,
    requestForegroundPermissionsAsync: granted,
    hasServicesEnabledAsync: () => Promise.resolve(true),
    getCurrentPositionAsync: () =>
      Promise.resolve({ coords: { latitude: lat, longitude: lon, accuracy: 30 } }),
  };
}
