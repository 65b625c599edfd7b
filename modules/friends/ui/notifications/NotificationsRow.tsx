import { useTranslation } from 'react-i18next';

import { ToggleRow } from '@/components/ToggleRow';
import { useOfflineReason } from '@/hooks/useOfflineReason';

import { useNotificationSetting } from '../../data/notifications';

export function NotificationsRow() {
  const { t } = useTranslation('friends');
  const offlineReason = useOfflineReason();
  const { isOn, isBarred, set } = useNotificationSetting();

  return (
    <ToggleRow
      icon="notifications-outline"
      tone="warning"
      title={t('notifications.title')}
      subtitle={
        offlineReason ?? t(isOn && isBarred ? 'notifications.mailOnly' : 'notifications.hint')
      }
      disabled={offlineReason !== undefined}
      value={isOn}
      onChange={set}
    />
  );
}
