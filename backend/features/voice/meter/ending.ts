import { endSession } from '@/backend/features/tutor';
import type { Sweep } from '@/backend/jobs';
import { defineTopic, type Platform } from '@/backend/platform';
import { SECOND_MS } from '@/domain/durations';
import type { CallEnding, VoiceServerEvent } from '@/schemas/voice';

import { removeExpiredMeters, removeMeter, type Meter, type MeterKey } from './store';

/** What a meter tells its own socket, whichever server holds that. By connection id. */
export const meterTopic = defineTopic<VoiceServerEvent>('voice-meter');

export function announceEnd(platform: Platform, meter: Meter, reason: CallEnding): void {
  const { connectionId, sessionId } = meter;
  meterTopic.publish(platform, connectionId, { type: 'voice.ended', sessionId, reason });
}

async function finish(platform: Platform, meter: Meter, reason: CallEnding): Promise<void> {
  // Any other kind of session goes on without its microphone.
  if (meter.kind === 'voice') await endSession(platform, meter.learnerId, meter.sessionId);
  announceEnd(platform, meter, reason);
}

export async function closeMeter(
  platform: Platform,
  key: MeterKey,
  reason: CallEnding
): Promise<void> {
  const [meter] = await removeMeter(platform.db, key);
  if (meter) await finish(platform, meter, reason);
}

export const closeDroppedMeters: Sweep = {
  name: 'close dropped voice meters',
  everyMs: SECOND_MS,
  async run(platform) {
    const dropped = await removeExpiredMeters(platform.db, platform.clock.now());
    await Promise.all(dropped.map((meter) => finish(platform, meter, 'dropped')));
  },
};
