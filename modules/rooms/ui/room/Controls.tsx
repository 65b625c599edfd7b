import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { showToast } from '@/components/Toast';
import { serverAddress } from '@/config/settings';
import { space } from '@/config/theme';
import { useProfile } from '@/hooks/useProfile';

import { shareLink } from '../../data/shareLink';
import { useSound } from '../../data/useVisit';
import { microphoneProblemOf } from '../../logic/sound';
import type { Presence, Visit } from '../../logic/visit';

interface ControlsProps {
  visit: Visit;
  presence: Presence;
  /** Given in a 1:1 room. */
  onPartnerOptions?: () => void;
}

export function Controls({ visit, presence, onPartnerOptions }: ControlsProps) {
  const { t } = useTranslation('rooms');
  return (
    <View style={styles.bar}>
      {presence.audio && <MuteControl visit={visit} presence={presence} />}
      {onPartnerOptions ? (
        <Control icon="shield-outline" label={t('controls.safety')} onPress={onPartnerOptions} />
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
      <Text aria-hidden centered variant="caption" tone="quiet">
        {button.label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', justifyContent: 'center', paddingVertical: space.sm },
  control: { flex: 1, maxWidth: 112, alignItems: 'center', gap: 2 },
});
