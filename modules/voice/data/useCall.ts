import { useEffect, useState } from 'react';
import * as z from 'zod';

import { useOutOfSight } from '@/hooks/useOutOfSight';
import { useServerEvent } from '@/hooks/useRealtime';
import { usePorts } from '@/lib/ports';
import { cacheTurn, startSession } from '@/modules/tutor';
import type { Course } from '@/schemas/accounts';
import { storedValue, useStoredValue } from '@/state/accountStorage';
import { api } from '@/state/server';

import { createCall, type Call } from '../logic/call';
import { MIC_MODES } from '../logic/state';

export const chosenMicMode = storedValue('voice.micMode', z.enum(MIC_MODES), 'toggle');

/** A call that lasts as long as the screen, and pauses whenever the screen is out of sight. */
export function useCall(course: Course, situation: string | undefined): Call {
  const ports = usePorts();
  const mode = useStoredValue(chosenMicMode);
  const [call] = useState(() => {
    const setUp = {
      course,
      findVoicedLangs: () => api.voice.languages.query(),
      startSession: () => startSession({ kind: 'voice', lang: course.lang, situation }),
    };
    return createCall(ports, setUp, mode);
  });

  useEffect(() => call.open(), [call]);
  useEffect(() => call.setMode(mode), [call, mode]);
  useOutOfSight(call.leave, call.comeBack);
  useServerEvent('voice.answered', ({ turn }) => {
    const { session, exchanges } = call.store.getState();
    const isOwn = exchanges.some(({ turnId }) => turnId === turn.messages[0].clientId);
    if (session && isOwn) void cacheTurn(session.id, turn);
  });
  return call;
}
