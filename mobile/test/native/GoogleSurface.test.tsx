import { cellBounds, cellCenter } from '@hereabouts/common';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { GoogleSurface } from '../../native/google/GoogleSurface';
import { COLORS } from '../../src/core/theme/colors';
import { createPhone, locatedIn } from '../support/phone';

// Google's native view, as plain views that keep their props and a camera that is only recorded.
const mockGoogle = { animateCamera: jest.fn(), getCamera: jest.fn() };
jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const { View } = jest.requireActual('react-native');
  return {
    __esModule: true,
    PROVIDER_GOOGLE: 'google',
    default: function MapView({ ref, ...props }) {
      useImperativeHandle(ref, () => mockGoogle);
      return <View testID="google" {...props} />;
    },
    Polygon: (props) => <View testID="polygon" {...props} />,
    Marker: View,
  };
});

const google = () => screen.getByTestId('google');
const centerOf = (cell: string) => ({
  latitude: cellCenter(cell).lat,
  longitude: cellCenter(cell).lon,
});
const lastFlight = () => mockGoogle.animateCamera.mock.lastCall[0];
const tap = (event: string, cell: string) =>
  fireEvent(google(), event, { nativeEvent: { coordinate: centerOf(cell) } });
const polygons = () => screen.getAllByTestId('polygon').map(({ props }) => props);

function polygonOf(cell: string) {
  const { n, s, e, w } = cellBounds(cell);
  const corners = [n, w, n, e, s, e, s, w].join();
  return polygons().find(
    ({ coordinates }) => coordinates.flatMap(Object.values).join() === corners,
  );
}

async function comeToRest(camera) {
  mockGoogle.getCamera.mockResolvedValue(camera);
  await act(async () => fireEvent(google(), 'regionChangeComplete'));
}

async function openMap({ range = 'Neighborhood', ...options } = {}) {
  mockGoogle.animateCamera.mockClear();
  const adapters = { MapSurface: GoogleSurface };
  const phone = createPhone({ ...options, adapters });
  phone.launch();
  fireEvent.press(await screen.findByText(range));
  expect(screen.queryByTestId('google', { includeHiddenElements: true })).toBeNull();

  fireEvent.press(screen.getByText('Map'));
  fireEvent(await screen.findByTestId('map'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 400 } },
  });
  await screen.findByTestId('google');
  return phone;
}

test('cells are polygons, shaded and marked, and a tap on one opens its chat', async () => {
  const cells = [
    { geohash: 'u33d9m', count: 4 },
    { geohash: 'u33d9t', count: 50 },
  ];
  await openMap({ me: { theme: 'dark' }, routes: { 'GET /activity': { cells } } });
  const { activity, ownCell, canvas } = COLORS.dark;

  await waitFor(() => expect(polygonOf('u33d9m').fillColor).toBe(activity[0]));
  expect(polygonOf('u33d9t').fillColor).toBe(activity[3]);
  expect(polygonOf('u33d9k')).toMatchObject({ fillColor: 'transparent', strokeColor: ownCell });
  expect(google()).toHaveTextContent(/u33d9t50.*u33d9kYour area/);
  expect(google().props.customMapStyle[0].stylers).toEqual([{ color: canvas }]);

  tap('press', 'u33d9t');
  await screen.findByText('Neighborhood u33d9t');
  expect(screen.queryByTestId('google', { includeHiddenElements: true })).toBeNull();
});

test('at City range, Google learns the centre of the City cell and nothing finer', async () => {
  const { adapters } = await openMap({ range: 'City' });
  expect(google().props).toMatchObject({
    provider: 'google',
    showsUserLocation: false,
    showsMyLocationButton: false,
    initialCamera: { center: centerOf('u33d') },
  });

  adapters.locate.mockResolvedValue(locatedIn('u33e2b'));
  fireEvent.press(screen.getByText('My location'));
  await waitFor(() =>
    expect(mockGoogle.animateCamera.mock.calls.map(([{ center }]) => center)).toEqual([
      centerOf('u33d'),
      centerOf('u33e'),
    ]),
  );
});

test('the grid follows Google’s camera out to the world, where a tap zooms in', async () => {
  await openMap();
  await comeToRest({ center: { latitude: 0, longitude: 170 }, zoom: google().props.minZoomLevel });
  const latitudes = polygons().flatMap(({ coordinates }) =>
    coordinates.map(({ latitude }) => Math.abs(latitude)),
  );
  expect(polygons()).toHaveLength(32);
  expect(Math.max(...latitudes)).toBeLessThan(85.06);

  tap('markerPress', 'x');
  expect(lastFlight().center).toEqual(centerOf('x'));
  await comeToRest(lastFlight());
  expect(polygonOf('xn')).toBeDefined();
  // Across the date line.
  expect(polygonOf('8n')).toBeDefined();

  const { zoom } = lastFlight();
  fireEvent.press(screen.getByLabelText('Zoom in'));
  expect(lastFlight()).toMatchObject({ center: centerOf('x'), zoom: zoom + 1 });
});
