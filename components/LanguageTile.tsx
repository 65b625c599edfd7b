import { StyleSheet, View } from 'react-native';

import type { Tone } from '@/config/theme';
import type { LangCode } from '@/domain/languages';
import { useTheme } from '@/hooks/useTheme';

import { Text } from './Text';

// A language is not a country, so it is marked by a letter of its own and never by a flag.
const MARKS: Record<LangCode, { letter: string; tone: Tone }> = {
  en: { letter: 'Aa', tone: 'info' },
  es: { letter: 'Ñ', tone: 'warning' },
  hi: { letter: 'अ', tone: 'brand' },
  de: { letter: 'ß', tone: 'neutral' },
  zh: { letter: '文', tone: 'danger' },
  fr: { letter: 'Ç', tone: 'info' },
  ja: { letter: 'あ', tone: 'plan' },
};

/** Decoration: show the language's name beside it. */
export function LanguageTile({ lang }: { lang: LangCode }) {
  const { letter, tone } = MARKS[lang];
  const backgroundColor = useTheme().tones[tone].tint;
  return (
    <View aria-hidden style={[styles.tile, { backgroundColor }]}>
      <Text
        weight="semibold"
        tone={tone}
        lang={lang}
        allowFontScaling={false}
        style={styles.letter}
      >
        {letter}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { width: 40, height: 40, alignItems: 'center', justifyContent: 'center', borderRadius: 10 },
  letter: { fontSize: 18, lineHeight: 28 },
});
