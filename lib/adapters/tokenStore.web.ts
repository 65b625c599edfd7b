import AsyncStorage from '@react-native-async-storage/async-storage';

import type { TokenStore } from '@/lib/ports/tokenStore';

const KEY = 'saywren.token';

/** A browser has no keychain. This is its local storage, which only our own origin can read. */
export const tokenStore: TokenStore = {
  read: () => AsyncStorage.getItem(KEY),
  write: (token) => AsyncStorage.setItem(KEY, token),
  clear: () => AsyncStorage.removeItem(KEY),
};
