import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ChipGroup } from '@/components/ChipGroup';
import { languageChoices, LEVEL_CHOICES } from '@/components/choices';
import { ErrorNotice } from '@/components/ErrorNotice';
import { ListGroup } from '@/components/ListGroup';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { SegmentedSwitch } from '@/components/SegmentedSwitch';
import { Text } from '@/components/Text';
import { ToggleRow } from '@/components/ToggleRow';
import { languagesOf, levelIn } from '@/domain/partnerLevel';
import { useOfflineReason } from '@/hooks/useOfflineReason';
import { useProfile } from '@/hooks/useProfile';

import { useWishes } from '../data/useWishes';
import type { SearchIn } from '../logic/search';
import { withLanguage, withMaxLevel, withMinLevel } from '../logic/wishes';
import { ModeSwitch } from './ModeSwitch';

export function Preferences({ problem, start }: SearchIn<'choosing'>) {
  const { t } = useTranslation('matching');
  const profile = useProfile();
  const offlineReason = useOfflineReason();
  const [wishes, setWishes] = useWishes();
  const hasInterests = profile.interests.length > 0;

  const footer = (
    <>
      {offlineReason ? (
        <Notice tone="warning" message={offlineReason} />
      ) : (
        <ErrorNotice error={problem} />
      )}
      <Button
        label={t('wishes.match')}
        disabled={offlineReason !== undefined}
        onPress={() => start(wishes)}
      />
    </>
  );

  return (
    <Screen title={t('wishes.title')} footer={footer}>
      <ModeSwitch value={wishes.mode} onChange={(mode) => setWishes({ ...wishes, mode })} />
      <Section title={t('wishes.language')}>
        <ChipGroup
          label={t('wishes.language')}
          choices={languageChoices(languagesOf(profile))}
          value={wishes.lang}
          onChange={(lang) => setWishes(withLanguage(wishes, lang, profile))}
        />
        <Text variant="small" tone="quiet">
          {t('wishes.ownLevel', { level: levelIn(profile, wishes.lang) })}
        </Text>
      </Section>
      <LevelBound bound="minLevel" />
      <LevelBound bound="maxLevel" />
      <ListGroup>
        <ToggleRow
          icon="heart-outline"
          title={t('wishes.sameInterests')}
          subtitle={t(hasInterests ? 'wishes.sameInterestsHint' : 'wishes.noInterests')}
          disabled={!hasInterests}
          value={wishes.sameInterests}
          onChange={(sameInterests) => setWishes({ ...wishes, sameInterests })}
        />
      </ListGroup>
    </Screen>
  );
}

const MOVES = { minLevel: withMinLevel, maxLevel: withMaxLevel };

function LevelBound({ bound }: { bound: keyof typeof MOVES }) {
  const { t } = useTranslation('matching');
  const [wishes, setWishes] = useWishes();
  const label = t(`wishes.${bound}`);

  return (
    <Section title={label}>
      <SegmentedSwitch
        label={label}
        choices={LEVEL_CHOICES}
        value={wishes[bound]}
        onChange={(level) => setWishes(MOVES[bound](wishes, level))}
      />
    </Section>
  );
}
