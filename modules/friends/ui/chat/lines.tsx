import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Bubble } from '@/components/Bubble';
import { Icon } from '@/components/Icon';
import { RefusedMessage } from '@/components/RefusedMessage';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { space } from '@/config/theme';
import { useFormat } from '@/hooks/useFormat';
import { Correctable } from '@/modules/review';

import { outbox } from '../../data/outbox';
import type { ChatLine } from '../../logic/chat';
import type { QueuedMessage } from '../../logic/outbox';
import { useScriptLang } from '../useScriptLang';

const STATE_LOOKS = {
  waiting: { icon: 'time-outline', tone: 'quiet' },
  sent: { icon: 'checkmark-outline', tone: 'quiet' },
  read: { icon: 'checkmark-done-outline', tone: 'brand' },
  refused: { icon: 'alert-circle-outline', tone: 'danger' },
} as const;

function Footnote({ sentAt, state }: { sentAt?: string; state?: keyof typeof STATE_LOOKS }) {
  const { t } = useTranslation('friends');
  const format = useFormat();
  return (
    <View style={styles.footnote}>
      {sentAt && (
        <Text variant="caption" tone="quiet">
          {format.time(sentAt)}
        </Text>
      )}
      {state && (
        <>
          <Icon name={STATE_LOOKS[state].icon} tone={STATE_LOOKS[state].tone} size={14} />
          <Text variant="caption" tone={STATE_LOOKS[state].tone}>
            {t(`chat.states.${state}`)}
          </Text>
        </>
      )}
    </View>
  );
}

interface StoredLineProps {
  line: Extract<ChatLine, { kind: 'stored' }>;
  isErased: boolean;
}

export function StoredLine({
  line: { message, isOwn, isRead, startsDay },
  isErased,
}: StoredLineProps) {
  const { t } = useTranslation('friends');
  const format = useFormat();
  const text = isErased ? t('chat.erased') : message.text;
  const lang = useScriptLang(text);
  const state = isRead ? 'read' : 'sent';
  const chat = { userId: isOwn ? message.toId : message.fromId };

  return (
    <>
      {startsDay && (
        <View style={styles.divider}>
          <Tag label={format.day(message.sentAt)} />
        </View>
      )}
      <Correctable
        chat={chat}
        seq={message.seq}
        text={text}
        lang={lang}
        isTheirs={!isOwn && !isErased}
      >
        <Bubble
          isOwn={isOwn}
          text={text}
          lang={lang}
          footer={<Footnote sentAt={message.sentAt} state={isOwn ? state : undefined} />}
        />
      </Correctable>
    </>
  );
}

export function QueuedLine({ message }: { message: QueuedMessage }) {
  const { clientId, text, refusal } = message;
  const footer = (
    <>
      <Footnote state={refusal ? 'refused' : 'waiting'} />
      {refusal && (
        <RefusedMessage
          refusal={refusal}
          onDiscard={() => outbox.remove(clientId)}
          onRetry={() => void outbox.add(message)}
        />
      )}
    </>
  );
  return <Bubble isOwn text={text} lang={useScriptLang(text)} footer={footer} />;
}

const styles = StyleSheet.create({
  footnote: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  divider: { alignItems: 'center', paddingBottom: space.md },
});
