import { memo, useCallback, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Bubble } from '@/components/Bubble';
import { MessageList } from '@/components/MessageList';
import { space } from '@/config/theme';
import type { LangCode } from '@/domain/languages';
import { GrowingBubble, TranscriptRow } from '@/modules/tutor';

import type { Call } from '../logic/call';
import type { Exchange } from '../logic/exchanges';

type Row = { turnId: 'opener'; text: string } | Exchange;

const keyOf = ({ turnId }: Row) => turnId;
const isExchange = (row: Row) => 'said' in row;

export function Captions({ call: { store, lang }, opener }: { call: Call; opener: string }) {
  const exchanges = useStore(store, (state) => state.exchanges);
  const isThinking = useStore(store, (state) => state.phase.status === 'thinking');

  const rows = useMemo(
    (): Row[] => [{ turnId: 'opener', text: opener }, ...exchanges],
    [opener, exchanges]
  );
  const renderRow = useCallback(
    (row: Row) =>
      isExchange(row) ? (
        <ExchangeRow exchange={row} lang={lang} isAwaited={isThinking && row.stage === 'sent'} />
      ) : (
        <Bubble isOwn={false} text={row.text} lang={lang} />
      ),
    [lang, isThinking]
  );

  return <MessageList messages={rows} keyOf={keyOf} isOwn={isExchange} renderMessage={renderRow} />;
}

interface ExchangeRowProps {
  exchange: Exchange;
  lang: LangCode;
  isAwaited: boolean;
}

const ExchangeRow = memo(function ExchangeRow({ exchange, lang, isAwaited }: ExchangeRowProps) {
  const { said, reply, saved } = exchange;
  return (
    <View style={styles.exchange}>
      {saved?.map((line) => (
        <TranscriptRow key={line.id} line={line} lang={lang} />
      ))}
      {!saved && <Bubble isOwn text={said} lang={lang} />}
      {!saved && (reply !== '' || isAwaited) && <GrowingBubble text={reply} lang={lang} />}
    </View>
  );
});

const styles = StyleSheet.create({ exchange: { gap: space.lg } });
