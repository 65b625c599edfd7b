import type { Cancel } from '@/domain/clock';

import type { CallStore, Halt, Phase } from './state';

/** Moves the call from phase to phase. Whatever a phase started ends when the next is entered. */
export function createPhases(store: CallStore) {
  let endOwned: Cancel | undefined;
  const current = () => store.getState().phase;

  function enter(phase: Phase, owned?: Cancel): void {
    endOwned?.();
    endOwned = owned;
    store.setState({ phase });
  }

  function halt(phase: Halt): void {
    const { status } = current();
    if (status !== 'ending' && status !== 'ended') enter(phase);
  }

  /** After each wait, `work` must check that the call has not moved on without it. */
  function enterFor(phase: Phase, work: (isCurrent: () => boolean) => Promise<void>): void {
    enter(phase);
    const isCurrent = () => current() === phase;
    work(isCurrent).catch((error: unknown) => {
      if (isCurrent()) halt({ status: 'failed', error });
    });
  }

  return { current, enter, enterFor, halt };
}
