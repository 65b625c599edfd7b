import type { Recogniser } from '@/lib/ports/recogniser';

import { hasRecognition, startRun } from './recognition/run';

const SPEAKING_LEVEL = 0.8;

export const recogniser: Recogniser = {
  prepare: async () => (hasRecognition() ? null : 'noRecogniser'),
  start: (options) =>
    startRun({
      ...options,
      // A browser's recogniser reports no volume, so the level moves with the words.
      onResult(text, isFinal) {
        options.onLevel(isFinal ? 0 : SPEAKING_LEVEL);
        options.onResult(text, isFinal);
      },
    }),
};
