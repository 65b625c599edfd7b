import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from './ConfirmDialog';

/** Asks before Back, a swipe or Android's button throws unsaved changes away. */
export function DiscardGuard({ hasChanges }: { hasChanges: boolean }) {
  const { t } = useTranslation('common');
  const navigation = useNavigation();
  const [heldExit, setHeldExit] = useState<NavigationAction>();
  usePreventRemove(hasChanges, ({ data }) => setHeldExit(data.action));

  function discard() {
    setHeldExit(undefined);
    if (heldExit) navigation.dispatch(heldExit);
  }

  return (
    <ConfirmDialog
      destructive
      isOpen={heldExit !== undefined}
      title={t('discard.title')}
      message={t('discard.message')}
      confirmLabel={t('discard.confirm')}
      cancelLabel={t('discard.cancel')}
      onConfirm={discard}
      onCancel={() => setHeldExit(undefined)}
    />
  );
}
