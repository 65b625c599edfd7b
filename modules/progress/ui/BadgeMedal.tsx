import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { radius, type Tone } from '@/config/theme';
import { useTheme } from '@/hooks/useTheme';
import type { BadgeCode } from '@/schemas/progress';

const LOOKS: Record<BadgeCode, { icon: IconName; tone: Tone }> = {
  first_session: { icon: 'chatbubble-ellipses-outline', tone: 'brand' },
  corrections_100: { icon: 'checkmark-done-outline', tone: 'brand' },
  streak_7: { icon: 'flame-outline', tone: 'warning' },
  streak_30: { icon: 'bonfire-outline', tone: 'warning' },
  hours_1: { icon: 'time-outline', tone: 'info' },
  hours_10: { icon: 'megaphone-outline', tone: 'info' },
  first_lesson: { icon: 'footsteps-outline', tone: 'plan' },
  lessons_10: { icon: 'school-outline', tone: 'plan' },
  first_partner: { icon: 'hand-left-outline', tone: 'brand' },
  partners_10: { icon: 'heart-outline', tone: 'brand' },
  first_room: { icon: 'people-outline', tone: 'info' },
  rooms_10: { icon: 'cafe-outline', tone: 'info' },
};

export function BadgeMedal({ code, isLocked }: { code: BadgeCode; isLocked?: boolean }) {
  const { tones } = useTheme();
  const { icon, tone } = LOOKS[code];
  const backgroundColor = isLocked ? tones.neutral.tint : tones[tone].solid;
  const color = isLocked ? tones.neutral.text : tones[tone].onSolid;

  return (
    <View style={[styles.medal, { backgroundColor }]}>
      <Icon name={icon} color={color} size={28} />
    </View>
  );
}

const styles = StyleSheet.create({
  medal: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
});
