import type { Cancel, Clock } from '@/domain/clock';
import { AUDIO_FRAME_MS } from '@/schemas/audioFrame';

const LONGEST_WAIT_MS = 2 * AUDIO_FRAME_MS;

type Deliver = (speaker: number, message: Buffer) => void;

export const framesIn = (message: Buffer) => message.subarray(1);

/**
 * Joins each speaker's messages two by two. Nearly all of the relay's work is the system call that
 * writes to a listener, so this halves it, at the price of one frame's delay.
 */
export function inPairs(clock: Clock, isWorthWaiting: () => boolean, deliver: Deliver): Deliver {
  const waitingBySpeaker = new Map<number, { message: Buffer; cancelTimeout: Cancel }>();

  function release(speaker: number, message: Buffer): void {
    waitingBySpeaker.delete(speaker);
    deliver(speaker, message);
  }

  return (speaker, message) => {
    const waiting = waitingBySpeaker.get(speaker);
    if (waiting) {
      waiting.cancelTimeout();
      release(speaker, Buffer.concat([waiting.message, framesIn(message)]));
    } else if (isWorthWaiting()) {
      const cancelTimeout = clock.after(LONGEST_WAIT_MS, () => release(speaker, message));
      waitingBySpeaker.set(speaker, { message, cancelTimeout });
    } else {
      deliver(speaker, message);
    }
  };
}
