import { createRecogniserStandIn } from '@/dev/stand-ins/recogniser';
import { systemClock } from '@/domain/clock';
import { SECOND_MS } from '@/domain/durations';
import { recogniser as deviceRecogniser } from '@/lib/adapters/recogniser';
import type { Recogniser, RecognitionOptions, RecognitionRun } from '@/lib/ports/recogniser';

const BEAT_MS = 200;
const PAUSE = /^(?:…|\.{3})$/;

const standIn = createRecogniserStandIn();
/** A word for each beat, or an empty one for a beat of silence. */
const script: string[] = [];
let deviceCanListen = true;

function speakNextBeat(): void {
  if (standIn.isListening()) {
    const word = script.shift();
    if (word) standIn.hear(word);
  }
  if (script.length > 0) systemClock.after(BEAT_MS, speakNextBeat);
  else standIn.closePhrase();
}

/** Speaks the text word by word, once the microphone is on. Each `...` is a second of thought. */
export function speakTyped(text: string): void {
  if (script.length === 0) systemClock.after(0, speakNextBeat);
  const silentSecond = new Array<string>(SECOND_MS / BEAT_MS).fill('');
  script.push(...text.split(/\s+/).flatMap((word) => (PAUSE.test(word) ? silentSecond : word)));
}

// A browser with no recogniser may say that it has one, and fail only once it is started.
function tryDevice(options: RecognitionOptions): RecognitionRun {
  return deviceRecogniser.start({
    ...options,
    onEnd(problem) {
      if (problem) deviceCanListen = false;
      standIn.end();
    },
  });
}

/** Hears typed words, and real speech too for as long as the device's recogniser works. */
export const typedSpeechRecogniser: Recogniser = {
  async prepare() {
    const problem = await deviceRecogniser.prepare();
    if (problem !== 'noRecogniser') return problem;
    deviceCanListen = false;
    return null;
  },
  start(options) {
    const typed = standIn.start(options);
    if (!deviceCanListen) return typed;

    const spoken = tryDevice(options);
    return {
      stop: () => spoken.stop(),
      abort() {
        spoken.abort();
        typed.abort();
      },
    };
  },
};
