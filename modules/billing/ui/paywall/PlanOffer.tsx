import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import { PRODUCTS, type PlanId } from '@/domain/plans';
import { useFormat } from '@/hooks/useFormat';
import type { Billing } from '@/lib/ports/billing';

import { usePurchase } from '../../data/usePurchase';
import { offerOf, type RunningPlan } from '../../logic/plan';
import { BuyButton } from '../BuyButton';

interface PlanOfferProps {
  billing: Billing;
  plan: PlanId;
  running: RunningPlan | null;
  onBought: () => void;
}

/** What choosing this plan would do, said before the learner pays. */
export function PlanOffer({ billing, plan, running, onBought }: PlanOfferProps) {
  const { t } = useTranslation('billing');
  const format = useFormat();
  const purchase = usePurchase(billing, plan, onBought);
  const offer = offerOf(plan, running);
  const tier = t(`tiers.${PRODUCTS[plan].source}`);
  const date = running ? format.date(running.endsAt) : '';
  const label = t(`paywall.offers.${offer}`, { tier, date });

  if (offer === 'current' || offer === 'next') {
    return <Notice tone="plan" icon="checkmark-outline" message={label} />;
  }
  return (
    <>
      <BuyButton purchase={purchase} label={label} />
      {offer !== 'subscribe' && (
        <Text centered variant="caption" tone="quiet">
          {t(`paywall.effects.${offer}`, { date })}
        </Text>
      )}
    </>
  );
}
