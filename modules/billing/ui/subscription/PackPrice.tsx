import { secondsToMinutes } from 'date-fns/secondsToMinutes';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/Text';
import { PRODUCTS } from '@/domain/plans';
import { useFormat } from '@/hooks/useFormat';
import type { Billing } from '@/lib/ports/billing';

import { useStoreProducts } from '../../data/storePurchases';

export function PackPrice({ billing }: { billing: Billing }) {
  const { t } = useTranslation('billing');
  const format = useFormat();
  const pack = useStoreProducts(billing).data?.find(({ productId }) => productId === 'instant');

  if (!pack) return null;
  return (
    <Text centered variant="caption" tone="quiet">
      {t('subscription.packPrice', {
        price: format.money(pack.amountMinor, pack.currency),
        minutes: secondsToMinutes(PRODUCTS.instant.voiceSeconds),
        messages: PRODUCTS.instant.messages,
      })}
    </Text>
  );
}
