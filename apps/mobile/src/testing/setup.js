// Stand-ins for native modules. The file system is Expo's own in-memory one, under the real File and Directory classes.
const { asyncStorage, network, secureStore } = require('./phone');

jest.doMock('@react-native-async-storage/async-storage', () => ({ __esModule: true, default: asyncStorage }));
jest.doMock('expo-secure-store', () => secureStore);
jest.doMock('expo-network', () => network);
jest.doMock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.doMock('expo-haptics', () => ({ notificationAsync: jest.fn(async () => {}), NotificationFeedbackType: {} }));
jest.doMock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(async () => null),
}));
jest.doMock('expo-image-manipulator', () => require('./imageManipulator'));
jest.doMock('expo-camera', () => require('./camera'));
jest.doMock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.doMock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.doMock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const screen = () => ({ x: 0, y: 0, width: 390, height: 844 });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: screen,
    measureFirstChildLayout: screen,
    measureItemLayout: () => ({ ...screen(), height: 100 }),
  };
});

// A phone's FormData takes `{ uri }` parts, which Node's would turn into text.
globalThis.FormData = require('react-native/Libraries/Network/FormData').default;
