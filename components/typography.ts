import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { Platform, type TextStyle } from 'react-native';

export const fontAssets = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
  ...Ionicons.font,
};

const WEIGHTS = {
  regular: { inter: 'Inter_400Regular', system: '400' },
  medium: { inter: 'Inter_500Medium', system: '500' },
  semibold: { inter: 'Inter_600SemiBold', system: '600' },
  bold: { inter: 'Inter_700Bold', system: '700' },
} as const;
export type TextWeight = keyof typeof WEIGHTS;

const VARIANTS = {
  caption: { size: 12, line: 16, weight: 'regular' },
  small: { size: 14, line: 20, weight: 'regular' },
  body: { size: 16, line: 22, weight: 'regular' },
  subheading: { size: 18, line: 24, weight: 'semibold' },
  heading: { size: 20, line: 26, weight: 'semibold' },
  title: { size: 24, line: 30, weight: 'semibold' },
  display: { size: 32, line: 40, weight: 'bold' },
} as const;
export type TextVariant = keyof typeof VARIANTS;

// A browser picks Han glyphs by the `lang` tag. iOS picks them by font, so the font is named.
const SYSTEM_SCRIPTS: Partial<Record<string, { iosFamily: string; lineRatio: number }>> = {
  hi: { iosFamily: 'System', lineRatio: 1.65 },
  zh: { iosFamily: 'PingFang SC', lineRatio: 1.5 },
  ja: { iosFamily: 'Hiragino Sans', lineRatio: 1.5 },
};

/** As on both phone systems, headings and pinned bars grow less than the rest of the text. */
export const MAX_SCALES: Partial<Record<TextVariant | 'bar', number>> = {
  subheading: 1.8,
  heading: 1.65,
  title: 1.45,
  display: 1.25,
  bar: 1.2,
};

/** Phones scale points by the reader's text size. Browsers do that only for `rem`. */
export function scalable(points: number, maxScale?: number): number {
  if (Platform.OS !== 'web') return points;
  const rem = `${points / 16}rem`;
  // react-native-web takes CSS lengths, which React Native's types do not describe.
  return (maxScale ? `min(${rem}, ${points * maxScale}px)` : rem) as unknown as number;
}

type Font = Pick<TextStyle, 'fontFamily' | 'fontWeight' | 'fontSize' | 'lineHeight'>;

export function fontStyle(
  lang: string,
  variant: TextVariant,
  weight?: TextWeight,
  maxScale?: number
): Font {
  const { size, line, weight: usualWeight } = VARIANTS[variant];
  const { inter, system } = WEIGHTS[weight ?? usualWeight];
  const script = SYSTEM_SCRIPTS[lang];
  if (!script) {
    return {
      fontFamily: Platform.select({ web: `${inter}, sans-serif`, default: inter }),
      fontSize: scalable(size, maxScale),
      lineHeight: scalable(line, maxScale),
    };
  }
  return {
    fontFamily: Platform.select({ ios: script.iosFamily, default: 'sans-serif' }),
    fontWeight: system,
    fontSize: scalable(size, maxScale),
    lineHeight: scalable(Math.round(size * script.lineRatio), maxScale),
  };
}
