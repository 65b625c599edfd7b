import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Avatar } from '@/components/Avatar';
import { Bubble } from '@/components/Bubble';
import { MessageList } from '@/components/MessageList';
import { RefusedMessage } from '@/components/RefusedMessage';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { space, TOUCH_TARGET } from '@/config/theme';
import type { LangCode } from '@/domain/languages';
import { useNameOf } from '@/hooks/useNameOf';
import { useProfile } from '@/hooks/useProfile';
import { Correctable } from '@/modules/review';
import type { Person } from '@/schemas/accounts';
import type { RoomMessage } from '@/schemas/rooms';

import type { ChatLine, RoomChat } from '../../logic/chat';

interface RoomLogProps {
  chat: RoomChat;
  roomId: string;
  lang: LangCode;
  /** Given where several people write. Each message then shows its author. */
  onChooseAuthor?: (person: Person) => void;
}

export function RoomLog({ chat, roomId, lang, onChooseAuthor }: RoomLogProps) {
  const { t } = useTranslation('rooms');
  const learnerId = useProfile().id;
  const lines = useStore(chat.lines);
  const senderIdOf = (line: ChatLine) => (line.status === 'delivered' ? line.sender.id : learnerId);

  const renderLine = useCallback(
    (line: ChatLine) => {
      const { text } = line;
      if (line.status !== 'delivered') {
        return (
          <Bubble isOwn text={text} lang={lang} footer={<Delivery line={line} chat={chat} />} />
        );
      }
      const isTheirs = line.sender.id !== learnerId;
      return (
        <Correctable chat={{ roomId }} seq={line.seq} text={text} lang={lang} isTheirs={isTheirs}>
          {isTheirs ? (
            <TheirLine message={line} lang={lang} onChooseAuthor={onChooseAuthor} />
          ) : (
            <Bubble isOwn text={text} lang={lang} />
          )}
        </Correctable>
      );
    },
    [chat, roomId, lang, learnerId, onChooseAuthor]
  );

  return (
    <MessageList
      messages={lines}
      keyOf={(line) => `${senderIdOf(line)}:${line.clientId}`}
      isOwn={(line) => senderIdOf(line) === learnerId}
      renderMessage={renderLine}
      empty={
        <Text centered variant="small" tone="quiet" style={styles.empty}>
          {t('chat.empty')}
        </Text>
      }
    />
  );
}

function TheirLine(props: Omit<RoomLogProps, 'chat' | 'roomId'> & { message: RoomMessage }) {
  const {
    message: { sender, text },
    lang,
    onChooseAuthor,
  } = props;
  const { t } = useTranslation('safety');
  const name = useNameOf()(sender);
  if (!onChooseAuthor) return <Bubble isOwn={false} text={text} lang={lang} />;

  return (
    <View style={styles.authored}>
      <Touchable
        aria-label={t('actionsFor', { name })}
        onPress={() => onChooseAuthor(sender)}
        style={styles.author}
      >
        <Avatar person={sender} size={32} />
      </Touchable>
      <View style={styles.words}>
        <Bubble isOwn={false} author={name} text={text} lang={lang} />
      </View>
    </View>
  );
}

function Delivery({ line, chat }: { line: Exclude<ChatLine, RoomMessage>; chat: RoomChat }) {
  const { t } = useTranslation('rooms');

  if (line.status === 'sending') {
    return (
      <Text variant="caption" tone="quiet">
        {t('chat.sending')}
      </Text>
    );
  }
  return (
    <RefusedMessage
      refusal={line.refusal}
      onDiscard={() => chat.discard(line.clientId)}
      onRetry={() => chat.send(line.text, line.clientId)}
    />
  );
}

const styles = StyleSheet.create({
  empty: { padding: space.xl },
  authored: { flexDirection: 'row', alignItems: 'flex-end' },
  author: { width: TOUCH_TARGET, height: TOUCH_TARGET, justifyContent: 'flex-end' },
  words: { flex: 1 },
});
