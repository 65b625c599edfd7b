import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { Button } from '@/components/Button';
import { Motion } from '@/components/Motion';
import { Screen } from '@/components/Screen';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { radius, shadows, space } from '@/config/theme';
import { SECOND_MS } from '@/domain/durations';
import { NATIVE_NAMES, type LangCode } from '@/domain/languages';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import { useRealtimeStatus } from '@/hooks/useRealtime';
import { themedStyles, useTheme } from '@/hooks/useTheme';
import { WAITING_COUNT_MAX } from '@/schemas/matching';
import { trpc } from '@/state/server';

import type { SearchIn } from '../logic/search';

const LIVE_COUNT = { refetchInterval: 3 * SECOND_MS, gcTime: 0 };

export function Waiting({ wishes, expiresAt, cancel }: SearchIn<'waiting'>) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { t } = useTranslation(['matching', 'common']);
  const { lang, minLevel, maxLevel, mode, sameInterests } = wishes;
  const footer = (
    <Button variant="outline" tone="neutral" label={t('common:cancel')} onPress={cancel} />
  );

  return (
    <Screen title={t('title')} onBack={cancel} footer={footer}>
      <View style={styles.centered}>
        <View style={styles.beacon}>
          <Motion effect="pulse" style={styles.halo} />
          <View style={styles.disc}>
            <ActivityIndicator aria-label={t('waiting.title')} size="large" color={colors.accent} />
          </View>
        </View>
        <Text centered variant="heading" headingLevel={2}>
          {t('waiting.title')}
        </Text>
        <View style={styles.wishes}>
          <Tag tone="brand" lang={lang} label={NATIVE_NAMES[lang]} />
          <Tag label={t('waiting.levels', { min: minLevel, max: maxLevel })} />
          <Tag label={t(`wishes.modes.${mode}`)} />
          {sameInterests && <Tag label={t('wishes.sameInterests')} />}
        </View>
        <Text centered role="status" tone="quiet">
          <QueueNews lang={lang} />
        </Text>
        <TimeLeft until={expiresAt} />
      </View>
    </Screen>
  );
}

function QueueNews({ lang }: { lang: LangCode }) {
  const { t } = useTranslation('matching');
  const isLinked = useRealtimeStatus() === 'ready';
  const count = useQuery(trpc.matching.waiting.queryOptions({ lang }, LIVE_COUNT)).data?.count;

  if (!isLinked) return t('waiting.reconnecting');
  if (count === undefined) return null;
  if (count === 0) return t('waiting.nobody');
  return count < WAITING_COUNT_MAX
    ? t('waiting.others', { count })
    : t('waiting.crowd', { least: count });
}

function TimeLeft({ until }: { until: Date }) {
  const { t } = useTranslation('matching');
  const format = useFormat();
  const seconds = Math.round((until.getTime() - useNow().getTime()) / SECOND_MS);
  return (
    <Text role="timer" variant="small" weight="medium">
      {t('waiting.timeLeft', { time: format.timer(seconds) })}
    </Text>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  centered: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.lg },
  beacon: { width: 152, height: 152, alignItems: 'center', justifyContent: 'center' },
  halo: {
    position: 'absolute',
    inset: 0,
    borderRadius: radius.round,
    backgroundColor: colors.fixMark,
  },
  disc: {
    padding: space.xl,
    borderRadius: radius.round,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  wishes: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: space.sm },
}));
