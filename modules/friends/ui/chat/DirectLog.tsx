import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { MessageList } from '@/components/MessageList';
import { QueryView } from '@/components/QueryView';
import { EmptyState } from '@/components/ScreenStates';
import { Text } from '@/components/Text';
import type { Person } from '@/schemas/accounts';
import { useStoredValue } from '@/state/accountStorage';

import { useDirectMessages, useOlderMessages } from '../../data/chats';
import { outbox } from '../../data/outbox';
import { useReportReading } from '../../data/reading';
import { linesOf, type Chat, type ChatLine } from '../../logic/chat';
import { QueuedLine, StoredLine } from './lines';

const NO_MESSAGES: Chat = [];

export function DirectLog({ friend: { id, isDeleted } }: { friend: Person }) {
  const { t } = useTranslation(['friends', 'common']);
  const query = useDirectMessages(id);
  const chat = query.data ?? NO_MESSAGES;
  const queue = useStoredValue(outbox);
  const lines = useMemo(() => linesOf(chat, queue, id), [chat, queue, id]);
  const older = useOlderMessages(id, chat);
  useReportReading(id, chat);

  const renderLine = useCallback(
    (line: ChatLine) =>
      line.kind === 'queued' ? (
        <QueuedLine message={line.message} />
      ) : (
        <StoredLine line={line} isErased={isDeleted && !line.isOwn} />
      ),
    [isDeleted]
  );

  const olderMessages = (
    <>
      {older.isError && (
        <Text centered variant="small" tone="quiet">
          {t('common:states.moreNotLoaded')}
        </Text>
      )}
      <Button
        compact
        variant="plain"
        label={t('chat.older')}
        busy={older.isPending}
        onPress={older.load}
      />
    </>
  );

  return (
    <MessageList
      messages={lines}
      keyOf={({ key }) => key}
      isOwn={({ kind }) => kind === 'queued'}
      renderMessage={renderLine}
      onLoadOlder={older.load}
      header={older.exist ? olderMessages : undefined}
      empty={
        <QueryView query={query}>
          {() => (
            <EmptyState
              icon="chatbubbles-outline"
              title={t('chat.emptyTitle')}
              message={t('chat.emptyMessage')}
            />
          )}
        </QueryView>
      }
    />
  );
}
