import { useStore } from 'zustand';

import type { LangCode } from '@/domain/languages';
import { useConnectivity } from '@/state/connectivity';

import type { ReplyStore } from '../../data/useReplyStore';
import { GrowingBubble } from './GrowingBubble';

interface AwaitedReplyProps {
  to: { clientId: string; lang: LangCode };
  replies: ReplyStore;
}

export function AwaitedReply({ to, replies }: AwaitedReplyProps) {
  const text = useStore(replies, (reply) => (reply.clientId === to.clientId ? reply.text : ''));
  if (useConnectivity() === 'offline' && text === '') return null;
  return <GrowingBubble text={text} lang={to.lang} />;
}
