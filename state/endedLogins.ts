import AsyncStorage from '@react-native-async-storage/async-storage';
import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';

import { SECOND_MS } from '@/domain/durations';

import { http } from './server';

// A key each, so that a browser's tabs cannot write over one another's.
const KEY_PREFIX = 'saywren.endedLogin/';
const REVOKE_TIMEOUT_MS = 15 * SECOND_MS;

/** The digest can end the login but not use it, so a signed-out device may hold it. */
async function keepDigestOf(token: string): Promise<string> {
  const key = KEY_PREFIX + (await digestStringAsync(CryptoDigestAlgorithm.SHA256, token));
  await AsyncStorage.setItem(key, 'true');
  return key;
}

/** Call it while `token` is still the session's. If it fails, `revokeEndedLogins` makes up for it. */
export async function endLogin(token: string): Promise<void> {
  const [key] = await Promise.all([keepDigestOf(token), http('POST', '/auth/sign-out')]);
  await AsyncStorage.removeItem(key);
}

export async function revokeEndedLogins(): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  for (const key of keys.filter((stored) => stored.startsWith(KEY_PREFIX))) {
    const json = { tokenDigest: key.slice(KEY_PREFIX.length) };
    await http('POST', '/auth/revoke', { json, timeoutMs: REVOKE_TIMEOUT_MS });
    await AsyncStorage.removeItem(key);
  }
}
