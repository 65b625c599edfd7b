import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { SECOND_MS } from '@/domain/durations';
import { useFeedbackAnnouncement } from '@/hooks/useAnnouncement';
import { isRefusal, toFailure } from '@/lib/api';
import { sendSchema, type Transcript } from '@/schemas/tutor';
import { api, queryClient, trpc } from '@/state/server';

import { wasSentAs } from '../logic/transcript';
import { markAnswered, returnToDraft, takeFromDraft, useOutgoing, type Outgoing } from './outgoing';
import { queueOf } from './sessions';
import { cacheTurn } from './transcripts';

const RESEND_AFTER_MS = 3 * SECOND_MS;

export type Sending = { send: (text: string) => void } & (
  | { status: 'ready' }
  | { status: 'waiting'; message: Outgoing }
  | { status: 'failed'; error: unknown }
);

export const isOutOfCredit = (error: unknown) => isRefusal(error, 'billing:refusals.noCredit');
const isUnreachable = (error: unknown) => toFailure(error).kind === 'unreachable';

function useDelivery(sessionId: string) {
  return useMutation({
    mutationFn: (message: Outgoing) => api.tutor.send.mutate(sendSchema.parse(message)),
    scope: queueOf(sessionId),
    // Wren may have answered all the same, and asking again under the same id costs nothing.
    retry: (_failures, error) => isUnreachable(error),
    retryDelay: RESEND_AFTER_MS,
    async onSuccess(turn, message) {
      await cacheTurn(message.sessionId, turn);
      markAnswered(message);
    },
    onError(_error, message) {
      returnToDraft(message);
      // The session may have closed in the meantime.
      void queryClient.invalidateQueries(trpc.history.get.queryFilter({ id: message.sessionId }));
    },
  });
}

export function useSending(transcript: Transcript, onOutOfCredit: () => void): Sending {
  const outgoing = useOutgoing(transcript.lang);
  const delivery = useDelivery(transcript.id);
  useFeedbackAnnouncement(delivery.data?.reply, delivery.data?.corrections);

  const resume = useEffectEvent(() => {
    if (outgoing?.status === 'sending') delivery.mutate(outgoing);
  });
  useEffect(() => resume(), []);

  const isAnswered = outgoing && transcript.messages.some(wasSentAs(outgoing.clientId));
  useEffect(() => {
    if (isAnswered) markAnswered(outgoing);
  }, [isAnswered, outgoing]);

  function send(text: string) {
    delivery.mutate(takeFromDraft(transcript, text), {
      onError(error) {
        if (isOutOfCredit(error)) onOutOfCredit();
      },
    });
  }

  if (!outgoing || isAnswered) return { status: 'ready', send };
  if (outgoing.status === 'sending') return { status: 'waiting', message: outgoing, send };
  if (!delivery.error || isOutOfCredit(delivery.error)) return { status: 'ready', send };
  return { status: 'failed', error: delivery.error, send };
}
