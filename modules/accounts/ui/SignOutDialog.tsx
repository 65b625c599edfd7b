import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/ConfirmDialog';
import { signOut } from '@/state/session';

interface SignOutDialogProps {
  isOpen: boolean;
  unsentMessages?: number;
  onCancel: () => void;
}

export function SignOutDialog({ isOpen, unsentMessages = 0, onCancel }: SignOutDialogProps) {
  const { t } = useTranslation('accounts');
  const losesMessages = unsentMessages > 0;
  return (
    <ConfirmDialog
      isOpen={isOpen}
      title={t('signOut.title')}
      message={
        losesMessages ? t('signOut.unsent', { count: unsentMessages }) : t('signOut.message')
      }
      confirmLabel={t('signOut.action')}
      destructive={losesMessages}
      onConfirm={signOut}
      onCancel={onCancel}
    />
  );
}
