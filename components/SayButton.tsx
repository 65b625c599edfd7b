import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePorts } from '@/lib/ports';
import { recite, type LineToRecite, type Recital } from '@/lib/speech/recite';

import { IconButton } from './IconButton';
import { showToast } from './Toast';

const ICONS = {
  play: 'volume-high-outline',
  playSlowly: 'speedometer-outline',
  stop: 'stop-outline',
} as const;

type SayButtonProps = LineToRecite & { onPlay?: () => void };

/** Has Wren say a line, for free. A second press stops her, and so does leaving the screen. */
export function SayButton({ text, lang, isSlow, isPrivate, onPlay }: SayButtonProps) {
  const { t } = useTranslation(['voice', 'common']);
  const ports = usePorts();
  const [recital, setRecital] = useState<Recital | null>(null);
  useEffect(() => recital?.stop, [recital]);

  async function play(): Promise<void> {
    onPlay?.();
    const started = recite(ports, { text, lang, isSlow, isPrivate });
    setRecital(started);
    const outcome = await started.outcome;
    setRecital(null);
    if (outcome !== 'unheard') return;
    showToast(t('say.unheard', { language: t(`common:languages.${lang}`) }), 'danger');
  }

  const restingAction = isSlow ? 'playSlowly' : 'play';
  const action = recital ? 'stop' : restingAction;
  return (
    <IconButton
      variant="tinted"
      tone="brand"
      icon={ICONS[action]}
      label={t(`say.${action}`)}
      onPress={recital ? recital.stop : () => void play()}
    />
  );
}
