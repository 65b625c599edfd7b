import { differenceInSeconds } from 'date-fns/differenceInSeconds';

import { noCredit, secondsToTalk, spendSeconds } from '@/backend/features/billing';
import { recordPractice } from '@/backend/features/progress';
import { addVoiceSeconds, type Session } from '@/backend/features/tutor';
import { holdLock, inTransaction, type Platform } from '@/backend/platform';
import type { Connection } from '@/backend/realtime';

import { announceEnd, closeMeter, meterTopic } from './ending';
import { expiryOf, LOW_CREDIT_SECONDS, meteredSeconds, seenAt } from './rules';
import { lockMeter, saveMeter, type Meter } from './store';

const UNUSED = { meteredMs: 0, turns: 0, drafts: 0 };

function report(
  tx: Platform,
  meter: Meter,
  event: { type: 'voice.started' | 'voice.tick'; remainingSeconds: number }
): Meter {
  const isLowOnCredit = event.remainingSeconds <= LOW_CREDIT_SECONDS;
  meterTopic.publish(tx, meter.connectionId, event);
  if (isLowOnCredit && !meter.isLowOnCredit) {
    meterTopic.publish(tx, meter.connectionId, { ...event, type: 'credits.low' });
  }
  return { ...meter, isLowOnCredit };
}

type Handover = Omit<Meter, 'meteredUntil' | 'expiresAt' | 'isLowOnCredit'>;

async function handOver(tx: Platform, handover: Handover): Promise<void> {
  const remainingSeconds = await secondsToTalk(tx, handover.learnerId);
  if (remainingSeconds === 0) throw noCredit();

  const now = tx.clock.now();
  const expiresAt = expiryOf(handover.state, now);
  const meter = { ...handover, meteredUntil: now, expiresAt, isLowOnCredit: false };
  await saveMeter(tx.db, report(tx, meter, { type: 'voice.started', remainingSeconds }));
}

/** Starts the account's one meter on this socket. A device that had it is told. */
export function openMeter(
  platform: Platform,
  { id: connectionId }: Connection,
  { id: sessionId, userId: learnerId, kind, lang }: Session
): Promise<void> {
  return inTransaction(platform, async (tx) => {
    // There may be no row to lock yet.
    await holdLock(tx, `voice-meter:${learnerId}`);
    const earlier = await lockMeter(tx.db, learnerId);
    const sameCall = earlier?.sessionId === sessionId ? earlier : undefined;

    if (earlier && !sameCall) await closeMeter(tx, earlier, 'takenOver');
    if (sameCall && sameCall.connectionId !== connectionId) announceEnd(tx, sameCall, 'takenOver');

    const call = sameCall ?? { ...UNUSED, learnerId, sessionId, kind, lang };
    await handOver(tx, { ...call, connectionId, state: 'running' });
  });
}

/** Moves a dropped call's meter to this socket, paused. False if the call is over. */
export function rejoinMeter(
  platform: Platform,
  { id: connectionId }: Connection,
  session: Session
): Promise<boolean> {
  return inTransaction(platform, async (tx) => {
    const meter = await lockMeter(tx.db, session.userId);
    if (meter?.sessionId !== session.id || meter.expiresAt <= tx.clock.now()) return false;

    if (meter.connectionId !== connectionId) announceEnd(tx, meter, 'takenOver');
    await handOver(tx, { ...meter, connectionId, state: 'paused' });
    return true;
  });
}

/** Gives the seconds that are left. */
async function charge(tx: Platform, meter: Meter, seconds: number): Promise<number> {
  const { learnerId, sessionId, kind, lang } = meter;
  const spent = await spendSeconds(tx, { learnerId, sessionId, kind, lang }, seconds);
  await addVoiceSeconds(tx, sessionId, spent.spentSeconds);
  await recordPractice(tx, { learnerId, partner: 'tutor', seconds: spent.spentSeconds });
  return spent.remainingSeconds;
}

async function lockOwnMeter({ db }: Platform, connection: Connection, now: Date) {
  const meter = await lockMeter(db, connection.learner.id);
  return meter?.connectionId === connection.id && meter.expiresAt > now ? meter : undefined;
}

/**
 * Changes the socket's meter and charges the seconds that the change added. Gives nothing if the
 * socket has no meter, or if that used the credit up.
 */
export function changeMeter(
  platform: Platform,
  connection: Connection,
  change: (meter: Meter, now: Date) => Meter
): Promise<Meter | undefined> {
  const now = platform.clock.now();

  return inTransaction(platform, async (tx) => {
    const before = await lockOwnMeter(tx, connection, now);
    if (!before) return undefined;

    let meter = change(before, now);
    const dueSeconds = meteredSeconds(meter) - meteredSeconds(before);
    if (dueSeconds > 0) {
      const remainingSeconds = await charge(tx, meter, dueSeconds);
      meter = report(tx, meter, { type: 'voice.tick', remainingSeconds });
      if (remainingSeconds === 0) {
        await closeMeter(tx, meter, 'outOfCredit');
        return undefined;
      }
    }
    if (meter !== before) await saveMeter(tx.db, meter);
    return meter;
  });
}

/** Counts the time up to this sign of life, and then goes on in `state`, if one is given. */
export function advanceMeter(platform: Platform, connection: Connection, state?: Meter['state']) {
  return changeMeter(platform, connection, (meter, now) => seenAt(meter, now, state));
}

/** Tells the device what its next sign of life will leave. False unless its meter is running. */
export function tickUncharged(platform: Platform, connection: Connection): Promise<boolean> {
  const now = platform.clock.now();
  return inTransaction(platform, async (tx) => {
    const meter = await lockOwnMeter(tx, connection, now);
    if (meter?.state !== 'running') return false;

    const dueSeconds = Math.max(0, differenceInSeconds(now, meter.meteredUntil));
    const remainingSeconds = Math.max(0, (await secondsToTalk(tx, meter.learnerId)) - dueSeconds);
    await saveMeter(tx.db, report(tx, meter, { type: 'voice.tick', remainingSeconds }));
    return true;
  });
}
