import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ErrorNotice } from '@/components/ErrorNotice';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { showToast } from '@/components/Toast';
import { radius, space } from '@/config/theme';
import { useErrorText } from '@/hooks/useErrorText';
import { useServerEvent } from '@/hooks/useRealtime';
import { themedStyles } from '@/hooks/useTheme';
import type { CardWords } from '@/schemas/topicCards';
import { queryClient, trpc } from '@/state/server';

function useTopicCard(roomId: string) {
  const errorText = useErrorText();
  const filter = trpc.topicCards.current.queryFilter({ roomId });

  async function reread(): Promise<void> {
    // Even a first read that is still on its way may be of the card before.
    await queryClient.cancelQueries(filter);
    await queryClient.invalidateQueries(filter);
  }

  useServerEvent('topicCard.turned', (event) => event.roomId === roomId && reread());
  const query = useQuery(trpc.topicCards.current.queryOptions({ roomId }, { gcTime: 0 }));
  const turning = useMutation(
    trpc.topicCards.turn.mutationOptions({
      onError: (error) => showToast(errorText(error), 'danger'),
    })
  );
  return { query, turning };
}

/** Something to talk about, the same for everyone in the room. Anyone may turn it. */
export function TopicCard({ roomId }: { roomId: string }) {
  const { t } = useTranslation(['review', 'common']);
  const styles = useStyles();
  const { query, turning } = useTopicCard(roomId);
  const card = query.data;

  if (!card) {
    const retry = { label: t('common:retry'), onPress: () => void query.refetch() };
    return <ErrorNotice error={query.error} action={retry} />;
  }
  return (
    <View role="group" aria-label={t('topicCards.title')} style={styles.card}>
      <View aria-live="polite" style={styles.words}>
        <Text variant="caption" weight="semibold" tone="brand">
          {t(card.role ? 'topicCards.rolePlay' : 'topicCards.topic')}
        </Text>
        <Text selectable weight="semibold" tone="heading" lang={card.lang}>
          {card.prompt}
        </Text>
        {card.role !== null && (
          <Text selectable variant="small" lang={card.lang}>
            {card.role}
          </Text>
        )}
        {card.meaning && (
          <Text variant="caption" tone="neutral" lang={card.meaning.lang}>
            {onOneLine(card.meaning)}
          </Text>
        )}
      </View>
      <IconButton
        variant="outline"
        tone="brand"
        icon="shuffle-outline"
        label={t('topicCards.next')}
        busy={turning.isPending}
        onPress={() => turning.mutate({ roomId, number: card.number })}
      />
    </View>
  );
}

function onOneLine({ prompt, role }: CardWords): string {
  return role ? `${prompt} · ${role}` : prompt;
}

const useStyles = themedStyles(({ tones }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.md,
    borderRadius: radius.md,
    backgroundColor: tones.brand.tint,
  },
  words: { flex: 1, gap: 2 },
}));
