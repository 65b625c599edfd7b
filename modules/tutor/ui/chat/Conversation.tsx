import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { NATIVE_NAMES } from '@/domain/languages';
import { useBalance } from '@/modules/billing';
import type { Transcript } from '@/schemas/tutor';

import { useSending } from '../../data/useSending';
import { ChatInput } from './ChatInput';
import { ChatLines } from './ChatLines';
import { EndChatButton } from './EndChatButton';

export function Conversation({ transcript }: { transcript: Transcript }) {
  const { t } = useTranslation('tutor');
  const router = useRouter();
  const balance = useBalance();
  const sending = useSending(transcript, () => router.push('/paywall'));

  const isOpen = transcript.endedAt === null;
  const isWaiting = sending.status === 'waiting' && sending.message.sessionId === transcript.id;
  const language = NATIVE_NAMES[transcript.lang];
  const newChat = { label: t('chat.new'), onPress: () => router.replace('/chat') };

  return (
    <Screen
      scroll={false}
      title={t('chat.title')}
      subtitle={balance ? t('chat.messagesLeft', { language, count: balance.messages }) : language}
      right={isOpen && <EndChatButton sessionId={transcript.id} />}
      footer={
        isOpen ? (
          <ChatInput transcript={transcript} sending={sending} />
        ) : (
          <Notice message={t('chat.ended')} action={newChat} />
        )
      }
    >
      <ChatLines transcript={transcript} unanswered={isWaiting ? sending.message : undefined} />
    </Screen>
  );
}
