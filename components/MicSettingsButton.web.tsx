import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

/** A page cannot open its browser's settings, so this shows the way to them. */
export function MicSettingsButton() {
  const { t } = useTranslation('voice');
  const [isOpen, setOpen] = useState(false);

  return (
    <>
      <Button label={t('openSettings')} onPress={() => setOpen(true)} />
      <Sheet isOpen={isOpen} title={t('browserSettings.title')} onClose={() => setOpen(false)}>
        <Text>{t('browserSettings.steps')}</Text>
      </Sheet>
    </>
  );
}
