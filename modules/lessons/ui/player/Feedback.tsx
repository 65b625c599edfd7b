import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { space } from '@/config/theme';
import { useFeedbackAnnouncement } from '@/hooks/useAnnouncement';
import { TranscriptRow } from '@/modules/tutor';
import type { Attempt } from '@/schemas/lessons';

import { ModelAnswer, type StepProps } from '../ModelAnswer';
import { OnwardButton } from './OnwardButton';
import { StepPage } from './StepPage';

const VERDICT_LOOKS = {
  right: { tone: 'brand', icon: 'checkmark-circle-outline' },
  almost: { tone: 'info', icon: 'checkmark-outline' },
  missed: { tone: 'warning', icon: 'refresh-outline' },
  unchecked: { tone: 'warning', icon: 'help-circle-outline' },
} as const;

export function Feedback({ onTryAgain, ...place }: StepProps & { onTryAgain: () => void }) {
  const { t } = useTranslation('lessons');
  const { lang } = place.module;
  const attempt = place.step.attempts.at(-1);
  const isSettled = place.step.target !== undefined;

  const footer = (
    <>
      {attempt && <VerdictNotice attempt={attempt} />}
      <View style={styles.actions}>
        <Button
          variant={isSettled ? 'outline' : 'solid'}
          label={t(attempt ? 'player.tryAgain' : 'player.tryIt')}
          onPress={onTryAgain}
          style={styles.action}
        />
        <OnwardButton variant={isSettled ? 'solid' : 'outline'} style={styles.action} {...place} />
      </View>
    </>
  );

  // After a miss the model answer comes first, so that a reveal never lands below the fold.
  return (
    <StepPage footer={footer} {...place}>
      {attempt?.verdict === 'missed' && <ModelAnswer {...place} />}
      {attempt && <TranscriptRow line={attempt.learnerLine} lang={lang} />}
      {attempt && <TranscriptRow line={attempt.tutorLine} lang={lang} />}
      {attempt?.verdict !== 'missed' && <ModelAnswer {...place} />}
    </StepPage>
  );
}

function VerdictNotice({ attempt }: { attempt: Attempt }) {
  const { t } = useTranslation('lessons');
  const verdict = attempt.learnerLine.checked ? attempt.verdict : 'unchecked';
  const message = t(`verdicts.${verdict}`);
  useFeedbackAnnouncement(message, attempt.learnerLine.corrections);
  return <Notice message={message} {...VERDICT_LOOKS[verdict]} />;
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  action: { flexGrow: 1 },
});
