import fc from 'fast-check';

import { admit, reasonToRefuse } from '../seats/admission';
import { endedSpell, withCompany } from '../seats/company';
import { withConsequences } from '../seats/consequences';
import { holdSeat, seated, unseat } from '../seats/seating';

const SEATS = 3;
const PEOPLE = ['ana', 'ben', 'cleo', 'dev', 'eli'];

const EMPTY_ROOM = {
  room: {
    type: 'group',
    state: 'open',
    maxParticipants: SEATS,
    revision: 0,
    hostId: 'cleo',
    hostHeldUntil: null,
    closesAt: null,
  },
  stays: [],
  blocks: [{ blockerId: 'ana', blockedId: 'ben' }],
};

const ACTS = {
  join(seating, userId, now) {
    const visitor = { userId, connectionId: userId, stayId: userId };
    return reasonToRefuse(seating, visitor) ? seating : admit(seating, visitor, now);
  },
  leave: (seating, userId, now) =>
    unseat(
      seating,
      seating.stays.filter((stay) => stay.userId === userId),
      'left',
      now
    ),
  drop: holdSeat,
};

const histories = fc.array(
  fc.record({
    act: fc.constantFrom('join', 'join', 'leave', 'drop'),
    userId: fc.constantFrom(...PEOPLE),
    afterSeconds: fc.nat(30),
  }),
  { minLength: 10, maxLength: 60 }
);

function* replay(history) {
  let before = EMPTY_ROOM;
  let now = new Date(0);
  for (const { act, userId, afterSeconds } of history) {
    now = new Date(now.getTime() + afterSeconds * 1000);
    const after = withCompany(withConsequences(ACTS[act](before, userId, now), now), now);
    yield { before, after, now, afterSeconds };
    before = { ...after, stays: seated(after) };
  }
}

test('whatever people do, seats are distinct and few, the host is inside, and a blocked pair is not', () => {
  fc.assert(
    fc.property(histories, (history) => {
      for (const { after } of replay(history)) {
        const userIds = seated(after).map(({ userId }) => userId);
        const seats = seated(after).map(({ seat }) => seat);

        expect(new Set(seats.filter((seat) => seat < SEATS)).size).toBe(userIds.length);
        expect(userIds.includes(after.room.hostId)).toBe(userIds.length > 0);
        expect(after.room.state === 'live').toBe(userIds.length > 0);
        expect(userIds).not.toEqual(expect.arrayContaining(['ana', 'ben']));
      }
    })
  );
});

test('the spells of company add up to the seconds spent connected with someone else', () => {
  const goodbyes = PEOPLE.map((userId) => ({ act: 'leave', userId, afterSeconds: 0 }));

  fc.assert(
    fc.property(histories, fc.constantFrom(...PEOPLE), (history, userId) => {
      let lived = 0;
      let credited = 0;
      for (const { before, after, now, afterSeconds } of replay([...history, ...goodbyes])) {
        const connected = before.stays
          .filter((stay) => stay.connectionId)
          .map((stay) => stay.userId);
        if (connected.length > 1 && connected.includes(userId)) lived += afterSeconds;

        const stay = after.stays.find((any) => any.userId === userId);
        credited += (stay && endedSpell(before, stay, now)?.seconds) ?? 0;
      }
      expect(credited).toBe(lived);
    })
  );
});
