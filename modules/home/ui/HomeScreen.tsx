import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ErrorNotice } from '@/components/ErrorNotice';
import { TabScreen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { ReviewEntry } from '@/modules/review';
import { trpc } from '@/state/server';

import { BalanceChip } from './BalanceChip';
import { PracticeCard } from './PracticeCard';
import { TodayHero } from './TodayHero';

export function HomeScreen() {
  const { t } = useTranslation(['home', 'common']);
  // Home stays mounted under other screens. Subscribing again on return fetches it afresh.
  const summary = useQuery({ ...trpc.home.summary.queryOptions(), subscribed: useIsFocused() });
  const { data } = summary;
  const retry = { label: t('common:retry'), onPress: () => void summary.refetch() };

  return (
    <TabScreen title={t('common:appName')}>
      <TodayHero today={data} />
      {!data && <ErrorNotice error={summary.error} action={retry} />}
      <ReviewEntry />
      <Section title={t('withWren')} action={data && <BalanceChip {...data.balance} />}>
        <PracticeCard kind="chat" />
        <PracticeCard kind="voice" />
        <PracticeCard kind="lessons" />
      </Section>
      <Section title={t('withPeople')}>
        <PracticeCard kind="partner" tag={t('free')} />
        <PracticeCard kind="rooms" tag={t('free')} />
      </Section>
    </TabScreen>
  );
}
