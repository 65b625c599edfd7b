import { stampSeat } from '@/schemas/audioFrame';

import { createMixer } from '../mixer';
import { createSender } from '../sender';
import { BLOCK_MS, BLOCK_SAMPLES, SAMPLES_PER_MS } from '../timing';

const TAIL_MS = 1000;

/** What a listener hears of `said`, sent over `link` in simulated time. */
export function hearOver(link, said) {
  const inFlight = [];
  const mixer = createMixer();
  const heard = new Float32Array(said.length + TAIL_MS * SAMPLES_PER_MS);
  let nowMs = 0;

  const sender = createSender((frame) => {
    stampSeat(frame, 1);
    const arrivesAtMs = link(nowMs);
    if (arrivesAtMs !== null) inFlight.push({ frame, arrivesAtMs });
  });

  for (let end = BLOCK_SAMPLES; end + BLOCK_SAMPLES <= heard.length; end += BLOCK_SAMPLES) {
    nowMs += BLOCK_MS;
    sender.capture(said.subarray(end - BLOCK_SAMPLES, end));
    while (inFlight[0]?.arrivesAtMs <= nowMs) mixer.receive(inFlight.shift().frame);
    heard.set(mixer.pull(), end);
  }
  return heard;
}
