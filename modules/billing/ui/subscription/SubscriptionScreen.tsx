import { useQuery } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { Text } from '@/components/Text';
import { space } from '@/config/theme';
import { usePorts } from '@/lib/ports';
import type { BillingSummary, CreditGrant } from '@/schemas/billing';
import { trpc } from '@/state/server';

import { BuyPackButton } from '../BuyPackButton';
import { RestoreButton } from '../RestoreButton';
import { StoreNotice } from '../StoreNotice';
import { GrantCard } from './GrantCard';
import { PackPrice } from './PackPrice';
import { PlanHero } from './PlanHero';
import { RecentLines } from './RecentLines';
import { PaymentRow, UsageRow } from './rows';

export function SubscriptionScreen() {
  const { t } = useTranslation('billing');
  const query = useQuery(trpc.billing.summary.queryOptions());

  return (
    <Screen title={t('subscription.title')}>
      <QueryView query={query}>{(summary) => <Statement summary={summary} />}</QueryView>
    </Screen>
  );
}

function Statement({ summary }: { summary: BillingSummary }) {
  const { t } = useTranslation('billing');
  const { billing } = usePorts();
  const router = useRouter();
  const hasPlan = summary.entitlement.active;

  return (
    <>
      <PlanHero summary={summary} />
      <StoreNotice />
      {billing && (
        <View style={styles.actions}>
          <BuyPackButton billing={billing} />
          <PackPrice billing={billing} />
          <Button
            variant="outline"
            tone="plan"
            label={t('subscription.changePlan')}
            onPress={() => router.push('/paywall')}
          />
        </View>
      )}
      {summary.grants.length > 0 && <Grants grants={summary.grants} />}
      <RecentLines
        history="usage"
        rows={summary.usage.map((line) => (
          <UsageRow key={line.id} line={line} />
        ))}
      />
      <RecentLines
        history="payments"
        rows={summary.payments.map((payment) => (
          <PaymentRow key={payment.id} payment={payment} />
        ))}
      />
      {hasPlan && (
        <Text centered variant="caption" tone="quiet">
          {t('subscription.cancelInStore')}
        </Text>
      )}
      {billing && <RestoreButton billing={billing} />}
    </>
  );
}

function Grants({ grants }: { grants: CreditGrant[] }) {
  const { t } = useTranslation('billing');
  return (
    <Section title={t('subscription.credit')}>
      {grants.map((grant) => (
        <GrantCard key={grant.id} grant={grant} />
      ))}
      {grants.length > 1 && (
        <Text variant="caption" tone="quiet">
          {t('subscription.soonestFirst')}
        </Text>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  actions: { gap: space.md },
});
