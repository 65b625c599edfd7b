import AsyncStorage from '@react-native-async-storage/async-storage';
import { useSyncExternalStore } from 'react';
import type * as z from 'zod';

import { createListeners } from '@/lib/listeners';
import { parseStored } from '@/lib/parseStored';

const ANY_ACCOUNT_PREFIX = 'saywren.account/';

interface OpenAccount {
  keyPrefix: string;
  jsonByName: Map<string, string | null>;
}

export interface StoredValue<Value> {
  get: () => Value;
  /** Takes effect at once. The promise tells whether the device has also kept it. */
  set: (value: Value) => Promise<void>;
}

let account: OpenAccount | null = null;
const changes = createListeners<void>();

// Each tab of a browser has its own copy in memory, and must not write over another tab's change.
if (process.env.EXPO_OS === 'web') {
  window.addEventListener('storage', ({ key, newValue }) => {
    if (!account || !key?.startsWith(account.keyPrefix)) return;
    account.jsonByName.set(key.slice(account.keyPrefix.length), newValue);
    changes.emit();
  });
}

async function accountKeys(): Promise<string[]> {
  const keys = await AsyncStorage.getAllKeys();
  return keys.filter((key) => key.startsWith(ANY_ACCOUNT_PREFIX));
}

/** Reads one account's values into memory, and removes whatever another account left behind. */
export async function openAccountStorage(accountId: string): Promise<void> {
  const keyPrefix = `${ANY_ACCOUNT_PREFIX}${accountId}/`;
  const isOwn = (key: string) => key.startsWith(keyPrefix);
  const keys = await accountKeys();
  await Promise.all(keys.filter((key) => !isOwn(key)).map((key) => AsyncStorage.removeItem(key)));

  // One at a time, so that a value that cannot be read takes no other with it.
  const entries = keys.filter(isOwn).map(async (key) => {
    const json = await AsyncStorage.getItem(key).catch(() => null);
    return [key.slice(keyPrefix.length), json] as const;
  });
  account = { keyPrefix, jsonByName: new Map(await Promise.all(entries)) };
  changes.emit();
}

export async function wipeAccountStorage(): Promise<void> {
  account = null;
  changes.emit();
  const keys = await accountKeys();
  await Promise.all(keys.map((key) => AsyncStorage.removeItem(key)));
}

/** A value that belongs to the signed-in account, survives restarts, and goes at sign-out. */
export function storedValue<Value>(
  name: string,
  schema: z.ZodType<Value>,
  fallback: NoInfer<Value>
): StoredValue<Value> {
  let latest: { json: string | null; value: Value } = { json: null, value: fallback };

  return {
    get() {
      const json = account?.jsonByName.get(name) ?? null;
      if (json !== latest.json) {
        const parsed = parseStored(schema, json);
        latest = { json, value: parsed === undefined ? fallback : parsed };
      }
      return latest.value;
    },
    async set(value) {
      if (!account) return;
      const json = JSON.stringify(value);
      const key = account.keyPrefix + name;
      latest = { json, value };
      account.jsonByName.set(name, json);
      changes.emit();
      await AsyncStorage.setItem(key, json);
    },
  };
}

export function useStoredValue<Value>({ get }: Pick<StoredValue<Value>, 'get'>): Value {
  return useSyncExternalStore(changes.add, get);
}
