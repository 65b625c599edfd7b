import { synthesise } from '@/dev/stand-ins/speech';
import { ROOM_SAMPLE_RATE_HZ, SAMPLES_PER_MS } from '@/lib/audio/timing';
import type { Samples } from '@/lib/ports/callAudio';

const SMALL_TALK = [
  'Hello, my name is Sofia, and I have been learning French for three years.',
  'Last summer we travelled through the mountains by train.',
  'What do you usually cook when your friends come over?',
  'I would like to practise ordering food, because it still makes me nervous.',
].join(' ');

export async function smallTalk(durationMs: number): Promise<Samples> {
  const once = await synthesise(SMALL_TALK, 'en', { sampleRateHz: ROOM_SAMPLE_RATE_HZ });
  return new Float32Array(durationMs * SAMPLES_PER_MS).map((_, i) => once[i % once.length] ?? 0);
}
