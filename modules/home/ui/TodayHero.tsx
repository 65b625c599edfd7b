import { secondsToMinutes } from 'date-fns/secondsToMinutes';
import { useTranslation } from 'react-i18next';

import { Hero } from '@/components/Hero';
import { HeroFigures } from '@/components/HeroFigures';
import { Text } from '@/components/Text';
import { countCharacters } from '@/domain/text';
import { useProfile } from '@/hooks/useProfile';

import { greetingIn } from '../logic/greeting';
import { LanguageSwitcher } from './LanguageSwitcher';

const SHORT_NAME_MAX = 12;

interface TodayHeroProps {
  /** Missing until the first answer has come. */
  today?: { streak: number; todaySeconds: number };
}

export function TodayHero({ today }: TodayHeroProps) {
  const { t } = useTranslation('home');
  const { displayName, activeLang } = useProfile();
  const isNameLong = countCharacters(displayName) > SHORT_NAME_MAX;
  const streak = today && t('streakDays', { count: today.streak });
  const minutes = today && t('todayMinutes', { minutes: secondsToMinutes(today.todaySeconds) });

  return (
    <Hero>
      <Text
        variant={isNameLong ? 'subheading' : 'title'}
        tone="inverse"
        lang={activeLang}
        headingLevel={2}
      >
        {greetingIn(activeLang, displayName)}
      </Text>
      <LanguageSwitcher />
      <HeroFigures
        figures={[
          { icon: 'flame-outline', label: t('streak'), value: streak },
          { icon: 'time-outline', label: t('today'), value: minutes },
        ]}
      />
    </Hero>
  );
}
