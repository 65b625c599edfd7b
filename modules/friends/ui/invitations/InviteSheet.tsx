import { useRouter } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ChipGroup } from '@/components/ChipGroup';
import { languageChoices } from '@/components/choices';
import { ErrorNotice } from '@/components/ErrorNotice';
import { Notice } from '@/components/Notice';
import { LoadingState } from '@/components/ScreenStates';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { languagesOf } from '@/domain/partnerLevel';
import { useOfflineReason } from '@/hooks/useOfflineReason';
import { useProfile } from '@/hooks/useProfile';
import { ModeSwitch } from '@/modules/matching';
import { RulesAgreement, useHasAgreedToRules } from '@/modules/safety';
import type { Person } from '@/schemas/accounts';
import type { InvitationForm } from '@/schemas/friends';

import { useDismissInvitation, useInvitations, useSendInvitation } from '../../data/invitations';
import { invitedRoomPath } from '../../logic/paths';

interface InviteSheetProps {
  friend: Person;
  isOnline: boolean;
  onClose: () => void;
}

export function InviteSheet({ friend, isOnline, onClose }: InviteSheetProps) {
  const { t } = useTranslation(['friends', 'common']);
  const router = useRouter();
  const name = friend.displayName;
  const { activeLang } = useProfile();
  const [form, setForm] = useState<InvitationForm>({
    userId: friend.id,
    lang: activeLang,
    mode: 'voice',
  });
  const send = useSendInvitation();
  const dismiss = useDismissInvitation();
  const open = useInvitations().find(({ id }) => id === send.data?.id);
  const roomId = open?.roomId;

  const enterRoom = useEffectEvent((id: string) => {
    onClose();
    router.push(invitedRoomPath(id));
  });
  useEffect(() => {
    if (roomId) enterRoom(roomId);
  }, [roomId]);

  function cancel() {
    if (send.data) dismiss.mutate(send.data);
    onClose();
  }

  return (
    <Sheet isOpen title={t('invitation.title', { name })} onClose={cancel}>
      {open ? (
        <>
          <LoadingState />
          <Text centered role="status" tone="quiet">
            {t('invitation.waiting', { name })}
          </Text>
          <Button variant="tinted" tone="neutral" label={t('common:cancel')} onPress={cancel} />
        </>
      ) : (
        <>
          {send.isSuccess && <Notice message={t('invitation.unanswered', { name })} />}
          {send.isIdle && !isOnline && <Notice message={t('invitation.away', { name })} />}
          <ErrorNotice error={send.error} />
          <Fields
            form={form}
            busy={send.isPending}
            onChange={setForm}
            onSend={() => send.mutate(form)}
          />
        </>
      )}
    </Sheet>
  );
}

interface FieldsProps {
  form: InvitationForm;
  busy: boolean;
  onChange: (form: InvitationForm) => void;
  onSend: () => void;
}

function Fields({ form, busy, onChange, onSend }: FieldsProps) {
  const { t } = useTranslation('friends');
  const profile = useProfile();
  const offlineReason = useOfflineReason();
  if (!useHasAgreedToRules()) return <RulesAgreement />;

  return (
    <>
      <ModeSwitch value={form.mode} onChange={(mode) => onChange({ ...form, mode })} />
      <ChipGroup
        label={t('invitation.language')}
        choices={languageChoices(languagesOf(profile))}
        value={form.lang}
        onChange={(lang) => onChange({ ...form, lang })}
      />
      {offlineReason && <Notice tone="warning" message={offlineReason} />}
      <Button
        label={t('invitation.send')}
        busy={busy}
        disabled={offlineReason !== undefined}
        onPress={onSend}
      />
    </>
  );
}
