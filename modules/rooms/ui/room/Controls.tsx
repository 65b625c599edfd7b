import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { showToast } from '@/components/Toast';
import { serverAddress } from '@/config/settings';
import { space } from '@/config/theme';
import { useProfile } from '@/hooks/useProfile';
import { useBefriending } from '@/modules/friends';
import type { Person } from '@/schemas/accounts';

import { shareLink } from '../../data/shareLink';
import { useSound } from '../../data/useVisit';
import { partnerIn } from '../../logic/members';
import { microphoneProblemOf } from '../../logic/sound';
import type { Presence, Visit } from '../../logic/visit';

interface ControlsProps {
  visit: Visit;
  presence: Presence;
}

export function Controls({
  visit,
  presence,
  onChoose,
}: ControlsProps & { onChoose: (person: Person) => void }) {
  const { t } = useTranslation('rooms');
  const partner = partnerIn(presence.room, useProfile().id)?.person;

  return (
    <View style={styles.bar}>
      {presence.audio && <MuteControl visit={visit} presence={presence} />}
      {partner ? (
        <>
          <AddFriendControl person={partner} />
          <Control
            icon="shield-outline"
            label={t('controls.safety')}
            onPress={() => onChoose(partner)}
          />
        </>
      ) : (
        <InviteControl roomId={presence.room.id} />
      )}
      <Control
        variant="solid"
        tone="danger"
        icon="exit-outline"
        label={t('controls.leave')}
        onPress={() => visit.leave()}
      />
    </View>
  );
}

function MuteControl({ visit, presence: { audio, muted } }: ControlsProps) {
  const { t } = useTranslation('rooms');
  const isAccountMuted = useProfile().isMuted;
  const hasNoMicrophone = useSound(audio, microphoneProblemOf) !== undefined;

  if (muted) {
    return (
      <Control
        icon="mic-off-outline"
        label={t('controls.unmute')}
        disabled={isAccountMuted || hasNoMicrophone}
        onPress={() => visit.setMuted(false)}
      />
    );
  }
  return (
    <Control
      variant="solid"
      tone="brand"
      icon="mic-outline"
      label={t('controls.mute')}
      onPress={() => visit.setMuted(true)}
    />
  );
}

function AddFriendControl({ person }: { person: Person }) {
  const { standing, control } = useBefriending(person);
  return <Control tone={standing === 'none' ? 'neutral' : 'brand'} {...control} />;
}

function InviteControl({ roomId }: { roomId: string }) {
  const { t } = useTranslation('rooms');

  function invite() {
    shareLink(serverAddress(`/rooms/${roomId}`)).then(
      (outcome) => outcome === 'copied' && showToast(t('invite.copied')),
      () => showToast(t('invite.failed'), 'danger')
    );
  }

  return <Control icon="link-outline" label={t('controls.invite')} onPress={invite} />;
}

function Control(button: ComponentProps<typeof IconButton>) {
  return (
    <View style={styles.control}>
      <IconButton variant="tinted" size={48} {...button} />
      <Text aria-hidden inBar centered variant="caption" tone="quiet">
        {button.label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', justifyContent: 'center', paddingVertical: space.sm },
  control: { flex: 1, maxWidth: 112, alignItems: 'center', gap: 2 },
});
