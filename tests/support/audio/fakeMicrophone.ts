import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { chromium, type Browser } from '@playwright/test';

import { ROOM_SAMPLE_RATE_HZ } from '@/lib/audio/timing';
import type { Samples } from '@/lib/ports/callAudio';
import { findChromium } from '@/tests/e2e/support/chromium';

const FLOAT_FORMAT = 3;
const CHANNELS = 1;

function chunk(name: string, ...parts: ArrayBufferView[]): Buffer {
  const bytes = parts.map((part) => Buffer.from(part.buffer, part.byteOffset, part.byteLength));
  const whole = Buffer.concat([Buffer.from(name), Buffer.alloc(4), ...bytes]);
  whole.writeUInt32LE(whole.length - 8, 4);
  return whole;
}

function toWav(samples: Samples): Buffer {
  const sampleBytes = samples.BYTES_PER_ELEMENT;
  const format = chunk(
    'fmt ',
    Uint16Array.of(FLOAT_FORMAT, CHANNELS),
    Uint32Array.of(ROOM_SAMPLE_RATE_HZ, ROOM_SAMPLE_RATE_HZ * sampleBytes),
    Uint16Array.of(sampleBytes, 8 * sampleBytes)
  );
  return chunk('RIFF', Buffer.from('WAVE'), format, chunk('data', samples));
}

/** A Chromium whose microphone hears `speech`, over and over. */
export async function launchSpeaking(speech: Samples): Promise<Browser> {
  const folder = mkdtempSync(path.join(tmpdir(), 'saywren-microphone-'));
  const file = path.join(folder, 'speech.wav');
  writeFileSync(file, toWav(speech));

  const browser = await chromium.launch({
    executablePath: findChromium(),
    args: [
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-audio-capture=${file}`,
      '--allow-loopback-in-peer-connection',
    ],
  });
  return browser.on('disconnected', () => rmSync(folder, { recursive: true }));
}
