import { useCallback } from 'react';
import * as z from 'zod';

import { storedValue, useStoredValue } from './accountStorage';

const MAX_DRAFTS = 100;

const newestFirst = storedValue(
  'drafts',
  z.array(z.object({ key: z.string(), text: z.string() })),
  []
);

export function readDraft(key: string): string {
  return newestFirst.get().find((draft) => draft.key === key)?.text ?? '';
}

export function saveDraft(key: string, text: string): void {
  const others = newestFirst.get().filter((draft) => draft.key !== key);
  const drafts = text === '' ? others : [{ key, text }, ...others];
  void newestFirst.set(drafts.slice(0, MAX_DRAFTS));
}

/** Like `useState`, for typed text that must outlive its screen, a crash and a restart. */
export function useDraft(key: string): [string, (text: string) => void] {
  const text = useStoredValue({ get: () => readDraft(key) });
  const setText = useCallback((next: string) => saveDraft(key, next), [key]);
  return [text, setText];
}
