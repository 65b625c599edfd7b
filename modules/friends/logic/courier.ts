import type { Cancel } from '@/domain/clock';
import { SECOND_MS } from '@/domain/durations';
import { cancelAll } from '@/lib/cancelAll';
import type { Ports } from '@/lib/ports';
import type { EventOf, ServerEvent } from '@/schemas/socket';

import type { Outbox } from './outbox';

const RESEND_AFTER_MS = 5 * SECOND_MS;

/** Empties the outbox one message at a time, so that no delay or refusal can change their order. */
export function startCourier(
  outbox: Outbox,
  { realtime, clock }: Pick<Ports, 'realtime' | 'clock'>
): Cancel {
  let underWay: { clientId: string; cancelResend: Cancel } | undefined;

  const nextInLine = () => outbox.get().find(({ refusal }) => !refusal);

  function rest(): void {
    underWay?.cancelResend();
    underWay = undefined;
  }

  function resendLater(clientId: string, delayMs: number): void {
    rest();
    underWay = { clientId, cancelResend: clock.after(delayMs, sendNext) };
  }

  function sendNext(): void {
    rest();
    const message = nextInLine();
    if (message && realtime.send({ type: 'dm.send', ...message })) {
      resendLater(message.clientId, RESEND_AFTER_MS);
    }
  }

  function onRefused({ eventType, clientId, ...refusal }: EventOf<ServerEvent, 'refused'>): void {
    if (eventType !== 'dm.send' || !clientId || clientId !== underWay?.clientId) return;

    if (refusal.reason === 'server:refusals.tooFrequent') {
      resendLater(clientId, Number(refusal.values.retryAfterSeconds) * SECOND_MS);
    } else if (refusal.reason !== 'server:refusals.unexpected') {
      outbox.markRefused(clientId, refusal);
    }
  }

  sendNext();
  return cancelAll(
    rest,
    realtime.on('ready', sendNext),
    realtime.on('dm.sent', ({ clientId }) => outbox.remove(clientId)),
    realtime.on('dm.refused', (refused) => outbox.markRefused(refused.clientId, refused)),
    realtime.on('refused', onRefused),
    outbox.onChange(() => {
      if (nextInLine()?.clientId !== underWay?.clientId) sendNext();
    })
  );
}
