import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/Chip';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { radius, space } from '@/config/theme';
import type { LangCode } from '@/domain/languages';
import { themedStyles } from '@/hooks/useTheme';

import type { Hints } from '../../data/useHints';

const PILL_MAX_WIDTH = 260;

interface HintPillsProps {
  hints: Hints;
  lang: LangCode;
  disabled: boolean;
  onChoose: (text: string) => void;
}

export function HintPills({ hints, lang, disabled, onChoose }: HintPillsProps) {
  const styles = useStyles();
  const { t } = useTranslation('tutor');

  if (hints.status === 'ready') {
    return hints.hints.map(({ text, meaning }) => (
      <Touchable key={text} onPress={() => onChoose(text)} style={styles.pill}>
        <Text variant="small" weight="semibold" tone="brand" lang={lang}>
          {text}
        </Text>
        <Text variant="caption" tone="neutral">
          {meaning}
        </Text>
      </Touchable>
    ));
  }

  const isLoading = hints.status === 'loading';
  return (
    <Chip
      icon={isLoading ? 'hourglass-outline' : 'bulb-outline'}
      label={t(isLoading ? 'hints.loading' : 'hints.ask')}
      aria-busy={isLoading}
      disabled={disabled}
      onPress={() => {
        if (!isLoading) hints.ask();
      }}
    />
  );
}

const useStyles = themedStyles(({ tones }) => ({
  pill: {
    justifyContent: 'center',
    maxWidth: PILL_MAX_WIDTH,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.xl,
    backgroundColor: tones.brand.tint,
  },
}));
