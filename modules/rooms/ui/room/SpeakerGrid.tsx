import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { space } from '@/config/theme';
import { useProfile } from '@/hooks/useProfile';
import type { Person } from '@/schemas/accounts';
import type { RoomMember } from '@/schemas/rooms';

import type { Presence } from '../../logic/visit';
import { Face, useActivity } from './Face';

interface SpeakerGridProps {
  presence: Presence;
  onChoose: (person: Person) => void;
}

export function SpeakerGrid(props: SpeakerGridProps) {
  const { t } = useTranslation('rooms');
  return (
    <View role="group" aria-label={t('members.title')} style={styles.grid}>
      {props.presence.room.members.map((member) => (
        <Speaker key={member.person.id} member={member} {...props} />
      ))}
    </View>
  );
}

function Speaker({ presence, member, onChoose }: SpeakerGridProps & { member: RoomMember }) {
  const { t } = useTranslation('rooms');
  const { person } = member;
  const isOwn = useProfile().id === person.id;
  const isHost = presence.room.hostId === person.id;
  const activity = useActivity(presence, member);

  const name = isOwn ? t('members.you') : person.displayName;
  const state = t(`members.states.${activity}`);
  const tile = {
    'aria-label': t(isHost ? 'members.hostLabel' : 'members.label', { name, state }),
    style: styles.speaker,
    children: (
      <>
        <Face person={person} activity={activity} size={48} />
        <Text centered variant="caption" weight="medium" numberOfLines={1} style={styles.name}>
          {name}
        </Text>
        {isHost && (
          <Text centered variant="caption" weight="semibold" tone="brand">
            {t('members.host')}
          </Text>
        )}
      </>
    ),
  };

  if (isOwn) return <View accessible role="img" {...tile} />;
  return <Touchable onPress={() => onChoose(person)} {...tile} />;
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', rowGap: space.xs },
  speaker: { width: '25%', alignItems: 'center', paddingHorizontal: 2 },
  name: { maxWidth: '100%' },
});
