import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { Section } from '@/components/Section';

const ROWS_SHOWN = 5;

interface RecentLinesProps {
  history: 'usage' | 'payments';
  rows: ReactElement[];
}

/** The newest rows of a history, and the way to the rest. */
export function RecentLines({ history, rows }: RecentLinesProps) {
  const { t } = useTranslation('billing');
  const router = useRouter();
  const title = t(`${history}.title`);

  return (
    <Section title={title}>
      <View role="group" aria-label={title}>
        <ListGroup>
          {rows.slice(0, ROWS_SHOWN)}
          {rows.length === 0 && (
            <ListRow title={t(`${history}.emptyTitle`)} subtitle={t(`${history}.emptyMessage`)} />
          )}
          {rows.length > ROWS_SHOWN && (
            <ListRow
              title={t(`${history}.all`)}
              onPress={() => router.push(`/subscription/${history}`)}
            />
          )}
        </ListGroup>
      </View>
    </Section>
  );
}
