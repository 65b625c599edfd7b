import { useHeldExit } from '@/hooks/useHeldExit';

import { ConfirmDialog } from './ConfirmDialog';

interface ExitGuardProps {
  isActive: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
}

/** Asks before Back, a swipe or Android's button closes the screen that it is on. */
export function ExitGuard({ isActive, ...question }: ExitGuardProps) {
  const { isHeld, leave, stay } = useHeldExit(isActive);
  return (
    <ConfirmDialog destructive isOpen={isHeld} onConfirm={leave} onCancel={stay} {...question} />
  );
}
