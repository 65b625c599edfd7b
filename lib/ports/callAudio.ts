/** `busy`: another app or a phone call holds it. `missing`: the device has none. */
export type MicrophoneAccess = 'granted' | 'denied' | 'busy' | 'missing';

export type MicrophoneUse = MicrophoneAccess | 'unused';

/** Mono sound, from -1 to 1. */
export type Samples = Float32Array<ArrayBuffer>;

/** What Android shows while a call goes on in the background. */
export interface OngoingCallNotice {
  title: string;
  text: string;
}

export interface AudioSessionOptions {
  /** Of all that is captured and played. */
  sampleRateHz: number;
  /** Gets echo-cancelled sound in pieces of any length. Left out, the microphone stays off. */
  onCaptured?: (samples: Samples) => void;
  /** A phone call took the sound, the microphone went away, or the browser wants a tap first. */
  onInterruption: (phase: 'began' | 'ended') => void;
  /** Given, the call goes on under a locked screen. */
  notice?: OngoingCallNotice;
}

export interface AudioSession {
  /** Playback works whatever this says, and while a browser's question about it goes unanswered. */
  readonly microphone: Promise<MicrophoneUse>;
  /** Queues sound right behind what is queued already. `ranDry`: nothing was left to follow it. */
  play: (samples: Samples, onPlayed: (ranDry: boolean) => void) => void;
  /** Falls silent at once. What was queued never reports `onPlayed`. */
  stopPlayback: () => void;
  /** Turns the microphone off and gives the sound back to other apps. No callback comes after it. */
  close: () => Promise<void>;
}

export interface CallAudio {
  /** Asks if need be, and tries the microphone without keeping it. */
  requestMicrophone(): Promise<MicrophoneAccess>;
  /** Rejects when the system withholds sound altogether, as it does during a phone call. */
  open(options: AudioSessionOptions): Promise<AudioSession>;
}
