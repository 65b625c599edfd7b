import { useMutation } from '@tanstack/react-query';
import { useLocalSearchParams, useRouter } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/Screen';
import { ErrorState, LoadingState } from '@/components/ScreenStates';
import { useProfile } from '@/hooks/useProfile';
import { useServerEvent } from '@/hooks/useRealtime';

import { startSession } from '../../data/sessions';
import { useSessionTranscript } from '../../data/transcripts';
import { Conversation } from './Conversation';

/** `/chat` finds or starts a chat and names it in the address, which a reload then comes back to. */
export function TutorChatScreen() {
  const { session } = useLocalSearchParams<{ session?: string }>();
  return session ? <NamedChat key={session} sessionId={session} /> : <NextChat />;
}

function NamedChat({ sessionId }: { sessionId: string }) {
  const { data, error, refetch, isGone } = useSessionTranscript(sessionId);
  if (isGone) return <NextChat />;
  if (!data) return <Opening error={error} onRetry={() => void refetch()} />;
  return <Conversation transcript={data} />;
}

function NextChat() {
  const router = useRouter();
  const { activeLang } = useProfile();
  const start = useMutation({ mutationFn: startSession });

  function open() {
    start.mutate(
      { kind: 'chat', lang: activeLang, resume: true },
      { onSuccess: ({ id }) => router.setParams({ session: id }) }
    );
  }

  const openAtFirst = useEffectEvent(open);
  useEffect(() => openAtFirst(), []);
  useServerEvent('ready', () => start.isError && open());

  return <Opening error={start.error} onRetry={open} />;
}

function Opening({ error, onRetry }: { error: unknown; onRetry: () => void }) {
  const { t } = useTranslation('tutor');
  return (
    <Screen title={t('chat.title')}>
      {error ? <ErrorState error={error} onRetry={onRetry} /> : <LoadingState />}
    </Screen>
  );
}
