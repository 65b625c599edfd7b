import type { Platform } from '@/backend/platform';
import type { LangCode } from '@/domain/languages';

import { hasWords, takeSentences } from './sentences';

export type SpeechPiece =
  | { type: 'speech.sentence' | 'speech.unvoiced'; text: string }
  | { type: 'sound'; pcm16: Uint8Array }
  | { type: 'speech.done' };

/** Something that Wren says, turned into sound a sentence at a time while it is being written. */
export interface Utterance {
  write: (text: string) => void;
  end(): void;
  /** Hands over what has been held so far, and from then on each piece as it is made. */
  deliverTo(listener: (piece: SpeechPiece) => void): void;
  /** Nothing is delivered after it. */
  stop(): void;
}

export function createUtterance(platform: Platform, lang: LangCode, speed = 1): Utterance {
  const { tutorVoice, logger } = platform;
  const stopping = new AbortController();
  const { signal } = stopping;
  const held: SpeechPiece[] = [];
  let deliver = (piece: SpeechPiece): void => void held.push(piece);
  let voice = tutorVoice?.languages.includes(lang) ? tutorVoice : null;
  let unfinished = '';
  let lastStep = Promise.resolve();

  function emit(piece: SpeechPiece): void {
    if (!signal.aborted) deliver(piece);
  }

  async function say(text: string): Promise<void> {
    if (signal.aborted) return;
    emit({ type: 'speech.sentence', text });
    try {
      const sound = voice?.speak({ text: text.trim(), lang, speed, signal }) ?? [];
      for await (const pcm16 of sound) emit({ type: 'sound', pcm16 });
    } catch (error) {
      if (!signal.aborted) logger.warn({ error }, 'the tutor voice failed');
      // Trying each later sentence too would add a wait to each.
      voice = null;
    }
    if (!voice) emit({ type: 'speech.unvoiced', text });
  }

  function enqueue(sentence: string): void {
    lastStep = lastStep.then(() => say(sentence));
  }

  return {
    write(text) {
      const { sentences, rest } = takeSentences(unfinished + text);
      unfinished = rest;
      sentences.forEach(enqueue);
    },
    end() {
      if (hasWords(unfinished)) enqueue(unfinished);
      platform.inBackground(lastStep.then(() => emit({ type: 'speech.done' })));
    },
    deliverTo(listener) {
      deliver = listener;
      held.splice(0).forEach(emit);
    },
    stop: () => stopping.abort(),
  };
}
