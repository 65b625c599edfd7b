import { useTranslation } from 'react-i18next';

import { ChoiceRow } from '@/components/ChoiceRow';
import { LanguageTile } from '@/components/LanguageTile';
import { NATIVE_NAMES, type LangCode } from '@/domain/languages';

interface LanguageRowProps {
  lang: LangCode;
  selected: boolean;
  onPress: () => void;
}

export function LanguageRow({ lang, ...choice }: LanguageRowProps) {
  const { t } = useTranslation('common');
  const ownName = NATIVE_NAMES[lang];
  const familiarName = t(`languages.${lang}`);

  return (
    <ChoiceRow
      role="checkbox"
      leading={<LanguageTile lang={lang} />}
      title={ownName}
      lang={lang}
      subtitle={familiarName === ownName ? undefined : familiarName}
      {...choice}
    />
  );
}
