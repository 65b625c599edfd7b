import { memo, useCallback, useEffect, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Bubble } from '@/components/Bubble';
import { MessageList } from '@/components/MessageList';
import { space } from '@/config/theme';
import type { LangCode } from '@/domain/languages';
import { useFeedbackAnnouncement } from '@/hooks/useAnnouncement';
import { stopReciting } from '@/lib/speech/recite';
import { GrowingBubble, TranscriptRow, WrenBubble } from '@/modules/tutor';

import type { Call } from '../logic/call';
import type { Exchange } from '../logic/exchanges';
import { isUnderWay } from '../logic/state';

type Row = { turnId: 'opener'; text: string } | Exchange;

const keyOf = ({ turnId }: Row) => turnId;
const isExchange = (row: Row) => 'said' in row;

interface CaptionsProps {
  call: Call;
  session: { id: string; opener: string };
}

export function Captions({ call: { store, lang, pause }, session: { id, opener } }: CaptionsProps) {
  const exchanges = useStore(store, (state) => state.exchanges);
  const isThinking = useStore(store, (state) => state.phase.status === 'thinking');
  // Help is free, so the meter stops for it.
  const onConsult = useCallback(() => pause('learner'), [pause]);
  const isLive = useStore(store, (state) => isUnderWay(state.phase));
  useEffect(() => {
    if (isLive) stopReciting();
  }, [isLive]);

  // A screen reader need not repeat what Wren says aloud.
  const isSilent = useStore(store, (state) => state.voice === 'captions');
  const [learnerLine, answer] = exchanges.findLast(({ saved }) => saved)?.saved ?? [];
  useFeedbackAnnouncement(
    isSilent ? (answer?.text ?? opener) : undefined,
    learnerLine?.corrections
  );

  const rows = useMemo(
    (): Row[] => [{ turnId: 'opener', text: opener }, ...exchanges],
    [opener, exchanges]
  );
  const renderRow = useCallback(
    (row: Row) =>
      isExchange(row) ? (
        <ExchangeRow
          exchange={row}
          lang={lang}
          isAwaited={isThinking && row.stage === 'sent'}
          onConsult={onConsult}
        />
      ) : (
        <WrenBubble lineId={id} text={row.text} lang={lang} onConsult={onConsult} />
      ),
    [id, lang, isThinking, onConsult]
  );

  return <MessageList messages={rows} keyOf={keyOf} isOwn={isExchange} renderMessage={renderRow} />;
}

interface ExchangeRowProps {
  exchange: Exchange;
  lang: LangCode;
  isAwaited: boolean;
  onConsult: () => void;
}

const ExchangeRow = memo(function ExchangeRow(props: ExchangeRowProps) {
  const { exchange, lang, isAwaited, onConsult } = props;
  const { said, reply, saved } = exchange;
  return (
    <View style={styles.exchange}>
      {saved?.map((line) => (
        <TranscriptRow key={line.id} line={line} lang={lang} onConsult={onConsult} />
      ))}
      {!saved && <Bubble isOwn text={said} lang={lang} />}
      {!saved && (reply !== '' || isAwaited) && <GrowingBubble text={reply} lang={lang} />}
    </View>
  );
});

const styles = StyleSheet.create({ exchange: { gap: space.lg } });
