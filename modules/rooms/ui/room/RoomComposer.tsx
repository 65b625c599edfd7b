import { useTranslation } from 'react-i18next';

import { Composer } from '@/components/Composer';
import { useProfile } from '@/hooks/useProfile';
import { ROOM_MESSAGE_MAX, type Room } from '@/schemas/rooms';
import { useDraft } from '@/state/drafts';

import type { RoomChat } from '../../logic/chat';

export function RoomComposer({ chat, room }: { chat: RoomChat; room: Room }) {
  const { t } = useTranslation('rooms');
  const { isMuted } = useProfile();
  const [draft, setDraft] = useDraft(`room:${room.id}`);

  function send(text: string) {
    chat.send(text);
    setDraft('');
  }

  return (
    <Composer
      value={draft}
      onChangeText={setDraft}
      onSend={send}
      maxCharacters={ROOM_MESSAGE_MAX}
      placeholder={t('chat.placeholder')}
      lang={room.lang}
      disabled={isMuted}
    />
  );
}
