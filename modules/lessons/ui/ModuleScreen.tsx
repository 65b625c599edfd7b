import { useLocalSearchParams, useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { EmptyState } from '@/components/ScreenStates';

import { useModule } from '../data/modules';
import { Player } from './player/Player';
import { Summary } from './summary/Summary';

/** The step that the server says the learner is at, or the summary after the last. */
export function ModuleScreen() {
  const { t } = useTranslation('lessons');
  const router = useRouter();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useModule(id);

  const module = query.data;
  const step = module?.steps[module.currentStep];
  if (module && step) return <Player key={step.id} module={module} step={step} />;
  if (module) return <Summary module={module} />;

  return (
    <Screen title={t('player.title')} backTo="/lessons">
      {query.isGone ? (
        <EmptyState
          icon="trash-outline"
          tone="neutral"
          title={t('gone.title')}
          message={t('gone.message')}
          action={{ label: t('gone.action'), onPress: () => router.dismissTo('/lessons') }}
        />
      ) : (
        <QueryView query={query}>{() => null}</QueryView>
      )}
    </Screen>
  );
}
