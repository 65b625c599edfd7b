import { randomUUID } from 'expo-crypto';
import { useCallback, useEffect, useState, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';

import { useProfile } from '@/hooks/useProfile';
import { createRoomAudio, type RoomAudio, type RoomAudioState } from '@/lib/audio/roomAudio';
import { usePorts } from '@/lib/ports';

import { Visit } from '../logic/visit';

/** Keeps the learner in the room for as long as the caller is mounted. */
export function useVisit(roomId: string): Visit {
  const { t } = useTranslation('rooms');
  const { callAudio, clock, realtime } = usePorts();
  const { id: learnerId, isMuted } = useProfile();

  const [visit] = useState(() => {
    const notice = { title: t('ongoingCall.title'), text: t('ongoingCall.text') };
    const openAudio = () => createRoomAudio({ callAudio, realtime, notice });
    return new Visit({ roomId, learnerId, realtime, clock, openAudio, newId: randomUUID });
  });

  useEffect(() => {
    visit.enter();
    return () => visit.leave();
  }, [visit]);

  useEffect(() => {
    if (isMuted) visit.setMuted(true);
  }, [visit, isMuted]);

  return visit;
}

/** One fact about the room's sound, so that a speaker's ring redraws only that speaker. */
export function useSound<Fact>(
  audio: RoomAudio | undefined,
  select: (sound: RoomAudioState) => Fact
): Fact | undefined {
  const subscribe = useCallback(
    (redraw: () => void) => audio?.subscribe(redraw) ?? (() => {}),
    [audio]
  );
  return useSyncExternalStore(subscribe, () => audio && select(audio.getState()));
}
