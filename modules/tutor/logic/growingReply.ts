import type { TutorServerEvent } from '@/schemas/tutor';

export interface GrowingReply {
  clientId: string | null;
  text: string;
}

export const NO_REPLY: GrowingReply = { clientId: null, text: '' };

/** After a missed piece the reply stands still until the whole of it comes, and shows no gap. */
export function withDelta(reply: GrowingReply, delta: TutorServerEvent): GrowingReply {
  const { clientId, text, offset } = delta;
  if (offset === 0) return { clientId, text };

  const isNext = clientId === reply.clientId && offset === reply.text.length;
  return isNext ? { clientId, text: reply.text + text } : reply;
}
