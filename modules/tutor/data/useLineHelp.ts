import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import type { LineReading, Translation } from '@/schemas/lineHelp';
import { api } from '@/state/server';

export type Aid<Content> =
  | { status: 'hidden'; show: () => void }
  | { status: 'loading'; hide: () => void }
  | { status: 'failed'; error: unknown; show: () => void }
  | { status: 'shown'; content: Content; hide: () => void };

export interface Aids {
  translation: Aid<Translation>;
  reading: Aid<LineReading>;
}

function useAid<Content>(load: () => Promise<Content>, isWantedAtOnce: boolean): Aid<Content> {
  const { data, error, isPending, mutate } = useMutation({ mutationFn: load });
  const [isWanted, setIsWanted] = useState(isWantedAtOnce);
  useEffect(() => {
    if (isWantedAtOnce) mutate();
  }, [isWantedAtOnce, mutate]);

  function show() {
    setIsWanted(true);
    if (data === undefined && !isPending) mutate();
  }
  const hide = () => setIsWanted(false);

  if (!isWanted) return { status: 'hidden', show };
  if (error) return { status: 'failed', error, show };
  return data === undefined
    ? { status: 'loading', hide }
    : { status: 'shown', content: data, hide };
}

/** Asks for nothing until the learner does, so that help never holds up a reply. */
export function useLineHelp(lineId: string, startsWithReading = false): Aids {
  return {
    translation: useAid(() => api.tutor.translation.mutate({ lineId }), false),
    reading: useAid(() => api.tutor.reading.mutate({ lineId }), startsWithReading),
  };
}
