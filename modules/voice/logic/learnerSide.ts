import type { Cancel } from '@/domain/clock';
import { cancelAll } from '@/lib/cancelAll';
import { joinWords } from '@/lib/speech/words';
import type { Course } from '@/schemas/accounts';

import { createEar } from './ear';
import { changeLast, isFull, withOpenTurn, wordsOf, type Exchange } from './exchanges';
import type { CallPorts, CallStore, Halt } from './state';
import { LONG_SILENCE_MS, turnTiming } from './turnTaking';

interface LearnerSideOptions {
  store: CallStore;
  course: Course;
  /** The first words of a stretch of speech, which may fall into Wren's. */
  onBegin: () => void;
  onTurnOver: () => void;
  onHalt: (halt: Halt) => void;
}

/** Writes the learner's words into the open turn, and judges when that turn is over. */
export function createLearnerSide(ports: CallPorts, options: LearnerSideOptions) {
  const { clock, realtime } = ports;
  const { store, course, onBegin, onTurnOver, onHalt } = options;
  let saidBefore = '';
  let stopTiming: Cancel = () => {};

  const ear = createEar(ports, {
    lang: course.lang,
    onWords: hear,
    onLevel: (level) => store.setState({ level }),
    onProblem: (obstacle) => onHalt({ status: 'blocked', obstacle }),
  });

  function openTurn(): Exchange | undefined {
    const last = store.getState().exchanges.at(-1);
    return last?.stage === 'open' ? last : undefined;
  }

  function hear(words: string, areFirst: boolean): void {
    if (areFirst) onBegin();
    const lastWordAtMs = clock.now().getTime();
    let { exchanges } = store.getState();
    if (areFirst) {
      exchanges = withOpenTurn(exchanges, lastWordAtMs);
      saidBefore = exchanges.at(-1)?.said ?? '';
    }
    const said = joinWords(course.lang, saidBefore, words);
    store.setState({ exchanges: changeLast(exchanges, { said, lastWordAtMs }) });
    timeSilence();
  }

  function sendDraft(): void {
    const turn = openTurn();
    if (turn) realtime.send({ type: 'voice.draft', ...wordsOf(turn) });
  }

  function timeSilence(): void {
    stopTiming();
    const turn = openTurn();
    if (turn && isFull(turn)) {
      onTurnOver();
    } else if (turn && store.getState().mode === 'toggle') {
      const { draftAfterMs, endAfterMs } = turnTiming(turn.said, course);
      const cancelDraft = clock.after(draftAfterMs, sendDraft);
      stopTiming = cancelAll(cancelDraft, clock.after(endAfterMs, onTurnOver));
    } else {
      const pause = () => onHalt({ status: 'paused', cause: 'silence' });
      stopTiming = clock.after(LONG_SILENCE_MS, pause);
    }
  }

  return {
    expectEcho: (sentence: string) => ear.expectEcho(sentence),

    listen(): void {
      ear.open();
      timeSilence();
    },

    /** The turn has been sent, and only new words matter. */
    listenForMore(): void {
      stopTiming();
      ear.clear();
    },

    /** The model starts on the words so far while the recogniser makes up its mind. */
    async finish(): Promise<void> {
      stopTiming();
      sendDraft();
      await ear.finish();
    },

    stop(): void {
      stopTiming();
      ear.close();
    },
  };
}
