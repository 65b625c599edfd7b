import { once } from 'node:events';
import path from 'node:path';
import { Worker } from 'node:worker_threads';

import type { LangCode } from '@/domain/languages';
import { createPcm16Reader } from '@/lib/audio/pcm';
import { createResampler } from '@/lib/audio/resampler';
import type { Samples } from '@/lib/ports/callAudio';

const ESPEAK_RATE_HZ = 22_050;
const WORDS_PER_MINUTE = 165;

interface SynthesisOptions {
  sampleRateHz: number;
  /** 1 is the usual pace. */
  speed?: number;
}

// eSpeak blocks its thread, and is an ES module, which Jest cannot load into its own.
let worker: Worker | undefined;
let lastJob: Promise<unknown> = Promise.resolve();

async function runEspeak(text: string, lang: LangCode, speed: number): Promise<Uint8Array> {
  worker ??= new Worker(path.join(__dirname, 'espeakWorker.mjs'), { execArgv: [] });
  const voice = lang === 'zh' ? 'cmn' : lang;

  worker.ref();
  worker.postMessage({ text, voice, wordsPerMinute: Math.round(WORDS_PER_MINUTE * speed) });
  // What a worker sends is untyped.
  const [pcm16] = (await once(worker, 'message')) as [Uint8Array];
  worker.unref();
  return pcm16;
}

/** Real, if robotic, speech in any of the seven languages. */
export async function synthesise(
  text: string,
  lang: LangCode,
  { sampleRateHz, speed = 1 }: SynthesisOptions
): Promise<Samples> {
  const job = lastJob.then(() => runEspeak(text, lang, speed));
  lastJob = job;
  const samples = createPcm16Reader()(await job);
  return createResampler(ESPEAK_RATE_HZ, sampleRateHz)(samples);
}
