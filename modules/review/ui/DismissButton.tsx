import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import type { MistakeSource } from '@/schemas/review';

import { useDismissal } from '../data/useDismissal';

interface DismissButtonProps {
  correctionId: string;
  source: MistakeSource;
  /** As far as the server knew when the correction was read. */
  dismissed?: boolean;
  onDismiss?: () => void;
}

/** "I was right", which takes a card out of Review and of the counts. It works offline. */
export function DismissButton({ correctionId, source, dismissed, onDismiss }: DismissButtonProps) {
  const { t } = useTranslation('review');
  const { isDismissed, dismiss } = useDismissal(correctionId);

  function press(): void {
    onDismiss?.();
    dismiss();
  }

  if (dismissed || isDismissed) {
    return <Notice tone="neutral" icon="remove-circle-outline" message={t('dismiss.done')} />;
  }
  const label = t(source === 'spoken' ? 'dismiss.didNotSay' : 'dismiss.wasRight');
  return <Button compact variant="plain" tone="neutral" label={label} onPress={press} />;
}
