import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/ConfirmDialog';
import { useUnsentCounts } from '@/state/sendQueues';
import { signOut } from '@/state/session';

interface SignOutDialogProps {
  isOpen: boolean;
  onCancel: () => void;
}

export function SignOutDialog({ isOpen, onCancel }: SignOutDialogProps) {
  const { t } = useTranslation('accounts');
  const { messages, reviewResults } = useUnsentCounts();
  const warnings = [
    messages > 0 && t('signOut.unsent', { count: messages }),
    reviewResults > 0 && t('signOut.unsentResults', { count: reviewResults }),
  ].filter(Boolean);
  const losesSomething = warnings.length > 0;

  return (
    <ConfirmDialog
      isOpen={isOpen}
      title={t('signOut.title')}
      message={losesSomething ? warnings.join('\n\n') : t('signOut.message')}
      confirmLabel={t('signOut.action')}
      destructive={losesSomething}
      onConfirm={signOut}
      onCancel={onCancel}
    />
  );
}
