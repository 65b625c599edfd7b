import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { splitGraphemes } from 'unicode-segmenter/grapheme';

import { serverAddress } from '@/config/settings';
import { radius } from '@/config/theme';
import { useTheme } from '@/hooks/useTheme';
import type { Person } from '@/schemas/accounts';

import { Icon } from './Icon';
import { Text } from './Text';

const TONES = ['info', 'plan', 'warning', 'brand'] as const;

function initials(name: string): string {
  const words = name.split(' ').slice(0, 2);
  return words
    .map((word) => [...splitGraphemes(word)][0])
    .join('')
    .toUpperCase();
}

function toneOf(name: string) {
  const sum = [...name].reduce((total, letter) => total + letter.charCodeAt(0), 0);
  return TONES[sum % TONES.length] ?? 'brand';
}

interface AvatarProps {
  person: Pick<Person, 'displayName' | 'avatarUrl'>;
  size?: number;
}

/** Decoration: show the name beside it. Initials stand in until the picture has loaded. */
export function Avatar({ person: { displayName, avatarUrl }, size = 40 }: AvatarProps) {
  const { solid, onSolid } = useTheme().tones[displayName ? toneOf(displayName) : 'neutral'];

  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size, backgroundColor: solid }]}>
      {displayName ? (
        <Text
          weight="semibold"
          allowFontScaling={false}
          style={{ color: onSolid, fontSize: size * 0.38, lineHeight: size * 0.7 }}
        >
          {initials(displayName)}
        </Text>
      ) : (
        <Icon name="person-outline" color={onSolid} size={size / 2} />
      )}
      {avatarUrl !== null && (
        <Image
          accessibilityLabel=""
          source={serverAddress(avatarUrl)}
          recyclingKey={avatarUrl}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    overflow: 'hidden',
  },
});
