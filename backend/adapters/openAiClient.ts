import OpenAI from 'openai';

import type { Cancel, Clock } from '@/domain/clock';

export function connectOpenAi({ url, apiKey }: { url: string; apiKey?: string }): OpenAI {
  // Given no address, the library would send learners' text to OpenAI's own host.
  if (!/^https?:\/\/\S+$/.test(url)) throw new Error('A model server needs an http(s) address');
  return new OpenAI({
    baseURL: url,
    // The library insists on a key, and local servers ignore it.
    apiKey: apiKey || 'none',
    organization: null,
    project: null,
    maxRetries: 0,
    logLevel: 'off',
  });
}

export function createStallTimer(clock: Clock, stallMs: number) {
  const controller = new AbortController();
  const start = (): Cancel => clock.after(stallMs, () => controller.abort());
  let cancel = start();
  return {
    signal: controller.signal,
    cancel: () => cancel(),
    restart() {
      cancel();
      cancel = start();
    },
  };
}
