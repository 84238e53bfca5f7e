// Libraries with native code, replaced by their own mocks or by the stateful fakes in fakes/.
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-reanimated', () => ({
  ...require('react-native-reanimated/mock'),
  useReducedMotion: () => true,
}));
jest.mock('@gorhom/bottom-sheet', () => ({ __esModule: true, ...require('@gorhom/bottom-sheet/mock') }));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 400, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(900),
    measureFirstChildLayout: box(900),
    measureItemLayout: box(60),
  };
});

jest.mock('@expo/vector-icons/Ionicons', () => 'Ionicons');
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Circle: 'MapCircle',
  Marker: 'MapMarker',
}));
jest.mock('expo-image', () => ({ Image: 'ExpoImage' }));
jest.mock('expo-haptics', () => ({
  ImpactFeedbackStyle: {},
  impactAsync: jest.fn(async () => {}),
  notificationAsync: jest.fn(async () => {}),
}));
jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));

jest.mock('@react-native-community/netinfo', () => require('./fakes/network').netInfo);
jest.mock('expo-secure-store', () => require('./fakes/secureStore').secureStore);
jest.mock('expo-file-system', () => require('./fakes/files').fileSystem);
jest.mock('expo-image-manipulator', () => require('./fakes/camera').imageManipulator);
jest.mock('expo-camera', () => require('./fakes/camera').expoCamera);
jest.mock('expo-location', () => require('./fakes/location').expoLocation);
jest.mock('expo-sharing', () => require('./fakes/sharing').expoSharing);
jest.mock('expo-print', () => require('./fakes/sharing').expoPrint);
jest.mock('expo-document-picker', () => require('./fakes/pickers').documentPicker);
jest.mock('expo-image-picker', () => require('./fakes/pickers').imagePicker);
jest.mock('expo-local-authentication', () => require('./fakes/screenLock').localAuthentication);
jest.mock('expo-screen-capture', () => require('./fakes/screenLock').screenCapture);

// A phone's FormData takes `{uri}` parts, which Node's refuses.
global.FormData = jest.requireActual('react-native/Libraries/Network/FormData').default;
global.FileReader = require('./fakes/blobs').FileReader;
