import { cellBounds, cellCenter, cellNeighbor } from '@hereabouts/common';
import { Accuracy } from 'expo-location';
import { createLocator } from '../../src/services/location';

const HOME = 'u33d9k';
const METERS_PER_DEGREE = 111_195;

function device(coords: object, overrides = {}) {
  const permission = async () => ({ status: 'granted', ...overrides.permission });
  return {
    getForegroundPermissionsAsync: permission,
    requestForegroundPermissionsAsync: jest.fn(permission),
    hasServicesEnabledAsync: async () => true,
    getCurrentPositionAsync: jest.fn(async () => ({ coords })),
    ...overrides,
  };
}

const northOfHome = (meters: number, accuracy = 20) => ({
  latitude: cellBounds(HOME).n + meters / METERS_PER_DEGREE,
  longitude: cellCenter(HOME).lon,
  accuracy,
});
const locate = (source: object, ownCell = null) => createLocator(source)({ ask: false, ownCell });

test('a balanced fix becomes a cell and an accuracy class, and nothing else', async () => {
  const source = device(northOfHome(-200));
  expect(await locate(source)).toStrictEqual({
    status: 'located',
    cell: HOME,
    fittingRange: 6,
    approximate: false,
  });
  expect(source.getCurrentPositionAsync).toHaveBeenCalledWith(
    expect.objectContaining({ accuracy: Accuracy.Balanced }),
  );
  expect(source.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test.each([
  [95, 20, HOME],
  [105, 20, cellNeighbor(HOME, 'n')],
  [290, 300, HOME],
  [310, 300, cellNeighbor(HOME, 'n')],
])('%d m over the edge, give or take %d m, is %s', async (meters, accuracy, cell) => {
  expect(await locate(device(northOfHome(meters, accuracy)), HOME)).toMatchObject({ cell });
});

test('the margin holds across the date line', async () => {
  const justEast = { latitude: cellCenter('xbpbpb').lat, longitude: -179.9995, accuracy: 10 };
  expect(await locate(device(justEast), 'xbpbpb')).toMatchObject({ cell: 'xbpbpb' });
  expect(await locate(device(justEast))).toMatchObject({ cell: '800000' });
});

test.each([
  [600, 6],
  [700, 5],
  [8000, 4],
  [30_000, 3],
  [900_000, 3],
])('an error of %d m fits precision %d', async (accuracy, fittingRange) => {
  expect(await locate(device(northOfHome(-200, accuracy)))).toMatchObject({ fittingRange });
});

test.each([{ ios: { accuracy: 'reduced' } }, { android: { accuracy: 'coarse' } }])(
  '%j is never good enough for a Neighborhood',
  async (permission) => {
    expect(await locate(device(northOfHome(-200), { permission }))).toMatchObject({
      approximate: true,
      fittingRange: 5,
    });
  },
);

test.each([
  ['unasked', { permission: { status: 'undetermined' } }],
  ['denied', { permission: { status: 'denied' } }],
  ['servicesOff', { hasServicesEnabledAsync: async () => false }],
  ['noFix', { getCurrentPositionAsync: () => Promise.reject(new Error('Lost near 52.49, 13.42')) }],
])('%s comes with no place, made up or otherwise', async (status, overrides) => {
  expect(await locate(device(northOfHome(0), overrides), HOME)).toStrictEqual({ status });
});

test('it gives up after 10 s', async () => {
  const settled = jest.fn();
  void locate(device({}, { getCurrentPositionAsync: () => new Promise(() => {}) })).then(settled);

  await jest.advanceTimersByTimeAsync(9999);
  expect(settled).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(settled).toHaveBeenCalledWith({ status: 'noFix' });
});

test.each([
  ['after "Only this time"', { ask: false, ownCell: HOME }, true, 'unasked'],
  ['just refused', { ask: true, ownCell: HOME }, true, 'denied'],
  ['refused earlier', { ask: false, ownCell: null }, true, 'denied'],
  ['refused for good', { ask: false, ownCell: HOME }, false, 'denied'],
])('Android without the permission, %s', async (_case, request, canAskAgain, status) => {
  const permission = { status: 'denied', canAskAgain, android: { accuracy: 'none' } };
  expect(await createLocator(device({}, { permission }))(request)).toEqual({ status });
});
