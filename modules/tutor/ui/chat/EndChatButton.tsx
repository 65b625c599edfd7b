import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { showToast } from '@/components/Toast';
import { useErrorText } from '@/hooks/useErrorText';
import { useGoBack } from '@/hooks/useGoBack';
import { useOfflineReason } from '@/hooks/useOfflineReason';

import { useSessionEnding } from '../../data/sessions';

export function EndChatButton({ sessionId }: { sessionId: string }) {
  const { t } = useTranslation('tutor');
  const router = useRouter();
  const goBack = useGoBack();
  const errorText = useErrorText();
  const isOffline = useOfflineReason() !== undefined;
  const ending = useSessionEnding(sessionId);

  function end() {
    ending.mutate(undefined, {
      onSuccess: ({ isSaved }) => (isSaved ? router.replace(`/sessions/${sessionId}`) : goBack()),
      onError: (error) => showToast(errorText(error), 'danger'),
    });
  }

  return (
    <Button
      compact
      variant="tinted"
      label={t('chat.end')}
      busy={ending.isPending}
      disabled={isOffline}
      onPress={end}
    />
  );
}
