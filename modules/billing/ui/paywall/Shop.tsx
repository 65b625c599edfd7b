import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView } from '@/components/QueryView';
import { Section } from '@/components/Section';
import { SegmentedSwitch } from '@/components/SegmentedSwitch';
import { Text } from '@/components/Text';
import { isPlan, PRODUCTS, type Period } from '@/domain/plans';
import { useGoBack } from '@/hooks/useGoBack';
import type { Billing, StoreProduct } from '@/lib/ports/billing';
import { trpc } from '@/state/server';

import { useStoreProducts, useStorePurchases } from '../../data/storePurchases';
import { runningPlan, type RunningPlan } from '../../logic/plan';
import { BuyPackButton } from '../BuyPackButton';
import { RestoreButton } from '../RestoreButton';
import { PlanOffer } from './PlanOffer';
import { PriceCard } from './PriceCard';

const PERIODS: Period[] = ['week', 'month'];

export function Shop({ billing }: { billing: Billing }) {
  const { t } = useTranslation('billing');
  const products = useStoreProducts(billing);
  const summary = useQuery(trpc.billing.summary.queryOptions());
  const inStore = useStorePurchases().data;
  const shop = {
    data: products.data &&
      summary.data && { products: products.data, running: runningPlan(summary.data, inStore) },
    error: products.error ?? summary.error,
    refetch: () => Promise.all([products.refetch(), summary.refetch()]),
  };

  return (
    <>
      <QueryView query={shop}>{(stock) => <Offers billing={billing} {...stock} />}</QueryView>
      <Text centered variant="caption" tone="quiet">
        {t('paywall.terms')}
      </Text>
      <RestoreButton billing={billing} />
    </>
  );
}

interface OffersProps {
  billing: Billing;
  products: StoreProduct[];
  running: RunningPlan | null;
}

function Offers({ billing, products, running }: OffersProps) {
  const { t } = useTranslation('billing');
  const buying = { billing, onBought: useGoBack('/subscription') };
  const [period, setPeriod] = useState<Period>(
    running ? PRODUCTS[running.product].period : 'month'
  );
  const pack = products.find(({ productId }) => !isPlan(productId));

  function renderPlan(product: StoreProduct) {
    const plan = product.productId;
    if (!isPlan(plan) || PRODUCTS[plan].period !== period) return null;
    return (
      <PriceCard key={plan} product={product}>
        <PlanOffer plan={plan} running={running} {...buying} />
      </PriceCard>
    );
  }

  return (
    <>
      {pack && (
        <PriceCard product={pack}>
          <BuyPackButton {...buying} />
        </PriceCard>
      )}
      <Section title={t('paywall.plans')}>
        <SegmentedSwitch
          label={t('paywall.period')}
          choices={PERIODS.map((value) => ({ value, label: t(`paywall.periods.${value}`) }))}
          value={period}
          onChange={setPeriod}
        />
        {products.map(renderPlan)}
      </Section>
    </>
  );
}
