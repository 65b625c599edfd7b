import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';

import { Composer } from '@/components/Composer';
import { Notice } from '@/components/Notice';
import { showToast } from '@/components/Toast';
import { useProfile } from '@/hooks/useProfile';
import { DIRECT_MESSAGE_MAX, type Standing } from '@/schemas/friends';
import { useDraft } from '@/state/drafts';

import { outbox } from '../../data/outbox';

/** Only what the learner knows already. Whether the other takes a message is the server's to say. */
function useObstacle(standing: Standing): string | undefined {
  const { t } = useTranslation(['friends', 'safety']);
  if (useProfile().isMuted) return t('safety:refusals.muted');
  return standing === 'blocked' ? t('refusals.unblockFirst') : undefined;
}

export function DirectComposer({ friendId, standing }: { friendId: string; standing: Standing }) {
  const { t } = useTranslation('friends');
  const obstacle = useObstacle(standing);
  const [draft, setDraft] = useDraft(`friend:${friendId}`);

  function send(text: string) {
    if (outbox.isFull()) return showToast(t('chat.queueFull'), 'danger');
    outbox
      .add({ toId: friendId, clientId: randomUUID(), text })
      .catch(() => showToast(t('chat.notKept'), 'danger'));
    setDraft('');
  }

  return (
    <>
      {obstacle && <Notice tone="warning" message={obstacle} />}
      <Composer
        value={draft}
        onChangeText={setDraft}
        onSend={send}
        maxCharacters={DIRECT_MESSAGE_MAX}
        placeholder={t('chat.placeholder')}
        disabled={obstacle !== undefined}
      />
    </>
  );
}
