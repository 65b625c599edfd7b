import { useCallback, useMemo } from 'react';

import { Bubble } from '@/components/Bubble';
import { MessageList } from '@/components/MessageList';
import type { Transcript, TranscriptLine } from '@/schemas/tutor';

import type { Outgoing } from '../../data/outgoing';
import { useReplyStore } from '../../data/useReplyStore';
import { AwaitedReply } from '../transcript/AwaitedReply';
import { TranscriptRow } from '../transcript/TranscriptRow';
import { ChatIntro } from './ChatIntro';

type Row = TranscriptLine | { role: 'sending' | 'awaited'; message: Outgoing };

// A message keeps its key when it is saved, so that its answer does not count as a new send.
function keyOf(row: Row): string {
  switch (row.role) {
    case 'tutor':
      return row.id;
    case 'user':
      return row.clientId;
    case 'sending':
      return row.message.clientId;
    case 'awaited':
      return `reply to ${row.message.clientId}`;
  }
}

function isOwn({ role }: Row): boolean {
  return role === 'user' || role === 'sending';
}

interface ChatLinesProps {
  transcript: Transcript;
  unanswered: Outgoing | undefined;
}

export function ChatLines({ transcript, unanswered: message }: ChatLinesProps) {
  const { messages, lang, situation } = transcript;
  const replies = useReplyStore(message?.clientId);

  const rows = useMemo((): Row[] => {
    if (!message) return messages;
    return [...messages, { role: 'sending', message }, { role: 'awaited', message }];
  }, [messages, message]);

  const renderRow = useCallback(
    (row: Row) => {
      switch (row.role) {
        case 'sending':
          return <Bubble isOwn text={row.message.text} lang={lang} />;
        case 'awaited':
          return <AwaitedReply to={row.message} replies={replies} />;
        default:
          return <TranscriptRow line={row} lang={lang} />;
      }
    },
    [lang, replies]
  );

  return (
    <MessageList
      messages={rows}
      keyOf={keyOf}
      isOwn={isOwn}
      renderMessage={renderRow}
      header={<ChatIntro situation={situation} />}
    />
  );
}
