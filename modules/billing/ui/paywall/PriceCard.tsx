import { secondsToMinutes } from 'date-fns/secondsToMinutes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { Text } from '@/components/Text';
import { space } from '@/config/theme';
import { PRODUCTS } from '@/domain/plans';
import { useFormat } from '@/hooks/useFormat';
import type { StoreProduct } from '@/lib/ports/billing';

import { Ticks } from './Ticks';

const ICONS = {
  instant: 'flash-outline',
  plus: 'star-outline',
  premium: 'diamond-outline',
} as const;

export function PriceCard({ product, children }: { product: StoreProduct; children: ReactNode }) {
  const { t } = useTranslation('billing');
  const format = useFormat();
  const { source, period, voiceSeconds, messages } = PRODUCTS[product.productId];
  const isPack = source === 'instant';
  const name = isPack ? t('products.instant') : t(`tiers.${source}`);
  const allowance = [
    t('paywall.minutes', { count: secondsToMinutes(voiceSeconds) }),
    t('messages', { count: messages }),
  ];

  return (
    <Card role="group" aria-label={name}>
      <View style={styles.head}>
        <IconTile icon={ICONS[source]} tone="plan" />
        <View style={styles.words}>
          <Text variant="subheading" headingLevel={isPack ? 2 : 3}>
            {name}
          </Text>
          <View style={styles.price}>
            <Text weight="bold" tone="plan">
              {format.money(product.amountMinor, product.currency)}
            </Text>
            <Text variant="small" tone="quiet">
              {isPack ? t('paywall.per.once') : t(`paywall.per.${period}`)}
            </Text>
          </View>
        </View>
      </View>
      <Ticks lines={isPack ? [...allowance, t('paywall.lastsAWeek')] : allowance} />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  head: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
  price: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.xs },
});
