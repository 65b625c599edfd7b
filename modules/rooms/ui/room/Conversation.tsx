import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { ExitGuard } from '@/components/ExitGuard';
import { Screen } from '@/components/Screen';
import { Tag } from '@/components/Tag';
import { radius, shadows, space } from '@/config/theme';
import { SECOND_MS } from '@/domain/durations';
import { NATIVE_NAMES } from '@/domain/languages';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import { useProfile } from '@/hooks/useProfile';
import { themedStyles } from '@/hooks/useTheme';
import { TopicCard } from '@/modules/topicCards';
import type { Person } from '@/schemas/accounts';

import { partnerIn } from '../../logic/members';
import type { Presence, Visit } from '../../logic/visit';
import { Controls } from './Controls';
import { PartnerIntro } from './PartnerIntro';
import { RoomComposer } from './RoomComposer';
import { RoomLog } from './RoomLog';
import { RoomNotice } from './RoomNotice';
import { SpeakerGrid } from './SpeakerGrid';

interface ConversationProps {
  visit: Visit;
  presence: Presence;
  onChoose: (person: Person) => void;
}

export function Conversation(props: ConversationProps) {
  const { t } = useTranslation('rooms');
  const { chat } = props.visit;
  const { room, enteredAt } = props.presence;
  const isGroup = room.type === 'group';
  const language = NATIVE_NAMES[room.lang];

  return (
    <Screen
      title={room.topic ?? t(isGroup ? 'untitled' : 'oneOnOne')}
      titleLang={room.topic ? room.lang : undefined}
      subtitle={room.level ? t('languageAndLevel', { language, level: room.level }) : language}
      right={<ElapsedTime since={enteredAt} />}
      backTo="/rooms"
      scroll={false}
      footer={<RoomComposer chat={chat} room={room} />}
    >
      <Stage {...props} />
      <RoomLog
        chat={chat}
        roomId={room.id}
        lang={room.lang}
        onChooseAuthor={isGroup ? props.onChoose : undefined}
      />
      <ExitGuard
        isActive={room.members.length > 1}
        title={t('exit.title')}
        message={t('exit.message')}
        confirmLabel={t('controls.leave')}
        cancelLabel={t('exit.stay')}
      />
    </Screen>
  );
}

function Stage({ visit, presence, onChoose }: ConversationProps) {
  const styles = useStyles();
  const partner = partnerIn(presence.room, useProfile().id);
  const choosePartner = partner && (() => onChoose(partner.person));

  return (
    <View style={styles.stage}>
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.people}
      >
        <RoomNotice presence={presence} />
        {choosePartner ? (
          <PartnerIntro presence={presence} partner={partner} onPress={choosePartner} />
        ) : (
          <SpeakerGrid presence={presence} onChoose={onChoose} />
        )}
        <TopicCard roomId={presence.room.id} />
      </ScrollView>
      <View style={styles.divider} />
      <Controls visit={visit} presence={presence} onChoose={onChoose} />
    </View>
  );
}

function ElapsedTime({ since }: { since: Date }) {
  const styles = useStyles();
  const format = useFormat();
  const seconds = (useNow().getTime() - since.getTime()) / SECOND_MS;
  return (
    <View role="timer" style={styles.timer}>
      <Tag icon="time-outline" label={format.timer(seconds)} />
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  // The people scroll within their share, so that the chat keeps some room above a keyboard.
  stage: {
    maxHeight: '66%',
    borderBottomLeftRadius: radius.xl,
    borderBottomRightRadius: radius.xl,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  people: { gap: space.md, paddingVertical: space.md, paddingHorizontal: space.gutter },
  divider: {
    height: 1,
    marginHorizontal: space.gutter,
    marginBottom: space.xs,
    backgroundColor: colors.line,
  },
  timer: { paddingRight: space.md },
}));
