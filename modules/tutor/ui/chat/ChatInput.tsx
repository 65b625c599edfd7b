import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { Composer } from '@/components/Composer';
import { ErrorNotice } from '@/components/ErrorNotice';
import { Text } from '@/components/Text';
import { useOfflineReason } from '@/hooks/useOfflineReason';
import { LEARNER_TEXT_MAX, learnerTextSchema, type Transcript } from '@/schemas/tutor';
import { useDraft } from '@/state/drafts';

import { draftKeyOf } from '../../data/outgoing';
import { useHints } from '../../data/useHints';
import type { Sending } from '../../data/useSending';
import { draftWithHint } from '../../logic/draft';
import { ExplainToggle } from './ExplainToggle';
import { HintPills } from './HintPills';

export function ChatInput({ transcript, sending }: { transcript: Transcript; sending: Sending }) {
  const { id, lang, messages } = transcript;
  const { t } = useTranslation(['tutor', 'common']);
  const input = useRef<TextInput>(null);
  const [draft, setDraft] = useDraft(draftKeyOf(lang));
  const offlineReason = useOfflineReason();
  const isOffline = offlineReason !== undefined;
  const isWaiting = sending.status === 'waiting';
  const hints = useHints(id, isWaiting ? undefined : messages.at(-1)?.id);

  function takeHint(text: string) {
    setDraft(draftWithHint(draft, text, hints.status === 'ready' ? hints.hints : []));
    input.current?.focus();
  }

  function retryStep() {
    const text = learnerTextSchema.safeParse(draft).data;
    if (!text || isOffline) return undefined;
    return { label: t('common:retry'), onPress: () => sending.send(text) };
  }

  return (
    <>
      {sending.status === 'failed' && <ErrorNotice error={sending.error} action={retryStep()} />}
      {hints.status === 'failed' && <ErrorNotice error={hints.error} />}
      {isOffline && (
        <Text variant="small" tone="quiet">
          {offlineReason}
        </Text>
      )}
      <Composer
        ref={input}
        value={draft}
        onChangeText={setDraft}
        onSend={sending.send}
        maxCharacters={LEARNER_TEXT_MAX}
        placeholder={t('chat.placeholder')}
        lang={lang}
        busy={isWaiting}
        disabled={isOffline}
        pills={
          <>
            <HintPills
              hints={hints}
              lang={lang}
              disabled={isOffline || isWaiting}
              onChoose={takeHint}
            />
            <ExplainToggle session={transcript} disabled={isOffline} />
          </>
        }
      />
    </>
  );
}
