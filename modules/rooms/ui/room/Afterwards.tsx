import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import type { IconName } from '@/components/Icon';
import { EmptyState } from '@/components/ScreenStates';
import { Section } from '@/components/Section';
import type { Tone } from '@/config/theme';
import { useProfile } from '@/hooks/useProfile';
import { PersonCard } from '@/modules/safety';
import type { Person } from '@/schemas/accounts';
import type { RoomEnding, RoomView } from '@/schemas/rooms';

import { partnerIn } from '../../logic/members';

const LOOKS: Record<RoomEnding, { icon: IconName; tone: Tone }> = {
  left: { icon: 'checkmark-circle-outline', tone: 'brand' },
  partnerLeft: { icon: 'checkmark-circle-outline', tone: 'brand' },
  noShow: { icon: 'hourglass-outline', tone: 'warning' },
  dropped: { icon: 'cloud-offline-outline', tone: 'warning' },
  removed: { icon: 'exit-outline', tone: 'danger' },
  closed: { icon: 'shield-outline', tone: 'neutral' },
  elsewhere: { icon: 'phone-portrait-outline', tone: 'info' },
  full: { icon: 'people-outline', tone: 'warning' },
  unavailable: { icon: 'lock-closed-outline', tone: 'neutral' },
};

function mayJoinAgain(ending: RoomEnding, room: RoomView | undefined): boolean {
  if (ending === 'dropped') return room?.type === 'group';
  return ending === 'elsewhere' || ending === 'full';
}

interface AfterwardsProps {
  ending: RoomEnding;
  /** Known only if the learner got in. */
  room?: RoomView;
  onJoinAgain: () => void;
  onChoose: (person: Person) => void;
}

export function Afterwards({ ending, room, onJoinAgain, onChoose }: AfterwardsProps) {
  const { t } = useTranslation('rooms');
  const router = useRouter();
  const learnerId = useProfile().id;
  const partner = room && partnerIn(room, learnerId);

  const joinAgain = { label: t('afterwards.rejoin'), onPress: onJoinAgain };
  const findPartner = { label: t('findPartner'), onPress: () => router.replace('/match') };

  return (
    <>
      <EmptyState
        {...LOOKS[ending]}
        title={t(`endings.${ending}.title`)}
        message={t(`endings.${ending}.message`)}
        action={mayJoinAgain(ending, room) ? joinAgain : findPartner}
      >
        <Button
          variant="plain"
          label={t('afterwards.rooms')}
          onPress={() => router.dismissTo('/rooms')}
        />
      </EmptyState>
      {partner && ending !== 'noShow' && (
        <Section title={t('afterwards.partner')}>
          <PersonCard person={partner.person} onPress={() => onChoose(partner.person)} />
        </Section>
      )}
    </>
  );
}
