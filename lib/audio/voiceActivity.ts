import type { Samples } from '@/lib/ports/callAudio';
import { AUDIO_FRAME_MS } from '@/schemas/audioFrame';

import { levelOf, SILENCE_LEVEL } from './levels';

/** Speech dips between syllables, so the quietest frame in this long is the room's own noise. */
const NOISE_WINDOW_FRAMES = 3000 / AUDIO_FRAME_MS;
const VOICE_TO_NOISE_RATIO = 2.5;
/** Sound this loud is sent however steady it is: a held vowel is not noise. */
const CERTAIN_LEVEL = 0.03;
/** Keeps the soft ends of words, and the short pauses between them. */
const HANGOVER_FRAMES = 300 / AUDIO_FRAME_MS;

/** Handed every frame in turn, says whether each is part of speech. */
export function createVoiceDetector(): (frame: Samples) => boolean {
  const recentLevels: number[] = [];
  let framesSinceVoice = Infinity;

  return (frame) => {
    const level = levelOf(frame);
    recentLevels.push(level);
    if (recentLevels.length > NOISE_WINDOW_FRAMES) recentLevels.shift();

    const aboveNoise = Math.min(...recentLevels) * VOICE_TO_NOISE_RATIO;
    const threshold = Math.min(CERTAIN_LEVEL, Math.max(SILENCE_LEVEL, aboveNoise));
    framesSinceVoice = level > threshold ? 0 : framesSinceVoice + 1;
    return framesSinceVoice <= HANGOVER_FRAMES;
  };
}
