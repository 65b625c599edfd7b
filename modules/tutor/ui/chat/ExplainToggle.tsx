import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@/components/Chip';
import { ChoiceRow } from '@/components/ChoiceRow';
import { IconButton } from '@/components/IconButton';
import { Sheet } from '@/components/Sheet';
import { showToast } from '@/components/Toast';
import { NATIVE_NAMES, type LangCode } from '@/domain/languages';
import { useErrorText } from '@/hooks/useErrorText';
import { useProfile } from '@/hooks/useProfile';
import type { AiSession } from '@/schemas/tutor';

import { useExplainIn } from '../../data/sessions';

export function ExplainToggle({ session, disabled }: { session: AiSession; disabled: boolean }) {
  const { t } = useTranslation('tutor');
  const errorText = useErrorText();
  const choices = useProfile().spokenLangs.filter((spoken) => spoken !== session.lang);
  const explainIn = useExplainIn(session);
  const [lastChosen, setLastChosen] = useState(session.explainLang);

  const current = explainIn.isPending ? explainIn.variables : session.explainLang;
  const offered = current ?? lastChosen ?? choices[0];
  if (!offered) return null;

  function choose(lang: LangCode | null) {
    if (lang) setLastChosen(lang);
    explainIn.mutate(lang, { onError: (error) => showToast(errorText(error), 'danger') });
  }

  return (
    <>
      <Chip
        role="switch"
        icon="language-outline"
        label={t(`explain.in.${offered}`)}
        selected={current !== null}
        disabled={disabled}
        onPress={() => choose(current ? null : offered)}
      />
      {choices.length > 1 && (
        <LanguagePicker choices={choices} current={current} disabled={disabled} onChoose={choose} />
      )}
    </>
  );
}

interface LanguagePickerProps {
  choices: LangCode[];
  current: LangCode | null;
  disabled: boolean;
  onChoose: (lang: LangCode) => void;
}

function LanguagePicker({ choices, current, disabled, onChoose }: LanguagePickerProps) {
  const { t } = useTranslation('tutor');
  const [isOpen, setIsOpen] = useState(false);
  const title = t('explain.language');

  function pick(lang: LangCode) {
    setIsOpen(false);
    onChoose(lang);
  }

  return (
    <>
      <IconButton
        variant="tinted"
        icon="chevron-down-outline"
        label={title}
        disabled={disabled}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title={title} onClose={() => setIsOpen(false)}>
        <View role="radiogroup" aria-label={title}>
          {choices.map((lang) => (
            <ChoiceRow
              key={lang}
              role="radio"
              title={NATIVE_NAMES[lang]}
              lang={lang}
              selected={lang === current}
              onPress={() => pick(lang)}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}
