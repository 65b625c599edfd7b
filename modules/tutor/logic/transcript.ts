import type { Transcript, TranscriptLine, Turn } from '@/schemas/tutor';

export function wasSentAs(clientId: string) {
  return (line: TranscriptLine) => line.role === 'user' && line.clientId === clientId;
}

/** A turn that is there already, as after a repeat or a replacement, keeps its place. */
export function withTurn(transcript: Transcript, { messages: added }: Turn): Transcript {
  const { messages, messageCount } = transcript;
  const index = messages.findIndex(wasSentAs(added[0].clientId));
  if (index === -1) {
    return { ...transcript, messages: [...messages, ...added], messageCount: messageCount + 1 };
  }
  const later = messages.slice(index + added.length);
  return { ...transcript, messages: [...messages.slice(0, index), ...added, ...later] };
}
