import { useKeepAwake } from 'expo-keep-awake';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Screen } from '@/components/Screen';
import { NATIVE_NAMES } from '@/domain/languages';
import { useProfile } from '@/hooks/useProfile';
import type { Course } from '@/schemas/accounts';

import { useCall } from '../data/useCall';
import { isUnderWay } from '../logic/state';
import { BeforeCall } from './BeforeCall';
import { CallControls } from './CallControls';
import { CallNotice } from './CallNotice';
import { CallOutcome } from './CallOutcome';
import { Captions } from './Captions';
import { HintSheet } from './HintSheet';
import { TimeLeft } from './TimeLeft';
import { useCallExits } from './useCallExits';

/** `/voice?lang=es&situation=at+the+doctor` sets the language and scene for the call. */
export default function VoicePracticeScreen() {
  const { learning, activeLang } = useProfile();
  const { lang: callLang = activeLang } = useLocalSearchParams<{ lang?: string }>();
  // A change of language on another device must not reach into a call.
  const [course] = useState(learning.find(({ lang }) => lang === callLang) ?? learning[0]);
  const [callCount, setCallCount] = useState(0);

  if (!course) return null;
  return <CallView key={callCount} course={course} onRedial={() => setCallCount(callCount + 1)} />;
}

function CallView({ course, onRedial }: { course: Course; onRedial: () => void }) {
  const { t } = useTranslation('voice');
  const { situation } = useLocalSearchParams<{ situation?: string }>();
  const call = useCall(course, situation);
  const phase = useStore(call.store, (state) => state.phase);
  const session = useStore(call.store, (state) => state.session);
  useCallExits(call);

  const isHeldUp = ['preparing', 'blocked', 'failed'].includes(phase.status);
  const controls = (session !== null || !isHeldUp) && <CallControls call={call} />;
  const outcome = phase.status === 'ended' && (
    <CallOutcome call={call} reason={phase.reason} onRedial={onRedial} />
  );

  return (
    <Screen
      title={t('title')}
      subtitle={`${NATIVE_NAMES[course.lang]} · ${course.level}`}
      right={<TimeLeft call={call} />}
      scroll={!session}
      footer={outcome || controls}
    >
      {session ? <Captions call={call} session={session} /> : <BeforeCall call={call} />}
      {session && phase.status !== 'ended' && <CallNotice call={call} />}
      {session && <HintSheet call={call} sessionId={session.id} />}
      {isUnderWay(phase) && <KeepScreenOn />}
    </Screen>
  );
}

// Nobody touches the screen in a hands-free call, and its locking would pause the call.
function KeepScreenOn() {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}
