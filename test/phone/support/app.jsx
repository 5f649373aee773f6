// Starts the app as a phone does, from mobile/index.js, over real SQLite and the stand-in for our server.
import { randomUUID as nodeUuid } from 'node:crypto';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { captureException } from '@sentry/react-native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { randomUUID } from 'expo-crypto';
import { printToFileAsync } from 'expo-print';
// Loaded before the app, for the stand-ins that it sets up: linking and animation.
import 'expo-router/testing-library';
import * as SecureStore from 'expo-secure-store';
import { shareAsync } from 'expo-sharing';
import { openDatabaseAsync } from 'expo-sqlite';
import { AppRegistry } from 'react-native';
import { createApiStandIn } from '../../../dev/api-stand-in/index.js';
import { smallWorld } from '../../../dev/sample/smallWorld.js';
import { routes } from '../../../mobile/src/routes.js';
import { openSqlite } from '../../support/sqlite.js';
import { printToCache } from './printer.js';
import { setConnected } from './radio.js';

jest.mock('@sentry/react-native', () => ({ captureException: jest.fn() }));
// Only Metro knows require.context; expo-router's own test helper reads the same folder.
jest.mock('../../../mobile/src/routes.js', () => ({
  routes: jest.requireActual('expo-router/testing-library').getMockContext('mobile/app'),
}));

export const SERVER_URL = 'https://caderneta.test';

process.env.EXPO_PUBLIC_SERVER_URL = SERVER_URL;
const registered = jest.spyOn(AppRegistry, 'registerComponent');
jest.requireActual('../../../mobile/index.js');
const App = registered.mock.lastCall[1]();

// Loaded now, so that compiling the screens is no part of the first test's time limit.
for (const route of routes.keys()) routes(route);

const behave = (call, behaviour) => call.mockReset().mockImplementation(behaviour);

export const press = async (name, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name }));
export const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);

/** A phone with the app just installed. Make any native call fail before or after `open()`. */
export async function newPhone(world = smallWorld()) {
  const api = createApiStandIn({ world, url: SERVER_URL });
  const database = openSqlite();
  const keychain = new Map();
  let online = true;

  // Sync updates the screens in its own time, as on a phone, and no act() could wrap that.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  await AsyncStorage.clear();
  behave(openDatabaseAsync, async () => database);
  behave(SecureStore.getItemAsync, async (key) => keychain.get(key) ?? null);
  behave(SecureStore.setItemAsync, async (key, text) => void keychain.set(key, text));
  behave(SecureStore.deleteItemAsync, async (key) => void keychain.delete(key));
  behave(randomUUID, () => nodeUuid());
  behave(printToFileAsync, printToCache);
  behave(shareAsync, async () => undefined);
  behave(captureException, () => undefined);
  globalThis.fetch = jest.fn(async (url, { method, ...options }) => {
    if (!online) throw new TypeError('Network request failed');
    // Express answers HEAD as it does GET, and NetInfo's probe relies on that.
    return api.fetch(url, { ...options, method: method === 'HEAD' ? 'GET' : method });
  });
  setConnected(true);

  async function setOnline(value) {
    online = value;
    await act(async () => setConnected(value));
  }

  const open = () => void render(<App />);

  /** Fills in the form and presses Sign in, without waiting for the outcome. */
  async function submitSignIn({ username, password } = world.teachers[0]) {
    await type('Usuário', username);
    await type('Senha', password);
    await press('Entrar');
  }

  return {
    world,
    api,
    database,
    keychain,
    open,
    submitSignIn,
    reported: () => captureException.mock.calls.map(([error]) => error.message),
    goOffline: () => setOnline(false),
    goOnline: () => setOnline(true),

    /** Opens the app, signs in and waits for the first sync. */
    async openSignedIn(teacher) {
      open();
      await submitSignIn(teacher);
      await screen.findByText(/^Última sincronização/);
    },

    /** Closes the app and opens it again, with its database, keychain and settings kept. */
    async restart() {
      await act(async () => screen.unmount());
      open();
    },
  };
}
