import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, shadows, space } from '@/config/theme';
import type { LangCode } from '@/domain/languages';
import { themedStyles } from '@/hooks/useTheme';

import { Text } from './Text';

interface BubbleProps {
  /** The learner's own bubbles are blue, on the right. */
  isOwn: boolean;
  text?: string;
  lang?: LangCode;
  /** Shown above, where several people write. */
  author?: string;
  translation?: { text: string; lang: LangCode };
  /** Inside the bubble, for what plain `text` cannot show. */
  children?: ReactNode;
  /** Below the bubble: a time, a delivery state, small actions. */
  footer?: ReactNode;
}

export function Bubble({ isOwn, text, lang, author, translation, children, footer }: BubbleProps) {
  const styles = useStyles();
  return (
    <View style={[styles.message, isOwn && styles.ownMessage]}>
      {author !== undefined && (
        <Text variant="caption" weight="medium" tone="quiet">
          {author}
        </Text>
      )}
      <View style={[styles.bubble, isOwn ? styles.own : styles.theirs]}>
        {text !== undefined && (
          <Text selectable tone={isOwn ? 'inverse' : 'body'} lang={lang}>
            {text}
          </Text>
        )}
        {children}
        {translation && (
          <View style={[styles.translation, isOwn && styles.ownTranslation]}>
            <Text
              selectable
              variant="small"
              tone={isOwn ? 'inverse' : 'quiet'}
              lang={translation.lang}
            >
              {translation.text}
            </Text>
          </View>
        )}
      </View>
      {footer}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  message: { alignItems: 'flex-start', gap: space.xs },
  ownMessage: { alignItems: 'flex-end' },
  bubble: {
    gap: space.sm,
    maxWidth: '80%',
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.xl,
  },
  own: { backgroundColor: colors.ownBubble, borderBottomRightRadius: radius.xs },
  theirs: {
    backgroundColor: colors.card,
    borderBottomLeftRadius: radius.xs,
    boxShadow: shadows.card,
  },
  translation: {
    paddingTop: space.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.line,
  },
  ownTranslation: { borderTopColor: colors.inverseLine },
}));
