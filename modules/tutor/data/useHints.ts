import { useMutation } from '@tanstack/react-query';

import type { Hint } from '@/schemas/tutor';
import { api } from '@/state/server';

export type Hints =
  | { status: 'unasked'; ask: () => void }
  | { status: 'loading' }
  | { status: 'failed'; error: unknown; ask: () => void }
  | { status: 'ready'; hints: Hint[] };

/** Hints for Wren's latest line. They are dropped as soon as `lineId` names another. */
export function useHints(sessionId: string, lineId: string | undefined): Hints {
  const request = useMutation({
    mutationFn: (_lineId: string | undefined) => api.tutor.hints.mutate({ sessionId }),
  });
  const ask = () => request.mutate(lineId);

  if (request.isIdle || request.variables !== lineId) return { status: 'unasked', ask };
  if (request.isPending) return { status: 'loading' };
  if (request.isError) return { status: 'failed', error: request.error, ask };
  return { status: 'ready', hints: request.data.hints };
}
