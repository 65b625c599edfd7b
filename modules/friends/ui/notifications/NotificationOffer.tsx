import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import * as z from 'zod';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { space } from '@/config/theme';
import { storedValue, useStoredValue } from '@/state/accountStorage';
import { useConnectivity } from '@/state/connectivity';

import { useNotificationSetting } from '../../data/notifications';

const wasAnswered = storedValue('friends.notificationOfferAnswered', z.boolean(), false);

export function useIsOfferDue(): boolean {
  const { isOn, isBarred } = useNotificationSetting();
  const isOffline = useConnectivity() === 'offline';
  return !useStoredValue(wasAnswered) && !isOffline && (!isOn || isBarred);
}

/** Our own question comes before the device's, which can be put only once. */
export function NotificationOffer() {
  const { t } = useTranslation('friends');
  const setting = useNotificationSetting();
  const close = () => void wasAnswered.set(true);

  function turnOn() {
    setting.set(true);
    close();
  }

  return (
    <Card style={styles.card}>
      <ListRow
        icon="notifications-outline"
        tone="warning"
        title={t('notifications.offerTitle')}
        subtitle={t('notifications.offerMessage')}
      />
      <View style={styles.answers}>
        <Button
          compact
          variant="plain"
          tone="neutral"
          label={t('notifications.notNow')}
          onPress={close}
        />
        <Button compact variant="tinted" label={t('notifications.turnOn')} onPress={turnOn} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  answers: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: space.sm,
    padding: space.md,
    paddingTop: 0,
  },
});
