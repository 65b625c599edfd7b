import { useTranslation } from 'react-i18next';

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
  const onPress = () => void audio?.retry();

  if (status === 'reconnecting') {
    return <Notice tone="warning" icon="sync-outline" message={t('notices.reconnecting')} />;
  }
  if (isInterrupted) {
    return (
      <Notice
        tone="warning"
        icon="volume-mute-outline"
        message={t('notices.interrupted')}
        action={{ label: t('notices.resume'), onPress }}
      />
    );
  }
  if (isAccountMuted) return <Notice tone="warning" message={t('safety:refusals.muted')} />;
  if (!microphoneProblem) return null;
  return (
    <Notice
      tone="warning"
      icon="mic-off-outline"
      message={t(`notices.microphone.${microphoneProblem}`)}
      action={{ label: t('common:retry'), onPress }}
    />
  );
}
