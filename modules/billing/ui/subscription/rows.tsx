import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { useFormat } from '@/hooks/useFormat';
import type { Payment, UsageLine } from '@/schemas/billing';

export function UsageRow({ line }: { line: UsageLine }) {
  const { t } = useTranslation(['billing', 'common']);
  const format = useFormat();
  const { kind, lang, product, voiceSeconds, messages, at } = line;

  return (
    <ListRow
      title={t('usage.what', {
        kind: t(`usage.kinds.${kind}`),
        language: t(`common:languages.${lang}`),
      })}
      subtitle={t('usage.whence', { date: format.dateTime(at), product: t(`products.${product}`) })}
      trailing={
        <View style={styles.amounts}>
          {voiceSeconds > 0 && <Amount>{t('time', { time: format.timer(voiceSeconds) })}</Amount>}
          {messages > 0 && <Amount>{t('messages', { count: messages })}</Amount>}
        </View>
      }
    />
  );
}

export function PaymentRow({ payment }: { payment: Payment }) {
  const { t } = useTranslation('billing');
  const format = useFormat();

  return (
    <ListRow
      title={t(`products.${payment.product}`)}
      subtitle={format.date(payment.at)}
      trailing={<Amount>{format.money(payment.amountMinor, payment.currency)}</Amount>}
    />
  );
}

function Amount({ children }: { children: string }) {
  return (
    <Text variant="small" weight="semibold" tone="heading" style={styles.amount}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  amounts: { maxWidth: '50%' },
  amount: { textAlign: 'right' },
});
