import { openSettings } from 'expo-linking';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';

export function MicSettingsButton() {
  const { t } = useTranslation('voice');
  return <Button label={t('openSettings')} onPress={() => void openSettings()} />;
}
