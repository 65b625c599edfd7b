import { secondsToMinutes } from 'date-fns/secondsToMinutes';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Hero } from '@/components/Hero';
import { Icon, type IconName } from '@/components/Icon';
import { Text } from '@/components/Text';
import { radius, space } from '@/config/theme';
import { countCharacters } from '@/domain/text';
import { useProfile } from '@/hooks/useProfile';
import { themedStyles } from '@/hooks/useTheme';

import { greetingIn } from '../logic/greeting';
import { LanguageSwitcher } from './LanguageSwitcher';

const SHORT_NAME_MAX = 12;

interface TodayHeroProps {
  /** Missing until the first answer has come. */
  today?: { streak: number; todaySeconds: number };
}

export function TodayHero({ today }: TodayHeroProps) {
  const styles = useStyles();
  const { t } = useTranslation('home');
  const { displayName, activeLang } = useProfile();
  const isNameLong = countCharacters(displayName) > SHORT_NAME_MAX;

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
      <View style={styles.figures}>
        <Figure
          icon="flame-outline"
          label={t('streak')}
          value={today && t('streakDays', { count: today.streak })}
        />
        <Figure
          icon="time-outline"
          label={t('today')}
          value={today && t('todayMinutes', { minutes: secondsToMinutes(today.todaySeconds) })}
        />
      </View>
    </Hero>
  );
}

function Figure({ icon, label, value }: { icon: IconName; label: string; value?: string }) {
  const styles = useStyles();
  return (
    <View role="group" aria-label={label} aria-busy={value === undefined} style={styles.figure}>
      <View style={styles.label}>
        <Icon name={icon} tone="inverse" size={16} />
        <Text variant="small" tone="inverse">
          {label}
        </Text>
      </View>
      <Text variant="heading" weight="bold" tone="inverse">
        {value ?? '–'}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  figure: {
    flexGrow: 1,
    minWidth: '45%',
    gap: 2,
    padding: space.md,
    borderRadius: radius.md,
    backgroundColor: colors.veil,
  },
  label: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
}));
