import type { ClipPlayer } from '@/lib/audio/clipPlayer';
import type { Course } from '@/schemas/accounts';

import { changeLast, withUnsavedAsOne, type Exchange } from './exchanges';
import { createLearnerSide } from './learnerSide';
import type { CallPorts, CallStore, Halt } from './state';
import { createWrenSide } from './wrenSide';

interface ConversationOptions {
  store: CallStore;
  course: Course;
  player: ClipPlayer;
  onHalt: (halt: Halt) => void;
}

export type Conversation = ReturnType<typeof createConversation>;

/**
 * Passes the floor between the learner and Wren, from one pause to the next. It alone holds the
 * microphone and the loudspeaker, and `end` lets go of both.
 */
export function createConversation(ports: CallPorts, options: ConversationOptions) {
  const { realtime } = ports;
  const { store, course, player, onHalt } = options;
  const isHandsFree = () => store.getState().mode === 'toggle';

  const learner = createLearnerSide(ports, { ...options, onBegin: takeFloor, onTurnOver: goOn });
  const wren = createWrenSide(ports, {
    store,
    lang: course.lang,
    player,
    onSentence: learner.expectEcho,
    onFinished: offerFloor,
    onHalt,
  });

  function lastAt(...stages: Exchange['stage'][]): Exchange | undefined {
    const last = store.getState().exchanges.at(-1);
    return last && stages.includes(last.stage) ? last : undefined;
  }

  function takeFloor(): void {
    if (store.getState().phase.status === 'listening') return;
    wren.cutShort();
    realtime.send({ type: 'voice.resume' });
    store.setState({ phase: { status: 'listening' } });
  }

  function listen(): void {
    takeFloor();
    store.setState({ phase: { status: 'listening' }, level: 0 });
    learner.listen();
  }

  function offerFloor(): void {
    if (isHandsFree()) return listen();
    learner.stop();
    realtime.send({ type: 'voice.pause' });
    store.setState({ phase: { status: 'awaitingHold' } });
  }

  /** Wren answers if she owes an answer. Otherwise it is the learner's turn. */
  function goOn(): void {
    const unanswered = lastAt('open', 'sent', 'answering');
    if (!unanswered) return offerFloor();
    if (isHandsFree()) learner.listenForMore();
    else learner.stop();
    wren.answer(unanswered);
  }

  return {
    listen,
    goOn,

    /** The learner breaks Wren off for good: she will not repeat herself, nor the turn go on. */
    dismissAnswer(): void {
      wren.cutShort();
      if (!lastAt('cutShort')) return;
      store.setState(({ exchanges }) => ({ exchanges: changeLast(exchanges, { stage: 'over' }) }));
    },

    begin(opener: string): void {
      const { hasGreeted, exchanges } = store.getState();
      store.setState({ exchanges: withUnsavedAsOne(exchanges, course.lang) });
      if (isHandsFree()) listen();
      else takeFloor();

      if (!hasGreeted) {
        learner.listenForMore();
        wren.greet(opener);
      } else if (!isHandsFree() || lastAt('sent', 'answering')) {
        goOn();
      }
    },

    async release(): Promise<void> {
      const { phase } = store.getState();
      if (phase.status !== 'listening') return;
      await learner.finish();
      // A pause or a new press in the meantime has entered another phase.
      if (store.getState().phase === phase) goOn();
    },

    sendLastWords(): void {
      if (lastAt('open')) goOn();
    },

    followMode(): void {
      const { status } = store.getState().phase;
      if (status === 'listening' || status === 'awaitingHold') goOn();
      else learner.stop();
    },

    end(): void {
      learner.stop();
      wren.stop();
      void player.close();
    },
  };
}
