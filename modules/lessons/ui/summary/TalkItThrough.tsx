import { useMutation } from '@tanstack/react-query';
import { useRouter, type Href } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ErrorNotice } from '@/components/ErrorNotice';
import { FeatureCard } from '@/components/FeatureCard';
import { Sheet } from '@/components/Sheet';
import { useOfflineReason } from '@/hooks/useOfflineReason';
import { startSession } from '@/modules/tutor';
import type { ModuleSummary } from '@/schemas/lessons';

/** Opens a chat or a call in the module's situation. */
export function TalkItThrough({ module: { lang, situation } }: { module: ModuleSummary }) {
  const { t } = useTranslation('lessons');
  const router = useRouter();
  const isOffline = useOfflineReason() !== undefined;
  const [isChoosing, setIsChoosing] = useState(false);
  const start = useMutation({ mutationFn: startSession });
  const title = t('summary.talk');

  function leaveFor(href: Href) {
    setIsChoosing(false);
    router.navigate(href);
  }

  function openChat() {
    start.mutate(
      { kind: 'chat', lang, situation, resume: true },
      { onSuccess: ({ id }) => leaveFor({ pathname: '/chat', params: { session: id } }) }
    );
  }

  return (
    <>
      <Button label={title} disabled={isOffline} onPress={() => setIsChoosing(true)} />
      <Sheet isOpen={isChoosing} title={title} onClose={() => setIsChoosing(false)}>
        <ErrorNotice error={start.error} />
        <FeatureCard
          icon="chatbubble-ellipses-outline"
          tone="info"
          title={t('summary.chat.title')}
          description={t('summary.chat.description')}
          disabled={start.isPending}
          onPress={openChat}
        />
        <FeatureCard
          icon="mic-outline"
          title={t('summary.call.title')}
          description={t('summary.call.description')}
          onPress={() => leaveFor({ pathname: '/voice', params: { lang, situation } })}
        />
      </Sheet>
    </>
  );
}
