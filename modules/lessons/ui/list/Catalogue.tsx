import { FlashList } from '@shopify/flash-list';
import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { FeatureCard } from '@/components/FeatureCard';
import { Hero } from '@/components/Hero';
import { Text } from '@/components/Text';
import { space } from '@/config/theme';
import { useOfflineReason } from '@/hooks/useOfflineReason';
import type { ModuleSummary, Starter } from '@/schemas/lessons';

import { toEntries, type Entry } from '../../logic/catalogue';
import { LOOKS } from './looks';
import { ModuleCard } from './ModuleCard';

type OnStart = (choice: { starter: Starter; situation: string }) => void;

export function Catalogue({ modules, onStart }: { modules: ModuleSummary[]; onStart: OnStart }) {
  return (
    <FlashList
      tabIndex={0}
      data={toEntries(modules)}
      keyExtractor={({ id }) => id}
      getItemType={({ kind }) => kind}
      renderItem={({ item }) => (
        <View style={styles.row}>
          <EntryRow entry={item} onStart={onStart} />
        </View>
      )}
      // A new first module must not land above the visible part.
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={Invitation}
      contentContainerStyle={styles.content}
    />
  );
}

function Invitation() {
  const { t } = useTranslation('lessons');
  const router = useRouter();
  return (
    <Hero>
      <View style={styles.heroWords}>
        <Text variant="heading" tone="inverse" headingLevel={2}>
          {t('hero.title')}
        </Text>
        <Text variant="small" tone="inverse">
          {t('hero.message')}
        </Text>
      </View>
      <Button
        variant="inverse"
        icon="add-outline"
        label={t('create.title')}
        onPress={() => router.navigate('/lessons/new')}
      />
    </Hero>
  );
}

function EntryRow({ entry, onStart }: { entry: Entry; onStart: OnStart }) {
  const { t } = useTranslation('lessons');
  switch (entry.kind) {
    case 'heading':
      return (
        <Text variant="subheading" headingLevel={2} style={styles.heading}>
          {t(`sections.${entry.id}`)}
        </Text>
      );
    case 'module':
      return <ModuleCard module={entry.module} />;
    case 'starter':
      return <StarterCard starter={entry.id} onStart={onStart} />;
  }
}

function StarterCard({ starter, onStart }: { starter: Starter; onStart: OnStart }) {
  const { t } = useTranslation('lessons');
  const offlineReason = useOfflineReason();
  const situation = t(`starters.${starter}.title`);
  return (
    <FeatureCard
      title={situation}
      description={offlineReason ?? t(`starters.${starter}.description`)}
      disabled={offlineReason !== undefined}
      onPress={() => onStart({ starter, situation })}
      {...LOOKS[starter]}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: space.gutter },
  row: { paddingTop: space.md },
  heading: { paddingTop: space.sm },
  heroWords: { gap: space.xs },
});
