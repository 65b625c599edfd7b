import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MicSettingsButton } from '@/components/MicSettingsButton';
import { Notice } from '@/components/Notice';
import { useProfile } from '@/hooks/useProfile';

import { useSound } from '../../data/useVisit';
import { microphoneProblemOf } from '../../logic/sound';
import type { Presence } from '../../logic/visit';

/** The most pressing thing that keeps the learner from talking, if there is one. */
export function RoomNotice({ presence: { status, audio } }: { presence: Presence }) {
  const { t } = useTranslation(['rooms', 'safety', 'common']);
  const isAccountMuted = useProfile().isMuted;
  const isInterrupted = useSound(audio, (sound) => sound.status === 'interrupted');
  const microphoneProblem = useSound(audio, microphoneProblemOf);
  const [hasRetried, setHasRetried] = useState(false);

  function retry() {
    setHasRetried(true);
    void audio?.retry();
  }

  if (status === 'reconnecting') {
    return <Notice tone="warning" icon="sync-outline" message={t('notices.reconnecting')} />;
  }
  if (isInterrupted) {
    return (
      <Notice
        tone="warning"
        icon="volume-mute-outline"
        message={t('notices.interrupted')}
        action={{ label: t('notices.resume'), onPress: retry }}
      />
    );
  }
  if (isAccountMuted) return <Notice tone="warning" message={t('safety:refusals.muted')} />;
  if (!microphoneProblem) return null;
  return (
    <>
      <Notice
        tone="warning"
        icon="mic-off-outline"
        message={t(`notices.microphone.${microphoneProblem}`)}
        action={{ label: t('common:retry'), onPress: retry }}
      />
      {/* A second refusal comes without a question, so only the settings can undo it. */}
      {microphoneProblem === 'denied' && hasRetried && <MicSettingsButton />}
    </>
  );
}
