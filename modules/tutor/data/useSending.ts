import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { isRefusal } from '@/lib/api';
import type { Transcript, Turn } from '@/schemas/tutor';
import { api, queryClient, trpc } from '@/state/server';

import { wasSentAs } from '../logic/transcript';
import { markAnswered, returnToDraft, takeFromDraft, useOutgoing, type Outgoing } from './outgoing';
import { cacheTurn } from './transcripts';

export type Sending = { send: (text: string) => void } & (
  | { status: 'ready' }
  | { status: 'waiting'; message: Outgoing }
  | { status: 'failed'; error: unknown }
);

const isOutOfCredit = (error: unknown) => isRefusal(error, 'billing:refusals.noCredit');

async function deliver(message: Outgoing): Promise<Turn> {
  const { sessionId, clientId, text } = message;
  try {
    const turn = await api.tutor.send.mutate({ sessionId, clientId, text });
    await cacheTurn(sessionId, turn);
    return turn;
  } catch (error) {
    returnToDraft(message);
    // The session may have closed, or have saved a turn whose answer never arrived.
    void queryClient.invalidateQueries(trpc.history.get.queryFilter({ id: sessionId }));
    throw error;
  }
}

export function useSending(transcript: Transcript, onOutOfCredit: () => void): Sending {
  const outgoing = useOutgoing(transcript.lang);
  const delivery = useMutation({
    mutationFn: deliver,
    onSuccess: (_turn, message) => markAnswered(message),
    scope: { id: transcript.id },
  });
  useAnnouncement(delivery.data?.reply);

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
