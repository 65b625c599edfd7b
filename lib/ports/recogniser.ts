import type { LangCode } from '@/domain/languages';

export type RecognitionProblem =
  'denied' | 'busy' | 'noRecogniser' | 'unknownLanguage' | 'recognitionFailed';

export interface RecognitionOptions {
  lang: LangCode;
  /** The words since the last final result. Until it is final, each result replaces the last. */
  onResult: (text: string, isFinal: boolean) => void;
  /** How loud the voice is, from 0 to 1. */
  onLevel: (level: number) => void;
  /** Called once. A run may end by itself at any time, and that is no problem. */
  onEnd: (problem: RecognitionProblem | null) => void;
}

export interface RecognitionRun {
  /** Turns the microphone off. The last result may still come, and then `onEnd`. */
  stop(): void;
  /** Turns the microphone off. No callback comes after it. */
  abort(): void;
}

/** Turns speech into text, one run at a time. */
export interface Recogniser {
  /** Asks for permission if need be, and gives what is known to stand in the way. */
  prepare(): Promise<RecognitionProblem | null>;
  start(options: RecognitionOptions): RecognitionRun;
}
