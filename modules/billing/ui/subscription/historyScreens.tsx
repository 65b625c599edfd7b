import { useInfiniteQuery } from '@tanstack/react-query';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { EmptyState } from '@/components/ScreenStates';
import { BY_CURSOR } from '@/lib/api';
import { trpc } from '@/state/server';

import { PaymentRow, UsageRow } from './rows';

export function UsageScreen() {
  const query = useInfiniteQuery(trpc.billing.usage.infiniteQueryOptions({}, BY_CURSOR));
  return <AllLines history="usage" query={query} renderItem={(line) => <UsageRow line={line} />} />;
}

export function PaymentsScreen() {
  const query = useInfiniteQuery(trpc.billing.payments.infiniteQueryOptions({}, BY_CURSOR));
  return (
    <AllLines
      history="payments"
      query={query}
      renderItem={(payment) => <PaymentRow payment={payment} />}
    />
  );
}

type AllLinesProps<Line> = Pick<ComponentProps<typeof PagedList<Line>>, 'query' | 'renderItem'> & {
  history: 'usage' | 'payments';
};

function AllLines<Line extends { id: string }>({
  history,
  query,
  renderItem,
}: AllLinesProps<Line>) {
  const { t } = useTranslation('billing');

  return (
    <Screen title={t(`${history}.title`)} backTo="/subscription" scroll={false}>
      <PagedList
        query={query}
        keyOf={(line) => line.id}
        renderItem={(line) => <Card style={styles.card}>{renderItem(line)}</Card>}
        empty={
          <EmptyState
            icon="receipt-outline"
            tone="plan"
            title={t(`${history}.emptyTitle`)}
            message={t(`${history}.emptyMessage`)}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
});
