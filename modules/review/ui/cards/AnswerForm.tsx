import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sendOnEnter } from '@/components/browserKeys';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { MicSettingsButton } from '@/components/MicSettingsButton';
import { Notice } from '@/components/Notice';
import { TextField } from '@/components/TextField';
import { space } from '@/config/theme';
import type { LangCode } from '@/domain/languages';
import { countCharacters, tidyText } from '@/domain/text';
import type { ListeningProblem } from '@/lib/speech/dictation';
import type { ReviewCard } from '@/schemas/review';
import type { InputMode } from '@/schemas/tutor';

import { useDictation } from '../../data/useDictation';
import type { Verdict } from '../../data/useSitting';
import { isRightAnswer } from '../../logic/checkAnswer';

// Marking the differences of a pasted book would freeze the screen.
const SPARE_CHARACTERS = 200;

interface AnswerFormProps {
  card: ReviewCard;
  onVerdict: (verdict: Verdict) => void;
}

export function AnswerForm({ card, onVerdict }: AnswerFormProps) {
  const { t } = useTranslation('review');
  const [draft, setDraft] = useState<{ text: string; mode: InputMode }>({
    text: '',
    mode: 'typed',
  });
  const answer = tidyText(draft.text);
  const isTooLong = countCharacters(answer) > countCharacters(card.corrected) + SPARE_CHARACTERS;
  const canCheck = answer !== '' && !isTooLong;

  const microphone = useDictation(card.lang, (text) => {
    setDraft({ text, mode: 'spoken' });
    if (isRightAnswer(text, 'spoken', card)) onVerdict({ kind: 'right' });
  });
  const isListening = microphone.status === 'on';

  function check(): void {
    if (!canCheck) return;
    const isRight = isRightAnswer(answer, draft.mode, card);
    onVerdict(isRight ? { kind: 'right' } : { kind: 'different', answer });
  }

  return (
    <>
      <TextField
        multiline
        label={t('question.answer')}
        lang={card.lang}
        value={draft.text}
        onChangeText={(text) => setDraft({ text, mode: 'typed' })}
        error={isTooLong ? t('question.tooLong') : undefined}
        // The keyboard must not mend the mistake for the learner.
        autoCapitalize="none"
        autoCorrect={false}
        spellCheck={false}
        {...sendOnEnter(check)}
      />
      {microphone.status === 'failed' && (
        <MicProblem problem={microphone.problem} lang={card.lang} />
      )}
      <View style={styles.actions}>
        <IconButton
          icon="mic-outline"
          size={48}
          variant={isListening ? 'solid' : 'tinted'}
          tone={isListening ? 'danger' : 'brand'}
          label={t(isListening ? 'question.stopSpeaking' : 'question.speak')}
          onPress={microphone.toggle}
        />
        <Button
          label={t('question.check')}
          disabled={!canCheck}
          onPress={check}
          style={styles.check}
        />
      </View>
    </>
  );
}

function MicProblem({ problem, lang }: { problem: ListeningProblem; lang: LangCode }) {
  const { t } = useTranslation(['review', 'voice', 'common']);
  if (problem !== 'denied') {
    const language = t(`common:languages.${lang}`);
    return (
      <Notice tone="warning" message={t(`voice:obstacles.${problem}.message`, { language })} />
    );
  }
  return (
    <>
      <Notice tone="warning" message={t('question.denied')} />
      <MicSettingsButton />
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  check: { flex: 1 },
});
