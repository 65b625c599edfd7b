import * as SecureStore from 'expo-secure-store';

import type { TokenStore } from '@/lib/ports/tokenStore';

const KEY = 'saywren.token';
// Readable while the phone is locked, and never restored from a backup onto another phone.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenStore: TokenStore = {
  read: () => SecureStore.getItemAsync(KEY, OPTIONS),
  write: (token) => SecureStore.setItemAsync(KEY, token, OPTIONS),
  clear: () => SecureStore.deleteItemAsync(KEY, OPTIONS),
};
