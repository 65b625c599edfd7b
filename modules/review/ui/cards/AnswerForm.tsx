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

import { useDictation } from '../../data/useDictation';
import type { Verdict } from '../../data/useSitting';
import { isRightDraft, textOf, type AnswerDraft } from '../../logic/answerDraft';

// Marking the differences of a pasted book would freeze the screen.
const SPARE_CHARACTERS = 200;

interface AnswerFormProps {
  card: ReviewCard;
  onVerdict: (verdict: Verdict) => void;
}

export function AnswerForm({ card, onVerdict }: AnswerFormProps) {
  const { t } = useTranslation('review');
  const [draft, setDraft] = useState<AnswerDraft>({ typed: '', spoken: '' });
  const text = textOf(draft, card.lang);
  const answer = tidyText(text);
  const isTooLong = countCharacters(answer) > countCharacters(card.corrected) + SPARE_CHARACTERS;
  const canCheck = answer !== '' && !isTooLong;

  const microphone = useDictation(card.lang, (spoken) => {
    const heard = { ...draft, spoken };
    setDraft(heard);
    if (isRightDraft(heard, card)) onVerdict({ kind: 'right' });
  });
  const isListening = microphone.status === 'on';

  function edit(typed: string): void {
    // The field's spoken words are part of `typed` now, and the microphone would repeat them.
    if (isListening) microphone.turnOff();
    setDraft({ typed, spoken: '' });
  }

  function check(): void {
    if (!canCheck) return;
    const isRight = isRightDraft(draft, card);
    onVerdict(isRight ? { kind: 'right' } : { kind: 'different', answer });
  }

  return (
    <>
      <TextField
        multiline
        label={t('question.answer')}
        lang={card.lang}
        value={text}
        onChangeText={edit}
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
