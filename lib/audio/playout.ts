import type { AudioSession, Samples } from '@/lib/ports/callAudio';

import { BLOCK_MS } from './timing';

/** One block playing, and one behind it. */
const MIN_LEAD_BLOCKS = 2;
const MAX_LEAD_BLOCKS = 200 / BLOCK_MS;
const FIRST_PATIENCE_BLOCKS = 1000 / BLOCK_MS;

/**
 * Keeps the device fed, as few blocks ahead as it can bear, until the session closes. The device
 * sets the pace: timers would drift from it, and are throttled in the background.
 */
export function startPlayout(session: Pick<AudioSession, 'play'>, nextBlock: () => Samples): void {
  let leadBlocks = MIN_LEAD_BLOCKS;
  let queuedBlocks = 0;
  let steadyBlocks = 0;
  let patienceBlocks = FIRST_PATIENCE_BLOCKS;
  let wasLastShortened = false;

  function lengthenLead(): void {
    // Each try at a shorter lead that fails is heard as a click, so they come ever more rarely.
    if (wasLastShortened) patienceBlocks *= 2;
    leadBlocks = Math.min(MAX_LEAD_BLOCKS, leadBlocks + 1);
    wasLastShortened = false;
    steadyBlocks = 0;
  }

  function shortenLeadIfSteady(): void {
    steadyBlocks += 1;
    if (steadyBlocks < patienceBlocks) return;
    wasLastShortened = leadBlocks > MIN_LEAD_BLOCKS;
    if (wasLastShortened) leadBlocks -= 1;
    steadyBlocks = 0;
  }

  function onPlayed(ranDry: boolean): void {
    queuedBlocks -= 1;
    if (ranDry) lengthenLead();
    else shortenLeadIfSteady();
    topUp();
  }

  function topUp(): void {
    for (; queuedBlocks < leadBlocks; queuedBlocks++) session.play(nextBlock(), onPlayed);
  }

  topUp();
}
