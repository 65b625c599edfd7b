import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PressableCard } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Text } from '@/components/Text';
import { space } from '@/config/theme';
import type { ModuleSummary } from '@/schemas/lessons';

import { percentComplete } from '../../logic/catalogue';
import { CompletionBar } from '../CompletionBar';
import { LOOKS } from './looks';

export function ModuleCard({ module }: { module: ModuleSummary }) {
  const { t } = useTranslation('lessons');
  const router = useRouter();

  return (
    <PressableCard style={styles.card} onPress={() => router.navigate(`/lessons/${module.id}`)}>
      <IconTile {...LOOKS[module.starter ?? 'typed']} />
      <View style={styles.words}>
        <Text weight="semibold" tone="heading" numberOfLines={3}>
          {module.situation}
        </Text>
        <Text variant="small" tone="quiet">
          {t('percentComplete', { percent: percentComplete(module) })}
        </Text>
        <View aria-hidden>
          <CompletionBar module={module} />
        </View>
      </View>
      <Icon name="chevron-forward-outline" tone="quiet" />
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1, gap: space.xs },
});
