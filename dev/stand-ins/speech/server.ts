import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';

import * as z from 'zod';

import { LANG_CODES } from '@/domain/languages';
import { PCM16_FULL_SCALE } from '@/lib/audio/pcm';
import { langSchema } from '@/schemas/common';

import { synthesise } from './synthesise';

const SAMPLE_RATE_HZ = 24_000;
// Leaves room for the peaks that resampling adds.
const GAIN = 0.8 * PCM16_FULL_SCALE;
const MAX_RECORDED_REQUESTS = 1000;

const requestSchema = z.object({
  model: z.string(),
  input: z.string().min(1),
  voice: langSchema,
  speed: z.number().min(0.25).max(4).default(1),
  response_format: z.literal('pcm'),
});
type SpeechRequest = z.infer<typeof requestSchema>;

/** It answers 500, goes silent, breaks off halfway, or ignores the format that was asked for. */
type Fault = 'refuse' | 'stall' | 'drop' | 'mp3';

export interface StandInSpeech {
  /** The settings that connect a server to it. Each voice is named after its language. */
  settings: { SPEECH_URL: string; SPEECH_VOICES: string };
  /** The latest calls, oldest first. */
  requests: SpeechRequest[];
  /** While set, every call fails in this way. */
  fault: Fault | null;
  close(): Promise<void>;
}

async function toPcm16({ input, voice, speed }: SpeechRequest): Promise<Uint8Array> {
  const samples = await synthesise(input, voice, { sampleRateHz: SAMPLE_RATE_HZ, speed });
  return new Uint8Array(Int16Array.from(samples, (sample) => sample * GAIN).buffer);
}

/** An OpenAI-compatible speech server, so that the real adapter always runs. */
export async function startStandInSpeech({ msPerCall = 0 } = {}): Promise<StandInSpeech> {
  async function answer(incoming: IncomingMessage, response: ServerResponse) {
    if (incoming.url !== '/v1/audio/speech') return response.writeHead(404).end();
    const request = requestSchema.parse(await json(incoming));
    const { fault, requests } = standIn;
    requests.push(request);
    if (requests.length > MAX_RECORDED_REQUESTS) requests.shift();
    if (fault === 'refuse') return response.writeHead(500).end();

    const [sound] = await Promise.all([toPcm16(request), sleep(msPerCall)]);
    response.writeHead(200, { 'content-type': fault === 'mp3' ? 'audio/mpeg' : 'audio/pcm' });
    if (fault === 'stall') return response.flushHeaders();
    if (fault !== 'drop') return response.end(sound);
    return response.write(sound.subarray(0, sound.length / 2), () => response.destroy());
  }

  // It never closes an idle connection, which a busy client might be about to use.
  const server = createServer({ keepAliveTimeout: 0 }, (incoming, response) => {
    answer(incoming, response).catch(() => response.writeHead(400).end());
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  // Only a server on a pipe has a string for its address.
  const { port } = server.address() as AddressInfo;

  const standIn: StandInSpeech = {
    settings: {
      SPEECH_URL: `http://127.0.0.1:${port}/v1`,
      SPEECH_VOICES: LANG_CODES.map((lang) => `${lang}=${lang}`).join(),
    },
    requests: [],
    fault: null,
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
  return standIn;
}
