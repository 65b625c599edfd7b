import { AppState } from 'react-native';
import * as z from 'zod';

import { settings } from '@/config/settings';
import type { Cancel, Clock } from '@/domain/clock';
import { SECOND_MS } from '@/domain/durations';
import { storedValue } from '@/state/accountStorage';
import { queryClient } from '@/state/server';

import { restoreSnapshot, snapshotSchema, takeSnapshot } from '../logic/cacheSnapshot';

const SAVE_DELAY_MS = SECOND_MS;

// Another version of the app may have had other shapes for its answers.
const { appVersion } = settings;
const saved = storedValue(
  'cache',
  z.object({ appVersion: z.literal(appVersion), answers: snapshotSchema }),
  { appVersion, answers: [] }
);

/** Brings back the server's last answers, and keeps the new ones on the device. */
export function keepOfflineCache(clock: Clock): Cancel {
  let cancelSave: Cancel | null = null;

  function saveChanges(): void {
    if (!cancelSave) return;
    cancelSave();
    cancelSave = null;
    // On a full disk the app works on, with an older cache.
    saved.set({ appVersion, answers: takeSnapshot(queryClient) }).catch(() => {});
  }

  // An answer to the last account may have come in since it signed out.
  queryClient.removeQueries();
  restoreSnapshot(queryClient, saved.get().answers);
  const leaving = AppState.addEventListener('change', saveChanges);
  const stopWatching = queryClient.getQueryCache().subscribe((event) => {
    const isAnswer = event.type === 'updated' && event.action.type === 'success';
    if (isAnswer || event.type === 'removed') {
      cancelSave ??= clock.after(SAVE_DELAY_MS, saveChanges);
    }
  });

  return () => {
    stopWatching();
    leaving.remove();
    cancelSave?.();
    queryClient.clear();
  };
}
