import { EventEmitter, once } from 'node:events';

import { WebSocket } from 'ws';

import { createCallAudioStandIn } from '@/dev/stand-ins/callAudio';
import { createRecogniserStandIn } from '@/dev/stand-ins/recogniser';
import { createSpeakerStandIn } from '@/dev/stand-ins/speaker';
import type { Clock } from '@/domain/clock';
import { createRealtime } from '@/lib/realtime';
import { createCall } from '@/modules/voice/logic/call';
import type { MicMode, Phase } from '@/modules/voice/logic/state';

import type { TestLearner } from './server';

const PATIENCE_MS = 20_000;

interface PhoneOptions {
  serverUrl: string;
  learner: TestLearner;
  clock: Clock;
  mode: MicMode;
}

/** The app's own call and socket code, in Node, with stand-ins for the devices. */
export async function openPhone({ serverUrl, learner, clock, mode }: PhoneOptions) {
  const changes = new EventEmitter();
  const socketUrl = `${serverUrl.replace('http', 'ws')}/ws`;
  const openSocket = () => new WebSocket(socketUrl).on('message', () => changes.emit('change'));
  const ports = {
    clock,
    callAudio: createCallAudioStandIn(),
    recogniser: createRecogniserStandIn(),
    speaker: createSpeakerStandIn(),
    realtime: createRealtime({ clock, openSocket: openSocket as never }),
  };

  const [course = { lang: 'es', level: 'A2' } as const] = learner.profile.learning;
  const setUp = {
    course,
    findVoicedLangs: () => learner.api.voice.languages.query(),
    startSession: () => learner.api.tutor.start.mutate({ kind: 'voice', lang: course.lang }),
  };
  const call = createCall(ports, setUp, mode);
  const state = () => call.store.getState();
  call.store.subscribe(() => changes.emit('change'));

  async function until(holds: () => unknown) {
    const signal = AbortSignal.timeout(PATIENCE_MS);
    while (!holds()) {
      await once(changes, 'change', { signal }).catch(() => {
        throw new Error(`Still not ${String(holds)}: ${JSON.stringify(state())}`);
      });
    }
  }

  ports.realtime.connect(learner.token);
  await until(() => ports.realtime.status() === 'ready');
  const reaches = (status: Phase['status']) => until(() => state().phase.status === status);
  return { ...ports, call, state, until, reaches };
}
