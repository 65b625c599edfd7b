import {
  ExpoSpeechRecognitionModule as recognition,
  type ExpoSpeechRecognitionErrorCode,
  type ExpoSpeechRecognitionOptions,
} from 'expo-speech-recognition';

import { systemClock } from '@/domain/clock';
import { SECOND_MS } from '@/domain/durations';
import type {
  RecognitionOptions,
  RecognitionProblem,
  RecognitionRun,
} from '@/lib/ports/recogniser';
import { SPEECH_LOCALES } from '@/lib/speech/locales';

/** The library's scale runs from -2 to this, and is inaudible below 0. */
const LOUDEST_VOLUME = 10;
const END_WAIT_MS = 2 * SECOND_MS;

const SETTINGS: ExpoSpeechRecognitionOptions = {
  continuous: true,
  interimResults: true,
  maxAlternatives: 1,
  volumeChangeEventOptions: { enabled: true, intervalMillis: 100 },
  // The library's own choice of mode has a quiet loudspeaker and no echo cancellation.
  iosCategory: {
    category: 'playAndRecord',
    categoryOptions: ['defaultToSpeaker', 'allowBluetooth'],
    mode: 'voiceChat',
  },
  iosVoiceProcessingEnabled: true,
};

const PROBLEMS: Record<ExpoSpeechRecognitionErrorCode, RecognitionProblem | null> = {
  aborted: null,
  'no-speech': null,
  'speech-timeout': null,
  'not-allowed': 'denied',
  'audio-capture': 'busy',
  interrupted: 'busy',
  busy: 'busy',
  'service-not-allowed': 'noRecogniser',
  'language-not-supported': 'unknownLanguage',
  'bad-grammar': 'recognitionFailed',
  network: 'recognitionFailed',
  client: 'recognitionFailed',
  unknown: 'recognitionFailed',
};

// The library's events do not say which run they belong to, so each run waits for the last to end.
let lastRun = Promise.resolve();

export function hasRecognition(): boolean {
  return recognition.isRecognitionAvailable();
}

export function startRun({ lang, onResult, onLevel, onEnd }: RecognitionOptions): RecognitionRun {
  let stage: 'queued' | 'running' | 'over' = 'queued';
  let isAborted = false;
  let problem: RecognitionProblem | null = null;
  let end = () => {};
  const ended = new Promise<void>((resolve) => (end = resolve));

  async function listen(): Promise<void> {
    if (stage !== 'queued') return;
    stage = 'running';
    const subscriptions = [
      recognition.addListener('result', ({ results: [best], isFinal }) => {
        if (best && !isAborted) onResult(best.transcript, isFinal);
      }),
      recognition.addListener('volumechange', ({ value }) => {
        if (!isAborted) onLevel(Math.min(1, Math.max(0, value / LOUDEST_VOLUME)));
      }),
      recognition.addListener('error', ({ error }) => (problem = PROBLEMS[error])),
      recognition.addListener('end', () => end()),
    ];
    try {
      recognition.start({ ...SETTINGS, lang: SPEECH_LOCALES[lang] });
      await ended;
    } catch {
      problem = 'recognitionFailed';
    }
    stage = 'over';
    subscriptions.forEach((subscription) => subscription.remove());
  }

  function halt(way: 'stop' | 'abort'): void {
    if (stage === 'running') {
      recognition[way]();
      void ended.then(systemClock.after(END_WAIT_MS, end));
    } else {
      stage = 'over';
    }
  }

  lastRun = lastRun.then(listen);
  void lastRun.then(() => {
    if (!isAborted) onEnd(problem);
  });

  return {
    stop: () => halt('stop'),
    abort() {
      isAborted = true;
      halt('abort');
    },
  };
}
