import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { QueryView } from '@/components/QueryView';
import { TabScreen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { MistakeSection } from '@/modules/review';
import { trpc } from '@/state/server';

import { BadgeTile } from './BadgeTile';
import { Figures } from './Figures';
import { HoursChart } from './HoursChart';
import { StreakHero } from './StreakHero';
import { TileGrid } from './TileGrid';

export function ProgressScreen() {
  const { t } = useTranslation('progress');
  // A tab stays mounted under a call, each second of which would fetch these again.
  const subscribed = useIsFocused();
  // Asked for side by side, so that they travel in one request.
  const query = useQuery({ ...trpc.progress.summary.queryOptions(), subscribed });
  const mistakes = useQuery({ ...trpc.review.figures.queryOptions(), subscribed });

  return (
    <TabScreen title={t('title')}>
      <QueryView query={query}>
        {(summary) => (
          <>
            <StreakHero summary={summary} />
            <Figures summary={summary} />
            <Section title={t('chart.title')}>
              <HoursChart weeks={summary.weeks} />
            </Section>
            <MistakeSection query={mistakes} />
            <Section title={t('badges.title')}>
              <TileGrid>
                {summary.badges.map((badge) => (
                  <BadgeTile key={badge.code} badge={badge} />
                ))}
              </TileGrid>
            </Section>
          </>
        )}
      </QueryView>
    </TabScreen>
  );
}
