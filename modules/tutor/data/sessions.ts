import { useMutation, type MutationScope } from '@tanstack/react-query';
import * as z from 'zod';

import type { LangCode } from '@/domain/languages';
import type { ApiInputs } from '@/lib/api';
import { usePorts } from '@/lib/ports';
import { langSchema } from '@/schemas/common';
import type { AiSession, Transcript } from '@/schemas/tutor';
import { storedValue } from '@/state/accountStorage';
import { api, queryClient, trpc } from '@/state/server';
import { useSession } from '@/state/session';

import { changeTranscript } from './transcripts';

/** The learner's last choice for each language that they learn. Null is bilingual mode off. */
const explainLangs = storedValue(
  'tutor.explainLangs',
  z.partialRecord(langSchema, langSchema.nullable()),
  {}
);

export function rememberedExplainLang(lang: LangCode): LangCode | null | undefined {
  const chosen = explainLangs.get()[lang];
  const account = useSession.getState();
  const spokenLangs = account.status === 'signedIn' ? account.profile.spokenLangs : [];
  return chosen && !spokenLangs.includes(chosen) ? undefined : chosen;
}

export async function startSession(request: ApiInputs['tutor']['start']): Promise<Transcript> {
  const explainLang = rememberedExplainLang(request.lang);
  const transcript = await api.tutor.start.mutate({ explainLang, ...request });
  queryClient.setQueryData(trpc.history.get.queryKey({ id: transcript.id }), transcript);
  return transcript;
}

/** A session's changes go out one at a time, so that End, say, never overtakes a message. */
export function queueOf(sessionId: string): MutationScope {
  return { id: sessionId };
}

export function useExplainIn({ id, lang }: AiSession) {
  return useMutation({
    async mutationFn(explainLang: LangCode | null) {
      await api.tutor.explainIn.mutate({ sessionId: id, explainLang });
      void explainLangs.set({ ...explainLangs.get(), [lang]: explainLang });
      await changeTranscript(id, (transcript) => ({ ...transcript, explainLang }));
    },
    scope: queueOf(id),
  });
}

export function useSessionEnding(id: string) {
  const { clock } = usePorts();
  return useMutation({
    mutationFn: () => api.tutor.end.mutate({ sessionId: id }),
    onSuccess() {
      const endedAt = clock.now().toISOString();
      return changeTranscript(id, (transcript) => ({ ...transcript, endedAt }));
    },
    scope: queueOf(id),
  });
}
