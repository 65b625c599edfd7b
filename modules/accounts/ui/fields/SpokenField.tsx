import { useTranslation } from 'react-i18next';

import { MultiChipGroup } from '@/components/ChipGroup';
import { languageChoices } from '@/components/choices';
import { LANG_CODES } from '@/domain/languages';

import type { FieldProps } from './useProfileForm';

export function SpokenField({ draft, change }: FieldProps) {
  const { t } = useTranslation('accounts');
  return (
    <MultiChipGroup
      label={t('fields.spoken')}
      choices={languageChoices(LANG_CODES)}
      values={draft.spokenLangs}
      onChange={(spokenLangs) => change({ spokenLangs })}
    />
  );
}
