import type { Cancel } from '@/domain/clock';
import { cancelAll } from '@/lib/cancelAll';
import type { Realtime } from '@/lib/ports/realtime';
import type { CallEnding } from '@/schemas/voice';

import type { CallStore, Halt } from './state';

interface ServerListeners {
  onAccepted: () => void;
  /** The server would not start or rejoin the call. */
  onTurnedDown: (halt: Halt) => void;
  onHalt: (halt: Halt) => void;
  onEnded: (reason: CallEnding) => void;
}

/** Keeps the store in step with what the server says of the call. */
export function followServer(
  realtime: Realtime,
  store: CallStore,
  { onAccepted, onTurnedDown, onHalt, onEnded }: ServerListeners
): Cancel {
  function setCredit(remainingSeconds: number, isLow: boolean): void {
    store.setState({ credit: { remainingSeconds, isLow } });
  }

  return cancelAll(
    realtime.on('voice.started', ({ remainingSeconds }) => {
      setCredit(remainingSeconds, false);
      onAccepted();
    }),
    realtime.on('voice.tick', ({ remainingSeconds }) => {
      const { credit } = store.getState();
      const wasToppedUp = remainingSeconds > (credit?.remainingSeconds ?? 0);
      setCredit(remainingSeconds, credit?.isLow === true && !wasToppedUp);
    }),
    realtime.on('credits.low', ({ remainingSeconds }) => setCredit(remainingSeconds, true)),

    realtime.on('voice.answered', ({ clientId, turn: { messages: saved } }) => {
      const { exchanges } = store.getState();
      if (!exchanges.some(({ turnId }) => turnId === saved[0].clientId)) return;
      store.setState({
        hasSavedTurn: true,
        exchanges: exchanges.map((each) =>
          each.speechId === clientId ? { ...each, saved } : each
        ),
      });
    }),
    realtime.on('voice.unanswered', ({ clientId, refusal }) => {
      const { exchanges, phase } = store.getState();
      const isAwaited = exchanges.some(({ speechId }) => speechId === clientId);
      if (isAwaited) return onHalt({ status: 'failed', error: refusal });
      // The server has paused the meter, but the learner has gone on and will send it all again.
      if (phase.status === 'listening') realtime.send({ type: 'voice.resume' });
    }),

    realtime.on('voice.kept', ({ sessionId }) => {
      if (sessionId === store.getState().session?.id) store.setState({ hasSavedTurn: true });
    }),
    realtime.on('voice.ended', ({ sessionId, reason }) => {
      if (sessionId === store.getState().session?.id) onEnded(reason);
    }),
    realtime.on('refused', (error) => {
      if (error.eventType !== 'voice.start' && error.eventType !== 'voice.rejoin') return;
      const isOutOfCredit = error.reason === 'billing:refusals.noCredit';
      // A session with no turns is removed once it has been idle.
      const isGone =
        error.eventType === 'voice.rejoin' && error.reason === 'server:refusals.notFound';
      if (isGone) onEnded('dropped');
      else if (isOutOfCredit) onTurnedDown({ status: 'blocked', obstacle: 'noCredit' });
      else onTurnedDown({ status: 'failed', error });
    })
  );
}
