import { randomUUID } from 'expo-crypto';
import * as z from 'zod';

import type { LangCode } from '@/domain/languages';
import { langSchema } from '@/schemas/common';
import type { AiSession } from '@/schemas/tutor';
import { storedValue, useStoredValue } from '@/state/accountStorage';
import { readDraft, saveDraft } from '@/state/drafts';

const outgoingSchema = z.object({
  lang: langSchema,
  sessionId: z.string(),
  clientId: z.string(),
  text: z.string(),
  /** A `returned` message is back in the input, and keeps its id for when it is sent again. */
  status: z.enum(['sending', 'returned']),
});
export type Outgoing = z.infer<typeof outgoingSchema>;

// On the device, so that a restart in mid-send neither loses the text nor pays for it twice.
const unanswered = storedValue('tutor.unanswered', z.array(outgoingSchema), []);

/** By language, so that a draft outlives a chat that closes under it. */
export function draftKeyOf(lang: LangCode): string {
  return `tutor:${lang}`;
}

function outgoingIn(lang: LangCode): Outgoing | undefined {
  return unanswered.get().find((message) => message.lang === lang);
}

function setOutgoing(lang: LangCode, message: Outgoing | null): void {
  const others = unanswered.get().filter((other) => other.lang !== lang);
  void unanswered.set(message ? [...others, message] : others);
}

export function useOutgoing(lang: LangCode): Outgoing | undefined {
  return useStoredValue({ get: () => outgoingIn(lang) });
}

/** Moves the text from the input to the way out. */
export function takeFromDraft({ id: sessionId, lang }: AiSession, text: string): Outgoing {
  const earlier = outgoingIn(lang);
  const isRetry = earlier?.sessionId === sessionId && earlier.text === text;
  const clientId = isRetry ? earlier.clientId : randomUUID();

  const message: Outgoing = { lang, sessionId, clientId, text, status: 'sending' };
  setOutgoing(lang, message);
  saveDraft(draftKeyOf(lang), '');
  return message;
}

export function returnToDraft({ lang, clientId, text }: Outgoing): void {
  const current = outgoingIn(lang);
  if (current?.clientId !== clientId || current.status === 'returned') return;

  const typedSince = readDraft(draftKeyOf(lang));
  saveDraft(draftKeyOf(lang), typedSince ? `${text}\n${typedSince}` : text);
  setOutgoing(lang, { ...current, status: 'returned' });
}

/** Also takes a returned message out of the input: only its answer had been lost. */
export function markAnswered({ lang, clientId, text }: Outgoing): void {
  const current = outgoingIn(lang);
  if (current?.clientId !== clientId) return;

  const draft = readDraft(draftKeyOf(lang));
  if (current.status === 'returned' && `${draft}\n`.startsWith(`${text}\n`)) {
    saveDraft(draftKeyOf(lang), draft.slice(text.length).trimStart());
  }
  setOutgoing(lang, null);
}
