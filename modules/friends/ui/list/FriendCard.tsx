import { isSameDay } from 'date-fns/isSameDay';
import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { PressableCard } from '@/components/Card';
import { Text } from '@/components/Text';
import { radius, space } from '@/config/theme';
import { useFormat } from '@/hooks/useFormat';
import { useNameOf } from '@/hooks/useNameOf';
import { themedStyles } from '@/hooks/useTheme';
import { usePorts } from '@/lib/ports';
import { COUNT_MAX, type Friend } from '@/schemas/friends';
import { useStoredValue } from '@/state/accountStorage';
import { useConnectivity } from '@/state/connectivity';

import { outbox } from '../../data/outbox';
import { chatPath } from '../../logic/paths';
import { useScriptLang } from '../useScriptLang';

function usePreview({ person, lastMessage }: Friend): string {
  const { t } = useTranslation('friends');
  const queued = useStoredValue(outbox).findLast(({ toId }) => toId === person.id);

  if (queued)
    return t(queued.refusal ? 'list.refusedMessage' : 'list.waitingMessage', { text: queued.text });
  if (!lastMessage) return t('list.noMessages');
  const { fromId, text } = lastMessage;
  return fromId === person.id ? text : t('list.ownMessage', { text });
}

export function FriendCard({ friend }: { friend: Friend }) {
  const { person, lastMessage, unreadCount } = friend;
  const styles = useStyles();
  const { t } = useTranslation('friends');
  const router = useRouter();
  const name = useNameOf()(person);
  const preview = usePreview(friend);
  const lang = useScriptLang(preview);
  const isOnline = useConnectivity() !== 'offline' && friend.isOnline;
  const hasUnread = unreadCount > 0;

  return (
    <PressableCard onPress={() => router.push(chatPath(person.id))} style={styles.card}>
      <View>
        <Avatar person={person} size={48} />
        {isOnline && <View role="img" aria-label={t('online')} style={styles.onlineDot} />}
      </View>
      <View style={styles.fill}>
        <View style={styles.line}>
          <Text weight="semibold" tone="heading" numberOfLines={1} style={styles.fill}>
            {name}
          </Text>
          {lastMessage && <SentAt moment={lastMessage.sentAt} />}
        </View>
        <View style={styles.line}>
          <Text
            variant="small"
            weight={hasUnread ? 'medium' : undefined}
            tone={hasUnread ? 'body' : 'quiet'}
            lang={lang}
            numberOfLines={1}
            style={styles.fill}
          >
            {preview}
          </Text>
          {hasUnread && <UnreadCount count={unreadCount} />}
        </View>
      </View>
    </PressableCard>
  );
}

function SentAt({ moment }: { moment: string }) {
  const format = useFormat();
  const isToday = isSameDay(moment, usePorts().clock.now());
  return (
    <Text variant="caption" tone="quiet">
      {isToday ? format.time(moment) : format.shortDate(moment)}
    </Text>
  );
}

function UnreadCount({ count }: { count: number }) {
  const styles = useStyles();
  const { t } = useTranslation('friends');
  return (
    <View role="img" aria-label={t('list.unread', { count })} style={styles.count}>
      <Text centered variant="caption" weight="semibold" style={styles.countText}>
        {count < COUNT_MAX ? count : t('manyUnread', { least: COUNT_MAX - 1 })}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(({ colors, tones }) => ({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: space.md },
  fill: { flex: 1 },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  onlineDot: {
    position: 'absolute',
    right: -2,
    bottom: -2,
    width: 18,
    height: 18,
    borderRadius: radius.round,
    borderWidth: 3,
    borderColor: colors.card,
    backgroundColor: colors.accent,
  },
  count: {
    minWidth: 22,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: radius.round,
    backgroundColor: tones.brand.solid,
  },
  countText: { color: tones.brand.onSolid },
}));
