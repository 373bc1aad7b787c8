// Stands in for native code, with each library's own mock where it has one.
import { format } from 'node:util';
import 'react-native-gesture-handler/jestSetup';
import { setUpTests } from 'react-native-reanimated';
import '../../src/i18n';

jest.mock('react-native-worklets', () =>
  jest.requireActual('react-native-worklets/lib/module/mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

// The real FlashList, told that its window is nine rows tall. Its own jestSetup leaves it undefined.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const measuring = (height: number) => () => ({ x: 0, y: 0, width: 400, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: measuring(900),
    measureFirstChildLayout: measuring(900),
    measureItemLayout: measuring(100),
  };
});

// The real bottom sheet, whose scroll view has no native handle here.
jest.mock('@gorhom/bottom-sheet/src/utilities/findNodeHandle', () => ({ findNodeHandle: () => 1 }));

setUpTests();

// A warning fails its test, unless that test has mocked the console itself.
const complaints: unknown[] = [];
console.error = console.warn = (...words) => void complaints.push(format(...words));
afterEach(() => expect(complaints.splice(0)).toEqual([]));
