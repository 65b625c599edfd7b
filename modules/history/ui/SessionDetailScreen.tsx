import { useLocalSearchParams, useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { EmptyState } from '@/components/ScreenStates';
import { useSessionTranscript } from '@/modules/tutor';
import type { Transcript } from '@/schemas/tutor';

import { DeleteSessionButton } from './DeleteSessionButton';
import { SessionContents } from './SessionContents';
import { useSessionHeading } from './useSessionHeading';

export function SessionDetailScreen() {
  const { t } = useTranslation('history');
  const router = useRouter();
  const { id } = useLocalSearchParams<{ id: string }>();
  const transcript = useSessionTranscript(id);
  if (transcript.data) return <SessionDetail transcript={transcript.data} />;

  return (
    <Screen title={t('detail.title')} backTo="/history">
      {transcript.isGone ? (
        <EmptyState
          icon="trash-outline"
          tone="neutral"
          title={t('gone.title')}
          message={t('gone.message')}
          action={{ label: t('gone.action'), onPress: () => router.dismissTo('/history') }}
        />
      ) : (
        <QueryView query={transcript}>{() => null}</QueryView>
      )}
    </Screen>
  );
}

function SessionDetail({ transcript }: { transcript: Transcript }) {
  const { id, kind, endedAt } = transcript;
  const { t } = useTranslation('history');
  const router = useRouter();
  const heading = useSessionHeading(transcript);

  const canContinue = kind === 'chat' && endedAt === null;
  const continueChat = () => router.replace({ pathname: '/chat', params: { session: id } });

  return (
    <Screen
      scroll={false}
      backTo="/history"
      right={<DeleteSessionButton id={id} />}
      footer={canContinue && <Button label={t('detail.continue')} onPress={continueChat} />}
      {...heading}
    >
      <SessionContents transcript={transcript} />
    </Screen>
  );
}
