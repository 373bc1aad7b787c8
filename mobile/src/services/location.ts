// The only module that sees a position. A cell and an accuracy class come out; nothing finer does.
import {
  cellBounds,
  cellCenter,
  cellSizeKm,
  enclosingCell,
  encodeGeohash,
  PRECISIONS,
  SECOND,
  wrapLongitude,
  type Geohash,
  type Precision,
} from '@hereabouts/common';
import * as Location from 'expo-location';

const FIX_TIMEOUT = 10 * SECOND;
const EDGE_MARGIN_METERS = 100;
// Android's approximate location is good to about 3 km², whatever accuracy the fix claims.
const APPROXIMATE_METERS = 2000;
// `maximumAge` is read by browsers, which would otherwise repeat their first fix for ever.
const FIX_OPTIONS = {
  accuracy: Location.Accuracy.Balanced,
  mayShowUserSettingsDialog: false,
  maximumAge: 0,
};

export type LocationOutcome =
  | {
      status: 'located';
      cell: Geohash;
      /** The nearest range whose cells are larger than the fix's error. */
      fittingRange: Precision;
      /** The member allowed only an approximate position. */
      approximate: boolean;
    }
  | { status: 'unasked' | 'denied' | 'servicesOff' | 'noFix' };

/** `ask` may open the system's prompt. `ownCell` is kept unless the fix is clearly outside it. */
export type Locator = (request: {
  ask: boolean;
  ownCell: Geohash | null;
}) => Promise<LocationOutcome>;

interface Permission {
  status: `${Location.PermissionStatus}`;
  canAskAgain?: boolean;
  ios?: { accuracy: string };
  android?: { accuracy: string };
}

interface Fix {
  latitude: number;
  longitude: number;
  accuracy: number | null;
}

/** The part of expo-location that the app uses. */
export interface PositionSource {
  getForegroundPermissionsAsync: () => Promise<Permission>;
  requestForegroundPermissionsAsync: () => Promise<Permission>;
  hasServicesEnabledAsync: () => Promise<boolean>;
  getCurrentPositionAsync: (options: Location.LocationOptions) => Promise<{ coords: Fix }>;
}

export function createLocator(source: PositionSource = Location): Locator {
  const locate: Locator = async ({ ask, ownCell }) => {
    const permission = await (ask
      ? source.requestForegroundPermissionsAsync()
      : source.getForegroundPermissionsAsync());
    // Android says "denied" once "Only this time" has run out. A refusal leaves no own cell.
    const lapsed =
      !ask &&
      ownCell &&
      permission.android &&
      permission.status === 'denied' &&
      permission.canAskAgain;
    if (permission.status === 'undetermined' || lapsed) return { status: 'unasked' };
    // Before the permission, because iOS reports "denied" for every app while services are off.
    if (!(await source.hasServicesEnabledAsync())) return { status: 'servicesOff' };
    if (permission.status === 'denied') return { status: 'denied' };

    const { coords } = await withinTimeout(source.getCurrentPositionAsync(FIX_OPTIONS));
    const approximate =
      permission.ios?.accuracy === 'reduced' || permission.android?.accuracy === 'coarse';
    const errorMeters = Math.max(coords.accuracy ?? 0, approximate ? APPROXIMATE_METERS : 0);

    // Flapping between two rooms would tell the server that the member lives on their border.
    const stays =
      ownCell && metersOutside(ownCell, coords) <= Math.max(EDGE_MARGIN_METERS, errorMeters);
    const cell = stays ? ownCell : encodeGeohash(coords.latitude, coords.longitude);
    return { status: 'located', cell, fittingRange: rangeThatFits(cell, errorMeters), approximate };
  };
  // The error is dropped here: a platform's may describe the position.
  return (request) => locate(request).catch(() => ({ status: 'noFix' }));
}

function withinTimeout<Result>(work: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error('No fix in time')), FIX_TIMEOUT);
    void work.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

function metersOutside(cell: Geohash, fix: Fix): number {
  const { n, s, e, w } = cellBounds(cell);
  const { lat, lon } = cellCenter(cell);
  const { width, height } = cellSizeKm(cell);
  const cellsBeyondEdge = (fromCenter: number, span: number) =>
    Math.max(0, Math.abs(fromCenter) / span - 0.5);
  const eastKm = cellsBeyondEdge(wrapLongitude(fix.longitude - lon), e - w) * width;
  const northKm = cellsBeyondEdge(fix.latitude - lat, n - s) * height;
  return Math.hypot(eastKm, northKm) * 1000;
}

function rangeThatFits(cell: Geohash, errorMeters: number): Precision {
  const fits = (range: Precision) =>
    cellSizeKm(enclosingCell(cell, range)).height * 1000 >= errorMeters;
  return PRECISIONS.find(fits) ?? 3;
}
