import { useTranslation } from 'react-i18next';

import type { Billing } from '@/lib/ports/billing';

import { usePurchase } from '../data/usePurchase';
import { BuyButton } from './BuyButton';

export function BuyPackButton({ billing, onBought }: { billing: Billing; onBought?: () => void }) {
  const { t } = useTranslation('billing');
  const purchase = usePurchase(billing, 'instant', onBought);
  return <BuyButton purchase={purchase} label={t('buyInstant')} />;
}
