import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/ScreenStates';
import { SegmentedSwitch } from '@/components/SegmentedSwitch';
import { space } from '@/config/theme';
import { WrenCorrection } from '@/modules/review';
import { TranscriptRow } from '@/modules/tutor';
import type { Transcript } from '@/schemas/tutor';

import { correctionsIn } from '../logic/corrections';
import { SessionFacts } from './SessionFacts';

const PARTS = ['transcript', 'corrections'] as const;
type Part = (typeof PARTS)[number];

export function SessionContents({ transcript }: { transcript: Transcript }) {
  const { messages, lang } = transcript;
  const { t } = useTranslation('history');
  const corrections = useMemo(() => correctionsIn(messages), [messages]);
  const counted = corrections.filter(({ dismissed }) => !dismissed);
  const [part, setPart] = useState<Part>('transcript');

  const noCorrections = (
    <EmptyState
      icon="checkmark-done-outline"
      title={t('noCorrections.title')}
      message={t('noCorrections.message')}
      action={{ label: t('noCorrections.action'), onPress: () => setPart('transcript') }}
    />
  );

  return (
    <>
      <View style={styles.head}>
        <SessionFacts session={transcript} correctionCount={counted.length} />
        <SegmentedSwitch
          label={t('detail.show')}
          choices={PARTS.map((value) => ({ value, label: t(`detail.${value}`) }))}
          value={part}
          onChange={setPart}
        />
      </View>
      {part === 'transcript' && (
        <Rows
          items={messages}
          draw={(line) => <TranscriptRow showsTask line={line} lang={lang} />}
        />
      )}
      {part === 'corrections' && (
        <Rows
          items={corrections}
          draw={(card) => <WrenCorrection lang={lang} {...card} />}
          empty={noCorrections}
        />
      )}
    </>
  );
}

interface RowsProps<Item> {
  items: Item[];
  draw: (item: Item) => ReactElement;
  empty?: ReactElement;
}

function Rows<Item extends { id: string }>({ items, draw, empty }: RowsProps<Item>) {
  return (
    <FlashList
      tabIndex={0}
      data={items}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <View style={styles.row}>{draw(item)}</View>}
      ListEmptyComponent={empty}
      contentContainerStyle={styles.rows}
    />
  );
}

const styles = StyleSheet.create({
  head: { gap: space.md, padding: space.gutter, paddingBottom: space.sm },
  rows: { paddingBottom: space.md },
  row: { paddingHorizontal: space.gutter, paddingVertical: space.sm },
});
