import { StyleSheet, View } from 'react-native';

import { radius, space, type Tone } from '@/config/theme';
import type { LangCode } from '@/domain/languages';
import { useTheme } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface TagProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
  lang?: LangCode;
}

/** A small label that cannot be pressed: "Free", "B1", "Host". */
export function Tag({ label, tone = 'neutral', icon, lang }: TagProps) {
  const { tones } = useTheme();
  return (
    <View style={[styles.tag, { backgroundColor: tones[tone].tint }]}>
      {icon && <Icon name={icon} tone={tone} size={14} />}
      <Text variant="caption" weight="semibold" tone={tone} lang={lang} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.sm,
  },
  label: { flexShrink: 1 },
});
