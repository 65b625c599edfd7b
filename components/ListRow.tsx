import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space, type Tone } from '@/config/theme';
import type { LangCode } from '@/domain/languages';
import { useLargeText } from '@/hooks/useLargeText';

import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowProps extends Pick<
  TouchableProps,
  'role' | 'aria-checked' | 'aria-label' | 'disabled'
> {
  title: string;
  /** The language of the title. */
  lang?: LangCode;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** In place of the icon tile, such as an Avatar. */
  leading?: ReactNode;
  /** In place of the chevron. It may hold controls only if the row has no `onPress`. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow(props: ListRowProps) {
  const { title, lang, subtitle, icon, tone, leading, trailing, onPress, ...control } = props;
  const isLargeText = useLargeText();
  const content = (
    <>
      {!isLargeText && (icon ? <IconTile icon={icon} tone={tone} size={40} /> : leading)}
      <View style={[styles.words, isLargeText && styles.wideWords]}>
        <Text weight="medium" tone={tone === 'danger' ? 'danger' : 'heading'} lang={lang}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="small" tone="quiet">
            {subtitle}
          </Text>
        )}
      </View>
      {trailing ?? (onPress && <Icon name="chevron-forward-outline" tone="quiet" />)}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={styles.row} {...control}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.md,
    minHeight: 56,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  words: { flex: 1 },
  // Leaves room for a chevron, and sends a switch or a button to the next line.
  wideWords: { minWidth: '80%' },
});
