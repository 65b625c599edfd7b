import { View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { Icon, type IconName } from '@/components/Icon';
import { Motion } from '@/components/Motion';
import { radius, shadows } from '@/config/theme';
import { useProfile } from '@/hooks/useProfile';
import { themedStyles } from '@/hooks/useTheme';
import type { Person } from '@/schemas/accounts';
import type { RoomMember } from '@/schemas/rooms';

import { useSound } from '../../data/useVisit';
import { activityOf, type MemberActivity } from '../../logic/sound';
import type { Presence } from '../../logic/visit';

const BADGES: Partial<Record<MemberActivity, IconName>> = {
  blocked: 'ban-outline',
  connecting: 'hourglass-outline',
  muted: 'mic-off-outline',
  speaking: 'volume-high-outline',
};

export function useActivity({ audio, muted }: Presence, member: RoomMember): MemberActivity {
  const isOwn = useProfile().id === member.person.id;
  const isHeard = useSound(audio, (sound) =>
    isOwn ? sound.isSpeaking : sound.speakingSeats.includes(member.seat)
  );
  return activityOf(isOwn ? { ...member, muted } : member, isHeard ?? false);
}

interface FaceProps {
  person: Person;
  activity: MemberActivity;
  size: number;
}

export function Face({ person, activity, size }: FaceProps) {
  const styles = useStyles();
  const badge = BADGES[activity];
  const isSpeaking = activity === 'speaking';

  return (
    <View>
      <Motion glideMs={120} style={[styles.ring, isSpeaking && styles.lit]}>
        <Avatar person={person} size={size} />
      </Motion>
      {badge && (
        <View style={styles.badge}>
          <Icon name={badge} size={14} tone={isSpeaking ? 'brand' : 'neutral'} />
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  ring: { padding: 2, borderWidth: 3, borderColor: 'transparent', borderRadius: radius.round },
  lit: { borderColor: colors.accent },
  badge: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    alignItems: 'center',
    justifyContent: 'center',
    width: 24,
    height: 24,
    borderRadius: radius.round,
    backgroundColor: colors.fill,
    boxShadow: shadows.card,
  },
}));
