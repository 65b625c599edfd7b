import { createContext, use, useMemo, type PropsWithChildren } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { Theme, Tone } from '@/config/theme';
import type { LangCode } from '@/domain/languages';
import { useTheme } from '@/hooks/useTheme';
import { useInterfaceLang } from '@/state/interfaceLang';

import { fontStyle, MAX_SCALES, type TextVariant, type TextWeight } from './typography';

/** `neutral` is the quiet text for a fill or a tint; `inverse` is white, for gradients. */
export type TextTone = Tone | 'heading' | 'body' | 'quiet' | 'inverse';

interface Look {
  variant?: TextVariant;
  weight?: TextWeight;
  tone?: TextTone;
  /** The language of the words, where it may differ from the interface's. */
  lang?: LangCode;
  /** In a header or a row of controls, which must leave the screen to its content. */
  inBar?: boolean;
}

interface TextProps extends Omit<NativeTextProps, 'lang'>, Look {
  centered?: boolean;
  /** Lists the text among a screen reader's headings. A screen's header is level 1. */
  headingLevel?: 1 | 2 | 3;
}

export function toneColor({ colors, tones }: Theme, tone: TextTone): string {
  switch (tone) {
    case 'heading':
    case 'body':
    case 'quiet':
    case 'inverse':
      return colors[tone];
    default:
      return tones[tone].text;
  }
}

const OuterLook = createContext<Look>({});
const BAR_LOOK: Look = { inBar: true };

/** Sets `inBar` for all the text inside, that of buttons and tags too. */
export function BarTextScope({ children }: PropsWithChildren) {
  return <OuterLook value={BAR_LOOK}>{children}</OuterLook>;
}

/** A Text inside another keeps whatever part of the outer look it does not set. */
export function Text(props: TextProps) {
  const outer = use(OuterLook);
  const {
    variant = outer.variant ?? 'body',
    weight = outer.weight,
    lang = outer.lang,
    headingLevel,
    tone = outer.tone ?? (headingLevel ? 'heading' : 'body'),
    centered,
    inBar = outer.inBar,
    style,
    ...rest
  } = props;
  const theme = useTheme();
  const { lang: interfaceLang } = useInterfaceLang();
  const look = useMemo(
    () => ({ variant, weight, tone, lang, inBar }),
    [variant, weight, tone, lang, inBar]
  );
  const maxScale = MAX_SCALES[inBar ? 'bar' : variant];

  return (
    <OuterLook value={look}>
      <NativeText
        lang={lang}
        accessibilityLanguage={lang}
        maxFontSizeMultiplier={maxScale}
        {...(headingLevel && { role: 'heading', 'aria-level': headingLevel })}
        style={[
          fontStyle(lang ?? interfaceLang, variant, weight, maxScale),
          { color: toneColor(theme, tone) },
          centered && { textAlign: 'center' },
          style,
        ]}
        {...rest}
      />
    </OuterLook>
  );
}
