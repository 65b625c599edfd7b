import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { MicControl, type MicGesture } from '@/components/MicControl';

import type { Call } from '../logic/call';
import { isInConversation, type CallState } from '../logic/state';

function actionOf({ phase, mode, session, exchanges }: CallState) {
  if (!isInConversation(phase)) return session ? 'resume' : 'start';
  if (mode === 'hold') return 'hold';
  if (phase.status === 'speaking') return 'cutIn';
  return exchanges.at(-1)?.stage === 'open' ? 'send' : 'pause';
}

function isLive({ phase: { status }, mode }: CallState): boolean {
  if (status === 'thinking' || status === 'speaking') return mode === 'toggle';
  return status === 'listening';
}

function isBusy({ phase: { status } }: CallState): boolean {
  return status === 'connecting' || status === 'reconnecting' || status === 'ending';
}

export function CallMic({ call, disabled }: { call: Call; disabled: boolean }) {
  const { t } = useTranslation('voice');
  const state = useStore(call.store);
  const action = actionOf(state);

  const gestures: Record<typeof action, MicGesture> = {
    start: { onTap: call.connect },
    resume: { onTap: call.connect },
    pause: { onTap: () => call.pause('learner') },
    send: { onTap: call.endTurn },
    cutIn: { onTap: call.listen },
    hold: { onHold: call.listen, onRelease: call.release },
  };

  return (
    <MicControl
      label={t(`mic.${action}`)}
      gesture={gestures[action]}
      isLive={isLive(state)}
      level={state.phase.status === 'listening' ? state.level : 0}
      disabled={disabled || isBusy(state)}
    />
  );
}
