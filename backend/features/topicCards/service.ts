import { notFound, spendAllowance, type Platform, type RateLimit } from '@/backend/platform';
import { notify } from '@/backend/realtime';
import { MINUTE_MS } from '@/domain/durations';
import { levelIn } from '@/domain/partnerLevel';
import type { Profile } from '@/schemas/accounts';
import type { CardTurn, TopicCard } from '@/schemas/topicCards';

import { lowestOf, meaningLangOf, wordsOf } from './rules';
import { findMembers, openDeck, turnDeck } from './store';

const TURNS: RateLimit = { name: 'topic cards', max: 20, perMs: MINUTE_MS };

export async function currentCard(
  { db }: Platform,
  viewer: Profile,
  roomId: string
): Promise<TopicCard> {
  const members = await findMembers(db, roomId);
  const place = members.findIndex(({ id }) => id === viewer.id);
  const room = members[place]?.room;
  if (!room) throw notFound();

  const level = room.level ?? lowestOf(members.map((member) => levelIn(member, room.lang)));
  const deck = await openDeck(db, roomId, level);
  const meaningLang = meaningLangOf(viewer, room.lang);
  return {
    ...wordsOf(deck, room.lang, place),
    number: deck.turns,
    meaning: meaningLang ? wordsOf(deck, meaningLang, place) : null,
  };
}

export async function turnCard(
  platform: Platform,
  learnerId: string,
  turn: CardTurn
): Promise<void> {
  const { roomId } = turn;
  const members = await findMembers(platform.db, roomId);
  if (!members.some(({ id }) => id === learnerId)) throw notFound();

  await spendAllowance(platform, TURNS, learnerId);
  if (!(await turnDeck(platform.db, turn))) return;
  for (const { id } of members) notify(platform, id, { type: 'topicCard.turned', roomId });
}
