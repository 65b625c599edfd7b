import * as z from 'zod';

import { storedValue, useStoredValue } from './accountStorage';

/** The stored lists that wait to be sent. Signing out loses them, so it warns of each. */
export const SEND_QUEUES = { messages: 'friends.outbox', reviewResults: 'review.results' } as const;

const anyList = z.array(z.unknown());
const messages = storedValue(SEND_QUEUES.messages, anyList, []);
const reviewResults = storedValue(SEND_QUEUES.reviewResults, anyList, []);

export function useUnsentCounts(): Record<keyof typeof SEND_QUEUES, number> {
  return {
    messages: useStoredValue(messages).length,
    reviewResults: useStoredValue(reviewResults).length,
  };
}
