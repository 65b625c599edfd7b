import type { Cancel } from '@/domain/clock';
import { SECOND_MS } from '@/domain/durations';
import type { LangCode } from '@/domain/languages';
import { openClipPlayer } from '@/lib/audio/clipPlayer';
import { cancelAll } from '@/lib/cancelAll';
import type { RealtimeStatus } from '@/lib/ports/realtime';
import { findListeningProblem } from '@/lib/speech/dictation';
import type { Course } from '@/schemas/accounts';
import type { Transcript } from '@/schemas/tutor';
import { CALL_REJOIN_MS, type CallEnding } from '@/schemas/voice';

import { createConversation, type Conversation } from './conversation';
import { keepUnsavedWords } from './lastWords';
import { createPhases } from './phases';
import { checkReadiness } from './readiness';
import { followServer } from './serverLink';
import { isUnderWay, type CallPorts, type CallSession, type CallStore, type Halt } from './state';

/** The server ends a call once its last turn is saved. Past this, it does so unwatched. */
const HANG_UP_WAIT_MS = 5 * SECOND_MS;

export interface CallSetUp {
  course: Course;
  findVoicedLangs: () => Promise<LangCode[]>;
  startSession: () => Promise<Transcript>;
}

/** Takes a call through its checks, pauses, drops and end. The talk itself is a `Conversation`. */
export function createLifecycle(ports: CallPorts, store: CallStore, setUp: CallSetUp) {
  const { realtime, clock } = ports;
  const { course } = setUp;
  const phases = createPhases(store);
  const isAccepted = () => store.getState().session !== null;
  let session: CallSession | undefined;
  let conversation: Conversation | undefined;
  let hasKeptWords = false;

  function prepare(): void {
    phases.enterFor({ status: 'preparing' }, async (isCurrent) => {
      const verdict = await checkReadiness(ports, { ...setUp, store, lang: course.lang });
      if (isCurrent()) phases.enter(verdict);
    });
  }

  function connect(): void {
    phases.enterFor({ status: 'connecting' }, async (isCurrent) => {
      const obstacle = await findListeningProblem(ports);
      if (!obstacle) session ??= toCallSession(await setUp.startSession());
      if (!isCurrent()) return;
      if (obstacle) halt({ status: 'blocked', obstacle });
      else if (!askToJoin()) awaitLink();
    });
  }

  function askToJoin(): boolean {
    if (!session) return false;
    if (isAccepted()) return realtime.send({ type: 'voice.rejoin', sessionId: session.id });
    realtime.send({ type: 'voice.start', sessionId: session.id });
    return realtime.send({ type: 'voice.wait' });
  }

  function awaitLink(): void {
    const cancelGivingUp = clock.after(CALL_REJOIN_MS, () => end('dropped'));
    phases.enter({ status: 'reconnecting' }, cancelGivingUp);
  }

  function followLink(link: RealtimeStatus): void {
    const phase = phases.current();
    if (phase.status === 'ending' || phase.status === 'ended') return;
    const isAwaitingLink = phase.status === 'reconnecting';
    if (link === 'ready' && (isAwaitingLink || isAccepted())) askToJoin();
    if (link !== 'ready' && !isAwaitingLink && isUnderWay(phase)) awaitLink();
  }

  function onAccepted(): void {
    if (!session) return;
    store.setState({ session });
    const { status } = phases.current();
    if (status === 'connecting' || status === 'reconnecting') talk(session);
  }

  function onTurnedDown(phase: Halt): void {
    halt(phase);
    // By the next try, the server may have removed a session that was never used.
    if (!isAccepted()) session = undefined;
  }

  function talk({ opener }: CallSession): void {
    const loseSound = () => halt({ status: 'blocked', obstacle: 'busy' });

    phases.enterFor({ status: 'connecting' }, async (isCurrent) => {
      const opening = openClipPlayer(ports.callAudio, { onInterruption: loseSound });
      const player = await opening.catch(() => undefined);
      if (!isCurrent()) return player?.close();
      if (!player) return loseSound();

      conversation = createConversation(ports, { store, course, player, onHalt: halt });
      phases.enter({ status: 'connecting' }, endConversation);
      conversation.begin(opener);
    });
  }

  function endConversation(): void {
    conversation?.end();
    conversation = undefined;
  }

  function halt(phase: Halt): void {
    phases.halt(phase);
    if (session) realtime.send({ type: 'voice.pause' });
  }

  function keepWordsOnce(): void {
    if (!hasKeptWords) keepUnsavedWords(realtime, store.getState());
    hasKeptWords = true;
  }

  function end(reason: CallEnding): void {
    if (phases.current().status === 'ended') return;
    keepWordsOnce();
    phases.enter({ status: 'ended', reason });
  }

  function hangUp(): void {
    if (phases.current().status === 'ended') return;
    conversation?.sendLastWords();
    keepWordsOnce();
    const wasSent = session !== undefined && realtime.send({ type: 'voice.stop' });
    if (!wasSent || !isAccepted()) return end('hungUp');
    const cancelWait = clock.after(HANG_UP_WAIT_MS, () => end('hungUp'));
    phases.enter({ status: 'ending' }, cancelWait);
  }

  function open(): Cancel {
    prepare();
    return cancelAll(
      () => end('hungUp'),
      hangUp,
      followServer(realtime, store, { onAccepted, onTurnedDown, onHalt: halt, onEnded: end }),
      realtime.onStatus(followLink),
      realtime.quickenHeartbeat()
    );
  }

  return { open, prepare, connect, halt, hangUp, conversation: () => conversation };
}

function toCallSession({ id, messages: [opener] }: Transcript): CallSession {
  return { id, opener: opener?.text ?? '' };
}
