import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { radius, space } from '@/config/theme';
import { markChanges, type Run } from '@/domain/changedWords';
import type { LangCode } from '@/domain/languages';
import { themedStyles, useTheme } from '@/hooks/useTheme';
import type { Correction, CorrectionCategory } from '@/schemas/corrections';

import { Card } from './Card';
import { Icon } from './Icon';
import { Tag } from './Tag';
import { Text } from './Text';

const SIDES = {
  original: { tone: 'danger', icon: 'close-circle-outline' },
  corrected: { tone: 'brand', icon: 'checkmark-circle-outline' },
} as const;

interface CorrectionCardProps extends Omit<Correction, 'category'> {
  /** Says whose it is, where it is not Wren's. */
  title?: string;
  category?: CorrectionCategory;
  lang: LangCode | undefined;
  reasonLang?: LangCode;
  footer?: ReactNode;
}

export function CorrectionCard(props: CorrectionCardProps) {
  const { title, original, corrected, reason, category, lang, reasonLang, footer } = props;
  const styles = useStyles();
  const { t } = useTranslation('common');
  const runs = useMemo(() => markChanges(original, corrected), [original, corrected]);

  return (
    <Card role="group" aria-label={t('correction.title')} style={styles.card}>
      <View style={styles.titleLine}>
        <Text variant="small" weight="semibold" tone="heading">
          {title ?? t('correction.title')}
        </Text>
        {category && <Tag label={t(`correction.categories.${category}`)} />}
      </View>
      <CorrectionLine side="original" runs={runs.original} lang={lang} />
      <CorrectionLine side="corrected" runs={runs.corrected} lang={lang} />
      {reason !== '' && (
        <Text selectable variant="small" lang={reasonLang} style={styles.reason}>
          {reason}
        </Text>
      )}
      {footer}
    </Card>
  );
}

interface CorrectionLineProps {
  side: keyof typeof SIDES;
  runs: Run[];
  lang: LangCode | undefined;
}

export function CorrectionLine({ side, runs, lang }: CorrectionLineProps) {
  const styles = useStyles();
  const { t } = useTranslation('common');
  const { tone, icon } = SIDES[side];
  const backgroundColor = useTheme().tones[tone].tint;

  return (
    <View style={[styles.line, { backgroundColor }]}>
      <View accessible role="img" aria-label={t(`correction.${side}`)}>
        <Icon name={icon} tone={tone} />
      </View>
      <Text selectable tone={tone} lang={lang} style={styles.sentence}>
        {runs.map(({ text, isChanged }, index) =>
          isChanged ? (
            <Text key={index} weight="semibold" style={styles[side]}>
              {text}
            </Text>
          ) : (
            text
          )
        )}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  card: { gap: 6, padding: space.md },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: space.xs,
    paddingBottom: 2,
  },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.sm,
  },
  sentence: { flex: 1 },
  // Not struck through: a line across a single kana or a vowel sign makes it unreadable.
  original: { backgroundColor: colors.mistakeMark },
  corrected: { backgroundColor: colors.fixMark, textDecorationLine: 'underline' },
  reason: { padding: space.xs },
}));
