import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { ProgressBar } from '@/components/ProgressBar';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { space } from '@/config/theme';
import { useFormat } from '@/hooks/useFormat';
import type { CreditGrant } from '@/schemas/billing';

export function GrantCard({ grant }: { grant: CreditGrant }) {
  const { t } = useTranslation('billing');
  const format = useFormat();
  const name = t(`products.${grant.product}`);
  const secondsLeft = grant.voiceSeconds - grant.usedSeconds;
  const messagesLeft = grant.messages - grant.usedMessages;

  return (
    <Card role="group" aria-label={name}>
      <View style={styles.head}>
        <Text weight="semibold" headingLevel={3} style={styles.name}>
          {name}
        </Text>
        {!grant.hasStarted && (
          <Tag
            tone="plan"
            label={t('subscription.starts', { date: format.dateTime(grant.validFrom) })}
          />
        )}
        <Tag label={t('subscription.expires', { date: format.dateTime(grant.expiresAt) })} />
      </View>
      <Gauge
        fraction={secondsLeft / grant.voiceSeconds}
        label={t('subscription.timeLeft', {
          left: format.timer(secondsLeft),
          total: format.timer(grant.voiceSeconds),
        })}
      />
      <Gauge
        fraction={messagesLeft / grant.messages}
        label={t('subscription.messagesOf', { left: messagesLeft, count: grant.messages })}
      />
    </Card>
  );
}

function Gauge({ fraction, label }: { fraction: number; label: string }) {
  return (
    <View style={styles.gauge}>
      <Text variant="small">{label}</Text>
      <ProgressBar fraction={fraction} label={label} />
    </View>
  );
}

const styles = StyleSheet.create({
  head: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  name: { flexGrow: 1, flexShrink: 1 },
  gauge: { gap: space.xs },
});
