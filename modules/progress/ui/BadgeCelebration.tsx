import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Motion } from '@/components/Motion';
import { Text } from '@/components/Text';
import { BELOW_HEADER } from '@/components/Toast';
import { column, radius, shadows, space } from '@/config/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useLargeText } from '@/hooks/useLargeText';
import { themedStyles } from '@/hooks/useTheme';
import type { BadgeCode } from '@/schemas/progress';

import { useBadgeToCelebrate } from '../data/useBadgeToCelebrate';
import { BadgeMedal } from './BadgeMedal';

/** Badges come in mid-conversation, so this takes no focus, and only its button takes touches. */
export function BadgeCelebration() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { code, dismiss } = useBadgeToCelebrate();

  return (
    <View aria-live="polite" style={[styles.host, { top: insets.top + BELOW_HEADER }]}>
      {code && <Banner key={code} code={code} onDismiss={dismiss} />}
    </View>
  );
}

function Banner({ code, onDismiss }: { code: BadgeCode; onDismiss: () => void }) {
  const styles = useStyles();
  const { t } = useTranslation('progress');
  const isLargeText = useLargeText();
  const news = t('badges.new', { title: t(`badges.${code}.title`) });
  useAnnouncement(news);

  return (
    <Motion effect="dropIn" style={styles.banner}>
      {!isLargeText && (
        <Motion effect="popIn" delayMs={150} style={styles.medal}>
          <BadgeMedal code={code} />
          <Motion effect="pulse" style={styles.sparkles}>
            <Icon name="sparkles" tone="warning" />
          </Motion>
        </Motion>
      )}
      <View style={styles.words}>
        <Text weight="semibold" tone="heading">
          {news}
        </Text>
        <Text variant="small" tone="quiet">
          {t(`badges.${code}.rule`)}
        </Text>
      </View>
      <IconButton icon="close-outline" label={t('badges.dismiss')} onPress={onDismiss} />
    </Motion>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  host: { ...column, position: 'absolute', paddingHorizontal: space.md, pointerEvents: 'box-none' },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderRadius: radius.xl,
    borderWidth: 1,
    borderColor: colors.accent,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
    pointerEvents: 'box-none',
  },
  medal: { pointerEvents: 'none' },
  sparkles: { position: 'absolute', top: -space.sm, right: -space.sm },
  words: { flex: 1, pointerEvents: 'none' },
}));
