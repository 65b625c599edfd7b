import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { ListGroup } from '@/components/ListGroup';
import { ListRow } from '@/components/ListRow';
import { useProfile } from '@/hooks/useProfile';
import { PersonSheet } from '@/modules/safety';
import type { Person } from '@/schemas/accounts';

import { memberIn } from '../../logic/members';
import type { Visit } from '../../logic/visit';

interface MemberSheetProps {
  visit: Visit;
  roomId: string;
  person: Person;
  onClose: () => void;
}

export function MemberSheet({ visit, roomId, person, onClose }: MemberSheetProps) {
  const { t } = useTranslation('rooms');
  const room = useStore(visit.store, (state) =>
    state.status === 'inside' ? state.room : undefined
  );
  const member = room && memberIn(room, person.id);
  const isHost = useProfile().id === room?.hostId;

  function remove() {
    visit.remove(person.id);
    onClose();
  }

  return (
    <PersonSheet subject={{ person, roomId, isBlocked: member?.isBlocked }} onClose={onClose}>
      {isHost && (
        <ListGroup>
          <ListRow
            icon="person-remove-outline"
            tone="neutral"
            title={t('members.remove')}
            subtitle={t('members.removeHint')}
            onPress={remove}
          />
        </ListGroup>
      )}
    </PersonSheet>
  );
}
