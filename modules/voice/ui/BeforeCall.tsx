import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/Button';
import type { IconName } from '@/components/Icon';
import { EmptyState, ErrorState, LoadingState } from '@/components/ScreenStates';
import { space } from '@/config/theme';

import type { Call } from '../logic/call';
import type { Obstacle } from '../logic/state';
import { Remedy } from './Remedy';
import { useObstacleText } from './useObstacleText';

const ICONS: Partial<Record<Obstacle, IconName>> = {
  noVoice: 'volume-mute-outline',
  noCredit: 'time-outline',
};

export function BeforeCall({ call }: { call: Call }) {
  const { t } = useTranslation('voice');
  const phase = useStore(call.store, (state) => state.phase);

  switch (phase.status) {
    case 'preparing':
      return <LoadingState />;
    case 'failed':
      return <ErrorState error={phase.error} onRetry={call.retry} />;
    case 'blocked':
      return <Blocked call={call} obstacle={phase.obstacle} />;
    default:
      return (
        <EmptyState icon="call-outline" title={t('intro.title')} message={t('intro.message')} />
      );
  }
}

function Blocked({ call, obstacle }: { call: Call; obstacle: Obstacle }) {
  const { t } = useTranslation(['voice', 'common']);
  const router = useRouter();
  const text = useObstacleText(obstacle, call.lang);

  return (
    <EmptyState icon={ICONS[obstacle] ?? 'mic-off-outline'} tone="warning" {...text}>
      <View style={styles.ways}>
        <Remedy call={call} obstacle={obstacle} />
        <Button variant="outline" label={t('common:retry')} onPress={call.retry} />
        <Button variant="plain" label={t('chatInstead')} onPress={() => router.replace('/chat')} />
      </View>
    </EmptyState>
  );
}

const styles = StyleSheet.create({ ways: { gap: space.sm, width: '100%', maxWidth: 320 } });
