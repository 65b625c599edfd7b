import type { Recogniser, RecognitionOptions, RecognitionProblem } from '@/lib/ports/recogniser';
import { joinWords } from '@/lib/speech/words';

const SPEAKING_LEVEL = 0.8;

interface RecogniserStandIn extends Recogniser {
  /** What `prepare` answers. */
  problem: RecognitionProblem | null;
  isListening(): boolean;
  /** Adds words to the phrase that is being heard. With the microphone off they are lost. */
  hear(words: string): void;
  /** Reports the phrase as final. */
  closePhrase(): void;
  /** Ends the run unasked, as real recognisers do. */
  end(problem?: RecognitionProblem): void;
}

/** A recogniser that hears what it is told to. */
export function createRecogniserStandIn(): RecogniserStandIn {
  let run: RecognitionOptions | null = null;
  let phrase = '';

  const standIn: RecogniserStandIn = {
    problem: null,
    prepare: async () => standIn.problem,
    isListening: () => run !== null,

    hear(words) {
      if (!run) return;
      phrase = joinWords(run.lang, phrase, words);
      run.onLevel(SPEAKING_LEVEL);
      run.onResult(phrase, false);
    },
    closePhrase() {
      const closed = phrase;
      phrase = '';
      if (closed) run?.onResult(closed, true);
    },
    end(problem) {
      const ended = run;
      run = null;
      ended?.onEnd(problem ?? null);
    },

    start(options) {
      run = options;
      phrase = '';
      return {
        stop() {
          if (run !== options) return;
          standIn.closePhrase();
          standIn.end();
        },
        abort() {
          if (run === options) run = null;
        },
      };
    },
  };
  return standIn;
}
