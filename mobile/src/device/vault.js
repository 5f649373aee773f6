// Keeps the session token in the iOS keychain, or under a key of the Android keystore.
import * as SecureStore from 'expo-secure-store';

const KEY = 'session';

// A sync may still be running when the screen locks, and the token must not follow a backup to another phone.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const vault = {
  read: () => SecureStore.getItemAsync(KEY, OPTIONS),
  write: (text) => SecureStore.setItemAsync(KEY, text, OPTIONS),
  clear: () => SecureStore.deleteItemAsync(KEY, OPTIONS),
};
