import { SECOND_MS } from '@/domain/durations';
import { cancelAll } from '@/lib/cancelAll';
import type { Ports } from '@/lib/ports';
import { withinTime } from '@/lib/withinTime';

const LAST_COUNT_WAIT_MS = 5 * SECOND_MS;

export type MeterLoss = 'noCredit' | 'interrupted';

interface MeterListeners {
  onRunning: () => void;
  onLost: (loss: MeterLoss) => void;
}

/**
 * Has the server count the session's seconds, as it does a call's. What it gives back stops the
 * count, and resolves once the last second has been charged.
 */
export function runMeter(
  { realtime, clock }: Pick<Ports, 'realtime' | 'clock'>,
  sessionId: string,
  { onRunning, onLost }: MeterListeners
): () => Promise<void> {
  let end: (loss: MeterLoss) => void = () => {};
  const ended = new Promise<MeterLoss>((resolve) => (end = resolve));
  void ended.then(onLost);

  const stopWaitingForStart = realtime.on('voice.started', onRunning);
  const release = cancelAll(
    realtime.quickenHeartbeat(),
    realtime.onStatus(() => end('interrupted')),
    realtime.on('voice.ended', (event) => {
      if (event.sessionId !== sessionId) return;
      end(event.reason === 'outOfCredit' ? 'noCredit' : 'interrupted');
    }),
    realtime.on('refused', ({ eventType, reason }) => {
      if (eventType !== 'voice.start') return;
      end(reason === 'billing:refusals.noCredit' ? 'noCredit' : 'interrupted');
    })
  );
  if (!realtime.send({ type: 'voice.start', sessionId })) end('interrupted');

  return async () => {
    stopWaitingForStart();
    realtime.send({ type: 'voice.stop' });
    await withinTime(clock, LAST_COUNT_WAIT_MS, ended);
    release();
  };
}
