import * as z from 'zod';

import { SECOND_MS } from '@/domain/durations';

import { clientIdSchema, langSchema, typedText } from './common';
import type { RefusalBody } from './refusal';
import { inSessionSchema, learnerTextSchema, type Turn } from './tutor';

export const CALL_REJOIN_MS = 20 * SECOND_MS;
export const SLOW_SPEECH_RATE = 0.7;

/** The least that the meter must have counted for Wren to answer a spoken turn. */
export const SECONDS_PER_TURN = 2;

/** Wren's voice travels as mono 16-bit PCM at 24 kHz. */
export const SPEECH_BYTES_PER_SECOND = 48_000;

const SAID_TEXT_MAX = 600;

/** A learner who goes on after a pause sends the same `turnId` again, with all of the text. */
const spokenWordsSchema = z.object({ turnId: clientIdSchema, text: learnerTextSchema });
export type SpokenWords = z.infer<typeof spokenWordsSchema>;

const lastWordsSchema = inSessionSchema.extend(spokenWordsSchema.shape);
export type LastWords = z.infer<typeof lastWordsSchema>;

const lineSchema = z.object({
  text: typedText({ min: 1, max: SAID_TEXT_MAX, reason: 'voice:refusals.lineLength' }),
  lang: langSchema,
  isSlow: z.boolean().optional(),
});
export type LineToSay = z.infer<typeof lineSchema>;

export const voiceClientEvents = [
  inSessionSchema.extend({ type: z.literal('voice.start') }),
  // Unlike a start, it takes no other call over, and leaves the meter paused.
  inSessionSchema.extend({ type: z.literal('voice.rejoin') }),
  z.object({ type: z.literal('voice.pause') }),
  z.object({ type: z.literal('voice.resume') }),
  // Wren has said all that has arrived, and the rest of her answer is late.
  z.object({ type: z.literal('voice.wait') }),
  z.object({ type: z.literal('voice.stop') }),
  // The learner may have finished. The server works ahead, and tells nothing until the turn comes.
  spokenWordsSchema.extend({ type: z.literal('voice.draft') }),
  spokenWordsSchema.extend({ type: z.literal('voice.turn'), clientId: clientIdSchema }),
  // The call is over or about to be, and these words may not have reached its transcript.
  lastWordsSchema.extend({ type: z.literal('voice.keep') }),
  lineSchema.extend({ type: z.literal('speech.say'), clientId: clientIdSchema }),
  z.object({ type: z.literal('speech.stop') }),
] as const;

export type CallEnding = 'hungUp' | 'outOfCredit' | 'takenOver' | 'dropped';

/** `clientId` is that of the `voice.turn` or `speech.say` which is being answered. */
export type VoiceServerEvent =
  | { type: 'voice.started'; remainingSeconds: number }
  | { type: 'voice.tick'; remainingSeconds: number }
  | { type: 'credits.low'; remainingSeconds: number }
  | { type: 'voice.answered'; clientId: string; turn: Turn }
  | { type: 'voice.unanswered'; clientId: string; refusal: RefusalBody }
  | { type: 'voice.kept'; sessionId: string }
  | { type: 'voice.ended'; sessionId: string; reason: CallEnding }
  // The frames that follow, up to the next speech event, are this sentence's sound.
  | { type: 'speech.sentence'; clientId: string; text: string }
  // The server has no sound for the sentence, so the device's own voice should say it.
  | { type: 'speech.unvoiced'; clientId: string; text: string }
  | { type: 'speech.done'; clientId: string };
