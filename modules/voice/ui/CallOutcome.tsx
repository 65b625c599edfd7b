import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { useBalance } from '@/modules/billing';
import type { CallEnding } from '@/schemas/voice';

import type { Call } from '../logic/call';
import { Remedy } from './Remedy';

interface CallOutcomeProps {
  call: Call;
  reason: CallEnding;
  onRedial: () => void;
}

export function CallOutcome({ call, reason, onRedial }: CallOutcomeProps) {
  const { t } = useTranslation('voice');
  const router = useRouter();
  const savedId = useStore(call.store, (state) => (state.hasSavedTurn ? state.session?.id : null));
  const isOutOfCredit = useBalance()?.voiceSeconds === 0;

  return (
    <>
      <Notice tone={reason === 'hungUp' ? 'info' : 'warning'} message={t(`endings.${reason}`)} />
      {isOutOfCredit ? (
        <Remedy call={call} obstacle="noCredit" />
      ) : (
        <Button label={t('callAgain')} onPress={onRedial} />
      )}
      {savedId && (
        <Button
          variant="outline"
          label={t('seeSession')}
          onPress={() => router.replace(`/sessions/${savedId}`)}
        />
      )}
    </>
  );
}
