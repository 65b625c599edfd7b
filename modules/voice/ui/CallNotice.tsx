import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/Button';
import { ErrorNotice } from '@/components/ErrorNotice';
import { Notice } from '@/components/Notice';
import { space } from '@/config/theme';

import type { Call } from '../logic/call';
import type { Obstacle } from '../logic/state';
import { Remedy } from './Remedy';
import { useObstacleText } from './useObstacleText';

/** It scrolls, so that with large text it cannot push the controls off the screen. */
export function CallNotice({ call }: { call: Call }) {
  const notice = useNotice(call);
  if (!notice) return null;
  return (
    <ScrollView tabIndex={0} style={styles.frame} contentContainerStyle={styles.content}>
      {notice}
    </ScrollView>
  );
}

/** The one thing that the learner most needs to know in mid-call, if there is any. */
function useNotice(call: Call) {
  const { t } = useTranslation(['voice', 'common']);
  const phase = useStore(call.store, (state) => state.phase);
  const isLowOnCredit = useStore(call.store, (state) => state.credit?.isLow);
  const voice = useStore(call.store, (state) => state.voice);

  if (phase.status === 'blocked') return <ObstacleNotice call={call} obstacle={phase.obstacle} />;
  if (phase.status === 'failed') {
    const retry = { label: t('common:retry'), onPress: call.retry };
    return <ErrorNotice error={phase.error} action={retry} />;
  }
  if (phase.status === 'paused' && phase.cause === 'silence') {
    return <Notice message={t('notices.silence')} />;
  }
  if (isLowOnCredit) {
    return <Notice tone="warning" icon="time-outline" message={t('notices.lowCredit')} />;
  }
  return voice === 'fallback' && <Notice message={t('notices.deviceVoice')} />;
}

function ObstacleNotice({ call, obstacle }: { call: Call; obstacle: Obstacle }) {
  const { t } = useTranslation(['voice', 'common']);
  const router = useRouter();
  const { message } = useObstacleText(obstacle, call.lang);
  const retry = { label: t('common:retry'), onPress: call.retry };
  const cannotRecognise = obstacle === 'unknownLanguage' || obstacle === 'noRecogniser';

  return (
    <>
      <Notice tone="danger" message={message} action={retry} />
      <Remedy call={call} obstacle={obstacle} />
      {cannotRecognise && (
        <Button label={t('chatInstead')} onPress={() => router.replace('/chat')} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 0 },
  content: { gap: space.sm, paddingHorizontal: space.gutter, paddingVertical: space.sm },
});
