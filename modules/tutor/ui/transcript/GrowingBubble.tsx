import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Bubble } from '@/components/Bubble';
import { Motion } from '@/components/Motion';
import { space } from '@/config/theme';
import type { LangCode } from '@/domain/languages';
import { themedStyles } from '@/hooks/useTheme';

const DOT_SIZE = 8;
const DOT_DELAYS_MS = [0, 160, 320];

/** Wren's reply while it is being written: three dots until the first word. */
export function GrowingBubble({ text, lang }: { text: string; lang: LangCode }) {
  const styles = useStyles();
  const { t } = useTranslation('tutor');

  return (
    <View aria-busy>
      {text ? (
        <Bubble isOwn={false} text={text} lang={lang} />
      ) : (
        <Bubble isOwn={false}>
          <View accessible role="img" aria-label={t('writing')} style={styles.dots}>
            {DOT_DELAYS_MS.map((delayMs) => (
              <Motion key={delayMs} effect="pulse" delayMs={delayMs} style={styles.dot} />
            ))}
          </View>
        </Bubble>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  dots: { flexDirection: 'row', gap: space.xs, paddingVertical: space.sm },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: DOT_SIZE / 2,
    backgroundColor: colors.quiet,
  },
}));
