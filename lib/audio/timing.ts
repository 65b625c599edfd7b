import { SECOND_MS } from '@/domain/durations';
import { AUDIO_FRAME_MS } from '@/schemas/audioFrame';

export const ROOM_SAMPLE_RATE_HZ = 16_000;
export const SAMPLES_PER_MS = ROOM_SAMPLE_RATE_HZ / SECOND_MS;

/** Sound is sent in frames, and played in blocks. */
export const FRAME_SAMPLES = AUDIO_FRAME_MS * SAMPLES_PER_MS;
export const BLOCK_MS = 10;
export const BLOCK_SAMPLES = BLOCK_MS * SAMPLES_PER_MS;
