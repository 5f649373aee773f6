// The device parts whose libraries run in a browser as they do on a phone.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { openDatabase } from './database.js';
import { createNetwork } from './network.js';

export const commonParts = (serverUrl) => ({
  serverUrl,
  // Called as `device.fetch(…)`, a browser's own fetch would throw "Illegal invocation".
  fetch: (url, options) => fetch(url, options),
  openDatabase,
  settings: AsyncStorage,
  newId: () => randomUUID(),
  network: createNetwork(serverUrl),
});
