import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { MicSettingsButton } from '@/components/MicSettingsButton';

import type { Call } from '../logic/call';
import type { Obstacle } from '../logic/state';

/** The way past an obstacle, where trying again is not enough. */
export function Remedy({ call, obstacle }: { call: Call; obstacle: Obstacle }) {
  const { t } = useTranslation('voice');
  const router = useRouter();

  switch (obstacle) {
    case 'denied':
      return <MicSettingsButton />;
    case 'noVoice':
    case 'voiceFailed':
      return <Button label={t('useCaptions')} onPress={call.acceptCaptions} />;
    case 'noCredit':
      return <Button label={t('getMinutes')} onPress={() => router.push('/paywall')} />;
    default:
      return null;
  }
}
