// Stands in for the native side of the phone. All of the app, and most of each library, is the real code.
import { configure } from '@testing-library/react-native';
import 'react-native-gesture-handler/jestSetup';

// With a cold cache, Babel compiles React Native's lazy modules while a test is waiting for a screen.
configure({ asyncUtilTimeout: 60_000 });

// React Native has these, and its Jest preset does not.
globalThis.requestIdleCallback = (call) => setTimeout(call);
globalThis.cancelIdleCallback = (timer) => clearTimeout(timer);

globalThis.expo.modules.ExpoKeepAwake = { activate: jest.fn(), deactivate: jest.fn() };

// The router loads these native views for a toolbar that the app does not have, and jest-expo is slow to mock them.
jest.mock('@expo/ui/jetpack-compose', () => ({}));

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));
jest.mock('expo-crypto', () => ({ randomUUID: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-localization', () => ({ useLocales: () => [{ languageCode: 'pt', languageTag: 'pt-BR' }] }));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
