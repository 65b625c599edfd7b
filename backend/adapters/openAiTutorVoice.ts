import { APIError } from 'openai';

import { SpeechError, type TutorVoice } from '@/backend/ports/tutorVoice';
import type { Clock } from '@/domain/clock';
import { SECOND_MS } from '@/domain/durations';
import { LANG_CODES, type LangCode } from '@/domain/languages';

import { connectOpenAi, createStallTimer } from './openAiClient';

const STALL_MS = 10 * SECOND_MS;

// Played as bare samples, any of these would be loud noise.
const OTHER_FORMAT = /^text\/|json|mpeg|mp3|ogg|opus|aac|flac/;

interface OpenAiTutorVoiceOptions {
  /** The base address of an OpenAI-compatible server, ending in `/v1`. */
  url: string;
  model: string;
  apiKey?: string;
  voices: Partial<Record<LangCode, string>>;
  clock: Clock;
}

export function createOpenAiTutorVoice(options: OpenAiTutorVoiceOptions): TutorVoice {
  const { model, voices, clock } = options;
  const client = connectOpenAi(options);

  return {
    languages: LANG_CODES.filter((lang) => voices[lang]),

    async *speak({ text, lang, speed, signal }) {
      const voice = voices[lang];
      if (!voice) throw new SpeechError(`has no voice for ${lang}`);

      const stall = createStallTimer(clock, STALL_MS);
      try {
        const response = await client.audio.speech.create(
          { model, voice, speed, input: text, response_format: 'pcm' },
          { signal: AbortSignal.any([stall.signal, signal]) }
        );
        for await (const bytes of readSound(response)) {
          stall.restart();
          yield bytes;
        }
      } catch (error) {
        throw stall.signal.aborted ? new SpeechError('stalled') : toSpeechError(error);
      } finally {
        stall.cancel();
      }
    },
  };
}

async function* readSound({ headers, body }: Response): AsyncIterable<Uint8Array> {
  const format = headers.get('content-type') ?? '';
  if (OTHER_FORMAT.test(format)) throw new SpeechError(`sent ${format}, not PCM`);

  let isSilent = true;
  for await (const bytes of body ?? []) {
    isSilent = false;
    yield bytes;
  }
  if (isSilent) throw new SpeechError('sent no sound');
}

function toSpeechError(error: unknown): SpeechError {
  if (error instanceof SpeechError) return error;
  if (error instanceof APIError && error.status) return new SpeechError(`answered ${error.status}`);
  return new SpeechError('could not be reached, or broke off');
}
