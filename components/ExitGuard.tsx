import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState } from 'react';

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
  const navigation = useNavigation();
  const [heldExit, setHeldExit] = useState<NavigationAction>();
  usePreventRemove(isActive, ({ data }) => setHeldExit(data.action));

  function exit() {
    setHeldExit(undefined);
    if (heldExit) navigation.dispatch(heldExit);
  }

  return (
    <ConfirmDialog
      destructive
      isOpen={heldExit !== undefined}
      onConfirm={exit}
      onCancel={() => setHeldExit(undefined)}
      {...question}
    />
  );
}
