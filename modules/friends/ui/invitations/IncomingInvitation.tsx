import { focusManager } from '@tanstack/react-query';
import { usePathname, useRouter } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from '@/components/ConfirmDialog';
import { Sheet } from '@/components/Sheet';
import { showToast } from '@/components/Toast';
import { NATIVE_NAMES } from '@/domain/languages';
import { useErrorText } from '@/hooks/useErrorText';
import { useProfile } from '@/hooks/useProfile';
import { RulesAgreement, useHasAgreedToRules } from '@/modules/safety';
import type { Invitation } from '@/schemas/friends';

import { useAcceptInvitation, useDismissInvitation, useInvitations } from '../../data/invitations';
import { useNotify } from '../../data/notifications';
import { chatPath, invitedRoomPath, mayBeSpeakingAt } from '../../logic/paths';

export function IncomingInvitation() {
  const learnerId = useProfile().id;
  const invitation = useInvitations().find(({ from, roomId }) => from.id !== learnerId && !roomId);
  return invitation ? <Question key={invitation.id} invitation={invitation} /> : null;
}

function Question({ invitation: { id, from, lang, mode } }: { invitation: Invitation }) {
  const { t } = useTranslation('friends');
  const router = useRouter();
  const errorText = useErrorText();
  const notify = useNotify();
  const accept = useAcceptInvitation((roomId) => router.push(invitedRoomPath(roomId)));
  const dismiss = useDismissInvitation();
  // A conversation is not interrupted: the question waits until the learner comes out of it.
  const isBusy = mayBeSpeakingAt(usePathname());

  const title = t('invitation.receivedTitle', { name: from.displayName });
  const message = t(`invitation.received.${mode}`, { language: NATIVE_NAMES[lang] });

  const announce = useEffectEvent(() => {
    if (!focusManager.isFocused()) void notify({ path: chatPath(from.id), title, body: message });
    else if (isBusy) showToast(title, 'info');
  });
  useEffect(() => announce(), []);

  const isOpen = !isBusy && dismiss.isIdle;
  const decline = () => dismiss.mutate({ id });
  if (!useHasAgreedToRules()) {
    return (
      <Sheet isOpen={isOpen} title={title} onClose={decline}>
        <RulesAgreement />
      </Sheet>
    );
  }
  return (
    <ConfirmDialog
      isOpen={isOpen}
      title={title}
      message={message}
      confirmLabel={t('invitation.join')}
      cancelLabel={t('invitation.notNow')}
      busy={accept.isPending}
      error={accept.error ? errorText(accept.error) : undefined}
      onConfirm={() => accept.mutate({ id })}
      onCancel={decline}
    />
  );
}
