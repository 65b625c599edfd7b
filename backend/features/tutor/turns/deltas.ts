import type { Platform } from '@/backend/platform';
import { notify } from '@/backend/realtime';

/** An `onDelta` that passes Wren's growing reply on to the learner's devices. */
export function streamTo(platform: Platform, learnerId: string, clientId: string) {
  let offset = 0;
  return (text: string) => {
    notify(platform, learnerId, { type: 'tutor.delta', clientId, text, offset });
    offset += text.length;
  };
}
