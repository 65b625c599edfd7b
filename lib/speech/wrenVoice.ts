import type { Cancel } from '@/domain/clock';
import { cancelAll } from '@/lib/cancelAll';
import type { Ports } from '@/lib/ports';
import { FrameChannel } from '@/schemas/socket';

import { createPlayback, type PlaybackOptions } from './playback';

type VoicePorts = Pick<Ports, 'realtime' | 'speaker' | 'clock'>;

export interface SpeechOptions extends PlaybackOptions {
  /** Keeps the text off the speech server: a partner's words go to no model. */
  isPrivate?: boolean;
  onSentence?: (text: string) => void;
  /** Wren is heard, after a silence. */
  onAudible?: () => void;
  /** She has said all that has arrived, and more is to come. */
  onLull?: () => void;
  onDeviceVoice?: () => void;
  /** Not called after a cancel. Without `wasHeard`, neither the server nor the device had a voice. */
  onEnd: (wasHeard: boolean) => void;
}

let speechCount = 0;

/** Names a request whose answer is spoken, so that it can be told from one that was cut short. */
export function newSpeechId(): string {
  speechCount += 1;
  return `speech-${speechCount}`;
}

function receiveSpeech(ports: VoicePorts, speechId: string, options: SpeechOptions) {
  const { realtime } = ports;
  let isComplete = false;
  let areFramesOurs = false;

  const playback = createPlayback(ports, options, {
    onQuiet: () => (isComplete ? end(true) : options.onLull?.()),
    onNoVoice: () => end(false),
  });

  function end(wasHeard: boolean): void {
    stop();
    options.onEnd(wasHeard);
  }

  function sound(enqueue: () => void): void {
    const wasQuiet = playback.isQuiet();
    enqueue();
    if (wasQuiet) options.onAudible?.();
  }

  function sayOnDevice(text: string): void {
    options.onDeviceVoice?.();
    sound(() => playback.say(text));
  }

  function complete(): void {
    isComplete = true;
    if (playback.isQuiet()) end(true);
  }

  const stop = cancelAll(
    () => playback.stop(),
    realtime.on('speech.sentence', ({ clientId, text }) => {
      areFramesOurs = clientId === speechId;
      if (areFramesOurs) options.onSentence?.(text);
    }),
    realtime.onFrame(FrameChannel.tutorVoice, (pcm16) => {
      if (areFramesOurs) sound(() => playback.play(pcm16));
    }),
    realtime.on('speech.unvoiced', ({ clientId, text }) => {
      if (clientId === speechId) sayOnDevice(text);
    }),
    realtime.on('speech.done', ({ clientId }) => {
      if (clientId === speechId) complete();
    })
  );

  return { stop, sayOnDevice, complete, isComplete: () => isComplete };
}

/** Plays what the server says in answer to the request that was sent as `speechId`. */
export function playAnswer(ports: VoicePorts, speechId: string, options: SpeechOptions): Cancel {
  return receiveSpeech(ports, speechId, options).stop;
}

/** Says any line, for free: in the server's voice, or in the device's where that is not to be had. */
export function sayLine(ports: VoicePorts, text: string, options: SpeechOptions): Cancel {
  const { realtime } = ports;
  const { lang, isSlow, isPrivate } = options;
  const clientId = newSpeechId();
  const speech = receiveSpeech(ports, clientId, options);

  function sayWithoutServer(): void {
    if (speech.isComplete()) return;
    speech.sayOnDevice(text);
    speech.complete();
  }

  const isSent = !isPrivate && realtime.send({ type: 'speech.say', clientId, text, lang, isSlow });
  if (!isSent) sayWithoutServer();
  return cancelAll(
    speech.stop,
    realtime.onStatus(sayWithoutServer),
    realtime.on('refused', (refusal) => {
      if (refusal.clientId === clientId) sayWithoutServer();
    })
  );
}
