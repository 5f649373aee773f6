// The device parts whose libraries run in a browser as they do on a phone.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { openDatabase } from './database.js';
import { createNetwork } from './network.js';

export function commonParts(address) {
  // A setting that ends in a slash would make every route "//…", which the server does not know.
  const serverUrl = address.trim().replace(/\/+$/, '');
  return {
    serverUrl,
    // Called as `device.fetch(…)`, a browser's own fetch would throw "Illegal invocation".
    fetch: (url, options) => fetch(url, options),
    openDatabase,
    settings: AsyncStorage,
    newId: () => randomUUID(),
    network: createNetwork(serverUrl),
  };
}
