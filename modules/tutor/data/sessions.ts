import { useMutation } from '@tanstack/react-query';
import * as z from 'zod';

import type { LangCode } from '@/domain/languages';
import type { ApiInputs } from '@/lib/api';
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

function rememberedExplainLang(lang: LangCode): LangCode | null | undefined {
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

export function useExplainIn({ id, lang }: AiSession) {
  return useMutation({
    async mutationFn(explainLang: LangCode | null) {
      await api.tutor.explainIn.mutate({ sessionId: id, explainLang });
      void explainLangs.set({ ...explainLangs.get(), [lang]: explainLang });
      await changeTranscript(id, (transcript) => ({ ...transcript, explainLang }));
    },
    // Shared with sending, so that a message never overtakes the choice made before it.
    scope: { id },
  });
}
