import { useTranslation } from 'react-i18next';

import { Composer } from '@/components/Composer';
import { ErrorNotice } from '@/components/ErrorNotice';
import type { LangCode } from '@/domain/languages';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useOfflineReason } from '@/hooks/useOfflineReason';
import { LEARNER_TEXT_MAX } from '@/schemas/tutor';
import { useDraft } from '@/state/drafts';

import type { Composing } from '../../data/useAnswering';
import { useMicrophone } from '../../data/useMicrophone';
import { ModelAnswer, type StepProps } from '../ModelAnswer';
import { MicPanel } from './MicPanel';
import { OnwardButton } from './OnwardButton';
import { StepPage } from './StepPage';

export function Question({ composing, ...place }: StepProps & { composing: Composing }) {
  const { lang } = place.module;
  const mic = useMicrophone(place.module, composing);
  useAnnouncement(place.step.prompt);

  const isSpeaking = mic.state.status === 'live';
  const input = <AnswerInput composing={composing} lang={lang} isSpeaking={isSpeaking} />;

  return (
    <StepPage footer={input} onConsult={mic.interrupt} {...place}>
      <ModelAnswer onConsult={mic.interrupt} {...place} />
      <MicPanel state={mic.state} lang={lang} onTap={mic.toggle} />
      <OnwardButton variant="plain" {...place} />
    </StepPage>
  );
}

interface AnswerInputProps {
  composing: Composing;
  lang: LangCode;
  isSpeaking: boolean;
}

function AnswerInput({ composing, lang, isSpeaking }: AnswerInputProps) {
  const { t } = useTranslation(['lessons', 'common']);
  const [draft, setDraft] = useDraft(composing.draftKey);
  const canSend = useOfflineReason() === undefined && !isSpeaking;
  const retry = { label: t('common:retry'), onPress: () => composing.send(draft) };

  return (
    <>
      <ErrorNotice error={composing.error} action={canSend ? retry : undefined} />
      <Composer
        value={draft}
        onChangeText={setDraft}
        onSend={composing.send}
        maxCharacters={LEARNER_TEXT_MAX}
        placeholder={t('player.placeholder')}
        lang={lang}
        disabled={!canSend}
      />
    </>
  );
}
