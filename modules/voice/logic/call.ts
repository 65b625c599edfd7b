import { createLifecycle, type CallSetUp } from './lifecycle';
import { createCallStore, isUnderWay, type CallPorts, type MicMode } from './state';

export type Call = ReturnType<typeof createCall>;

/** One call with Wren: its state, and all that the learner can do to it. */
export function createCall(ports: CallPorts, setUp: CallSetUp, firstMode: MicMode) {
  const store = createCallStore(firstMode);
  const { open, prepare, connect, halt, hangUp, conversation } = createLifecycle(
    ports,
    store,
    setUp
  );
  let wasBlockedOnLeaving = false;

  function pause(cause: 'learner' | 'hints' | 'away'): void {
    if (!isUnderWay(store.getState().phase)) return;
    if (cause !== 'away') conversation()?.dismissAnswer();
    halt({ status: 'paused', cause });
  }

  function retry(): void {
    if (store.getState().session) connect();
    else prepare();
  }

  return {
    store,
    lang: setUp.course.lang,
    /** Runs the checks. What it gives back ends the call and all that the call started. */
    open,
    /** Starts the call, or resumes it. */
    connect,
    pause,
    retry,
    hangUp,
    /** Cuts Wren short and listens. For a held microphone, until `release`. */
    listen: () => conversation()?.listen(),
    release: () => void conversation()?.release(),
    endTurn: () => conversation()?.goOn(),

    openHints: () => {
      pause('hints');
      store.setState({ areHintsOpen: true });
    },
    closeHints: () => {
      const { phase } = store.getState();
      store.setState({ areHintsOpen: false });
      if (phase.status === 'paused' && phase.cause === 'hints') connect();
    },

    acceptCaptions: () => {
      store.setState({ voice: 'captions' });
      retry();
    },
    setMode: (mode: MicMode) => {
      if (mode === store.getState().mode) return;
      store.setState({ mode });
      conversation()?.followMode();
    },

    /** The app went to the background, or another screen covered this one. */
    leave: () => {
      const { phase, session } = store.getState();
      wasBlockedOnLeaving = phase.status === 'blocked' && !session;
      pause('away');
    },
    /** The learner may have been to Settings or the Paywall. No call resumes unasked. */
    comeBack: () => {
      if (wasBlockedOnLeaving) prepare();
      wasBlockedOnLeaving = false;
    },
  };
}
