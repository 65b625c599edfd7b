import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { space } from '@/config/theme';
import { useFollowEnd } from '@/hooks/useFollowEnd';

const START_AT_NEWEST = { startRenderingFromBottom: true };

interface MessageListProps<Message> {
  /** Oldest first. */
  messages: readonly Message[];
  keyOf: (message: Message) => string;
  /** Keep it stable, so that only the messages that changed are drawn again. */
  renderMessage: (message: Message) => ReactElement;
  /** Sending a message of one's own returns the list to its end. */
  isOwn?: (message: Message) => boolean;
  onLoadOlder?: () => void;
  /** Above the oldest message. */
  header?: ReactElement;
  empty?: ReactElement;
}

/** Follows the newest message, unless the reader has scrolled back. */
export function MessageList<Message>(props: MessageListProps<Message>) {
  const { messages, keyOf, renderMessage, isOwn, onLoadOlder, header, empty } = props;
  const { t } = useTranslation('common');
  const list = useRef<FlashListRef<Message>>(null);
  const scrollToEnd = useCallback(
    () => list.current?.getNativeScrollRef()?.scrollToEnd({ animated: false }),
    []
  );
  const { follow, keepUp, onScroll } = useFollowEnd(scrollToEnd);

  const lastOwn = isOwn && messages.findLast(isOwn);
  const lastOwnKey = lastOwn === undefined ? undefined : keyOf(lastOwn);
  useEffect(() => {
    if (lastOwnKey !== undefined) follow();
  }, [lastOwnKey, follow]);

  const renderItem = useCallback<ListRenderItem<Message>>(
    ({ item }) => <View style={styles.row}>{renderMessage(item)}</View>,
    [renderMessage]
  );

  return (
    <View role="log" aria-label={t('messages')} onLayout={keepUp} style={styles.log}>
      {messages.length === 0 ? (
        empty
      ) : (
        <FlashList
          ref={list}
          tabIndex={0}
          data={messages}
          keyExtractor={keyOf}
          renderItem={renderItem}
          maintainVisibleContentPosition={START_AT_NEWEST}
          onScroll={onScroll}
          onContentSizeChange={keepUp}
          onStartReached={onLoadOlder}
          keyboardShouldPersistTaps="handled"
          ListHeaderComponent={header}
          ListHeaderComponentStyle={styles.row}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  log: { flex: 1 },
  row: { paddingHorizontal: space.gutter, paddingVertical: space.sm },
});
