import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Ports } from '@/lib/ports';
import type { ListeningProblem } from '@/lib/speech/dictation';
import type { CallEnding } from '@/schemas/voice';

import type { Exchange } from './exchanges';

export type CallPorts = Pick<Ports, 'callAudio' | 'clock' | 'realtime' | 'recogniser' | 'speaker'>;

export const MIC_MODES = ['toggle', 'hold'] as const;
export type MicMode = (typeof MIC_MODES)[number];

export type Obstacle = ListeningProblem | 'noVoice' | 'voiceFailed' | 'noCredit';

/** The microphone is off and the meter stands, until the learner goes on. */
export type Halt =
  | { status: 'paused'; cause: 'learner' | 'hints' | 'away' | 'silence' }
  | { status: 'blocked'; obstacle: Obstacle }
  | { status: 'failed'; error: unknown };

export type Phase =
  | { status: 'preparing' | 'ready' | 'connecting' | 'reconnecting' | 'ending' }
  | { status: 'listening' | 'thinking' | 'speaking' | 'awaitingHold' }
  | Halt
  | { status: 'ended'; reason: CallEnding };

export interface CallSession {
  id: string;
  opener: string;
}

export interface CallState {
  phase: Phase;
  mode: MicMode;
  /** Null until the server has accepted the call. */
  session: CallSession | null;
  credit: { remainingSeconds: number; isLow: boolean } | null;
  exchanges: Exchange[];
  hasGreeted: boolean;
  hasSavedTurn: boolean;
  areHintsOpen: boolean;
  /** `fallback`: the device speaks, because the server's voice failed. */
  voice: 'server' | 'device' | 'fallback' | 'captions';
  /** How loud the learner is, from 0 to 1. */
  level: number;
}

export type CallStore = StoreApi<CallState>;

export function createCallStore(mode: MicMode): CallStore {
  return createStore<CallState>(() => ({
    phase: { status: 'preparing' },
    mode,
    session: null,
    credit: null,
    exchanges: [],
    hasGreeted: false,
    hasSavedTurn: false,
    areHintsOpen: false,
    voice: 'server',
    level: 0,
  }));
}

export function isInConversation({ status }: Phase): boolean {
  return ['listening', 'thinking', 'speaking', 'awaitingHold'].includes(status);
}

export function isUnderWay(phase: Phase): boolean {
  return (
    phase.status === 'connecting' || phase.status === 'reconnecting' || isInConversation(phase)
  );
}
