import * as SecureStore from 'expo-secure-store';
import type { TokenVault } from '../types';

const KEY = 'parlark.token';

export const tokenVault: TokenVault = {
  read: () => SecureStore.getItemAsync(KEY),
  // Readable while the phone is locked in a pocket, when the watch may wake the app.
  write: (token) =>
    SecureStore.setItemAsync(KEY, token, { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }),
  clear: () => SecureStore.deleteItemAsync(KEY),
};
