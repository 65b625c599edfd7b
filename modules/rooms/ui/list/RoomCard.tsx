import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { PressableCard } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { Tag } from '@/components/Tag';
import { Text } from '@/components/Text';
import { radius, space, TOUCH_TARGET } from '@/config/theme';
import { useNameOf } from '@/hooks/useNameOf';
import { themedStyles } from '@/hooks/useTheme';
import type { ListedRoom } from '@/schemas/rooms';

const FACES_SHOWN = 4;

interface RoomCardProps {
  room: ListedRoom;
  disabled: boolean;
  onEnter: () => void;
  onHostOptions?: () => void;
}

export function RoomCard({ room, disabled, onEnter, onHostOptions }: RoomCardProps) {
  const styles = useStyles();
  const { t } = useTranslation(['rooms', 'safety']);
  const name = useNameOf()(room.host);
  const topic = room.topic ?? t('untitled');
  const seats = { present: room.people.length, max: room.maxParticipants };
  const isFull = seats.present >= seats.max;

  return (
    <View>
      <PressableCard
        aria-label={t('list.card', { topic, level: room.level, ...seats })}
        disabled={disabled}
        onPress={onEnter}
      >
        <View style={styles.words}>
          <Text variant="subheading" tone="heading" lang={room.lang}>
            {topic}
          </Text>
          <Text variant="small" tone="quiet">
            {t('list.hostedBy', { name })}
          </Text>
        </View>
        <View style={styles.facts}>
          {room.level && <Tag tone="brand" label={room.level} />}
          <Tag
            icon="people-outline"
            tone={isFull ? 'warning' : 'neutral'}
            label={isFull ? t('list.full') : t('list.count', seats)}
          />
          <View style={styles.faces}>
            {room.people.slice(0, FACES_SHOWN).map((person) => (
              <View key={person.id} style={styles.face}>
                <Avatar person={person} size={28} />
              </View>
            ))}
          </View>
        </View>
      </PressableCard>
      {onHostOptions && (
        <IconButton
          icon="ellipsis-horizontal"
          label={t('safety:actionsFor', { name })}
          onPress={onHostOptions}
          style={styles.options}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  words: { paddingRight: TOUCH_TARGET - space.md },
  facts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  faces: { flexGrow: 1, flexDirection: 'row', justifyContent: 'flex-end' },
  face: { marginLeft: -6, borderWidth: 2, borderColor: colors.card, borderRadius: radius.round },
  options: { position: 'absolute', top: space.xs, right: space.xs },
}));
