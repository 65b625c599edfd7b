import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { space } from '@/config/theme';
import { useFormat } from '@/hooks/useFormat';
import type { Payment, UsageLine } from '@/schemas/billing';

export function UsageRow({ line }: { line: UsageLine }) {
  const { t } = useTranslation(['billing', 'common']);
  const format = useFormat();
  const { kind, lang, product, voiceSeconds, messages, at } = line;

  return (
    <StatementRow
      title={[t(`usage.kinds.${kind}`), t(`common:languages.${lang}`)].join(' · ')}
      detail={[format.dateTime(at), t(`products.${product}`)].join(' · ')}
    >
      {voiceSeconds > 0 && <Amount>{t('time', { time: format.timer(voiceSeconds) })}</Amount>}
      {messages > 0 && <Amount>{t('messages', { count: messages })}</Amount>}
    </StatementRow>
  );
}

export function PaymentRow({ payment }: { payment: Payment }) {
  const { t } = useTranslation('billing');
  const format = useFormat();

  return (
    <StatementRow title={t(`products.${payment.product}`)} detail={format.date(payment.at)}>
      <Amount>{format.money(payment.amountMinor, payment.currency)}</Amount>
    </StatementRow>
  );
}

interface StatementRowProps {
  title: string;
  detail: string;
  /** The amounts, which drop below the title when both do not fit. */
  children: ReactNode;
}

function StatementRow({ title, detail, children }: StatementRowProps) {
  return (
    <View style={styles.row}>
      <View style={styles.firstLine}>
        <Text weight="medium" tone="heading" style={styles.title}>
          {title}
        </Text>
        {children}
      </View>
      <Text variant="small" tone="quiet">
        {detail}
      </Text>
    </View>
  );
}

function Amount({ children }: { children: string }) {
  return (
    <Text variant="small" weight="semibold" tone="heading">
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  row: { gap: 2, paddingHorizontal: space.lg, paddingVertical: space.md },
  firstLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.md },
  title: { flexGrow: 1, flexShrink: 1 },
});
