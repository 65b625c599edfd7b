import { useTranslation } from 'react-i18next';

import { MultiChipGroup } from '@/components/ChipGroup';
import type { IconName } from '@/components/Icon';
import {
  isSuggestedInterest,
  SUGGESTED_INTERESTS,
  type SuggestedInterest,
} from '@/domain/interests';
import { useInterestLabel } from '@/hooks/useInterestLabel';
import { useProfile } from '@/hooks/useProfile';

import type { FieldProps } from './useProfileForm';

const ICONS: Record<SuggestedInterest, IconName> = {
  travel: 'airplane-outline',
  food: 'restaurant-outline',
  music: 'musical-notes-outline',
  films: 'film-outline',
  books: 'book-outline',
  sport: 'football-outline',
  games: 'game-controller-outline',
  technology: 'hardware-chip-outline',
  art: 'color-palette-outline',
  nature: 'leaf-outline',
  work: 'briefcase-outline',
  family: 'home-outline',
};

export function InterestsField({ draft, change }: FieldProps) {
  const { t } = useTranslation('accounts');
  const labelOf = useInterestLabel();
  const offered = new Set([...SUGGESTED_INTERESTS, ...useProfile().interests]);
  const choices = [...offered].map((interest) => ({
    value: interest,
    label: labelOf(interest),
    icon: isSuggestedInterest(interest) ? ICONS[interest] : undefined,
  }));

  return (
    <MultiChipGroup
      label={t('fields.interests')}
      choices={choices}
      values={draft.interests}
      onChange={(interests) => change({ interests })}
    />
  );
}
