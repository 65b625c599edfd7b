import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Hero } from '@/components/Hero';
import { HeroFigures } from '@/components/HeroFigures';
import { Text } from '@/components/Text';
import { useFormat } from '@/hooks/useFormat';
import type { BillingSummary } from '@/schemas/billing';

import { useStorePurchases } from '../../data/storePurchases';
import { runningPlan } from '../../logic/plan';

function usePlanOutlook(summary: BillingSummary): string | undefined {
  const { t } = useTranslation('billing');
  const format = useFormat();
  const running = runningPlan(summary, useStorePurchases().data);
  const { entitlement } = summary;

  if (running) {
    const date = format.date(running.endsAt);
    if (running.next === null) return t('subscription.ends', { date });
    if (running.next === running.product) return t('subscription.renews', { date });
    return t('subscription.renewsAs', { date, product: t(`products.${running.next}`) });
  }
  if (entitlement.active || !entitlement.lapsed) return undefined;

  const { product, at } = entitlement.lapsed;
  return t('subscription.lapsed', { date: format.date(at), product: t(`products.${product}`) });
}

export function PlanHero({ summary }: { summary: BillingSummary }) {
  const { t } = useTranslation('billing');
  const format = useFormat();
  const outlook = usePlanOutlook(summary);
  const { entitlement, voiceSeconds, messages } = summary;

  return (
    <Hero gradient="violet">
      <View role="group" aria-label={t('subscription.currentPlan')}>
        <Text variant="small" tone="inverse">
          {t('subscription.currentPlan')}
        </Text>
        <Text variant="title" tone="inverse" headingLevel={2}>
          {entitlement.active ? t(`products.${entitlement.product}`) : t('subscription.noPlan')}
        </Text>
        {outlook !== undefined && <Text tone="inverse">{outlook}</Text>}
      </View>
      <HeroFigures
        figures={[
          {
            icon: 'mic-outline',
            label: t('subscription.callsLeft'),
            value: t('time', { time: format.timer(voiceSeconds) }),
          },
          {
            icon: 'chatbubble-outline',
            label: t('subscription.messagesLeft'),
            value: format.number(messages),
          },
        ]}
      />
    </Hero>
  );
}
