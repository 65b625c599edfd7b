import { requireOpenSession, requireSession, type Session } from '@/backend/features/tutor';
import { Refusal, type Platform } from '@/backend/platform';
import type { Connection } from '@/backend/realtime';
import type { LastWords, LineToSay, VoiceServerEvent } from '@/schemas/voice';

import { createCountdown } from '../meter/countdown';
import { closeMeter, meterTopic } from '../meter/ending';
import { advanceMeter, openMeter, rejoinMeter } from '../meter/service';
import type { Meter } from '../meter/store';
import { noCall } from '../meter/turns';
import { utterFreeLine } from '../speech/freeLines';
import { createSpeechOutlet } from '../speech/outlet';
import { createConversation, type Conversation } from './conversation';
import { createKeeper } from './keeper';

export type Device = Awaited<ReturnType<typeof attachDevice>>;

/** What one socket can do with Wren's voice: hold a call, and have lines said. */
export async function attachDevice(platform: Platform, connection: Connection) {
  const learnerId = connection.learner.id;
  const outlet = createSpeechOutlet(connection);
  const countdown = createCountdown(platform, connection);
  const keeper = createKeeper(platform, connection);
  let call: Conversation | undefined;
  let endedCall: Conversation | undefined;

  function fallSilent(): void {
    outlet.stop();
    call?.fallSilent();
  }

  function tell(event: VoiceServerEvent): void {
    if (event.type === 'voice.ended' && event.sessionId === call?.session.id) {
      // Not the outlet, which by now may carry a line that the learner is replaying.
      call.fallSilent();
      endedCall = call;
      call = undefined;
    }
    connection.send(event);
  }

  function enter(session: Session): void {
    if (call?.session.id === session.id) return;
    fallSilent();
    call = createConversation(platform, { connection, session, outlet });
  }

  async function advance(state?: Meter['state']): Promise<void> {
    if (!call) return;
    countdown.restart();
    await advanceMeter(platform, connection, state);
  }

  async function pause(): Promise<void> {
    fallSilent();
    await advance('paused');
  }

  async function closeOnceSaved({ session, settled }: Conversation): Promise<void> {
    await settled();
    await keeper.settled();
    const key = { learnerId, sessionId: session.id, connectionId: connection.id };
    await closeMeter(platform, key, 'hungUp');
  }

  const unsubscribe = await meterTopic.subscribe(platform, connection.id, tell);

  return {
    advance,
    pause,
    hush: () => outlet.stop(),

    async start(sessionId: string): Promise<void> {
      const session = await requireOpenSession(platform, learnerId, sessionId);
      if (session.kind === 'chat') throw new Refusal('BAD_REQUEST', 'voice:refusals.notACall');
      await openMeter(platform, connection, session);
      countdown.restart();
      enter(session);
    },

    async rejoin(sessionId: string): Promise<void> {
      const session = await requireSession(platform, learnerId, sessionId);
      if (await rejoinMeter(platform, connection, session)) enter(session);
      else tell({ type: 'voice.ended', sessionId, reason: 'dropped' });
    },

    requireCall(): Conversation {
      // A lesson runs the meter while its microphone is open, and takes its turns by itself.
      if (call?.session.kind !== 'voice') throw noCall();
      return call;
    },

    async keep(words: LastWords): Promise<void> {
      const session = await requireSession(platform, learnerId, words.sessionId);
      if (session.kind !== 'voice') throw noCall();
      const spokenIn = [call, endedCall].find((each) => each?.session.id === session.id);
      keeper.keep(session, words, spokenIn?.settled());
    },

    async hangUp(): Promise<void> {
      await pause();
      if (call) platform.inBackground(closeOnceSaved(call));
    },

    async say(line: LineToSay, clientId: string): Promise<void> {
      outlet.play(await utterFreeLine(platform, learnerId, line), clientId);
    },

    /** The meter needs no stopping: it counts only up to a sign of life. */
    detach(): void {
      unsubscribe();
      countdown.stop();
      fallSilent();
    },
  };
}
