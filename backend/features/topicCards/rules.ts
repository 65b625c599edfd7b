import type { LangCode } from '@/domain/languages';
import { LEVELS, type Level } from '@/domain/levels';
import type { Profile } from '@/schemas/accounts';
import type { CardWords } from '@/schemas/topicCards';

import { DECKS } from './decks';
import type { Decks } from './decks/types';
import type { RoomDeck } from './tables';

const BANDS: Record<Level, keyof Decks> = { A1: 'A', A2: 'A', B1: 'B', B2: 'B', C1: 'C', C2: 'C' };

/** A pair gets cards that both can talk about. */
export function lowestOf(levels: (Level | undefined)[]): Level {
  return LEVELS.find((level) => levels.includes(level)) ?? 'A1';
}

export function meaningLangOf(viewer: Profile, roomLang: LangCode): LangCode | undefined {
  if (viewer.spokenLangs.includes(roomLang)) return undefined;
  return viewer.spokenLangs.find((lang) => lang === viewer.interfaceLang) ?? viewer.spokenLangs[0];
}

/** Neighbouring places get opposite roles. */
export function wordsOf(
  { roomId, level, turns }: RoomDeck,
  lang: LangCode,
  place: number
): CardWords {
  const cards = DECKS[lang][BANDS[level]];
  // A room's id is random, so each room cuts the deck somewhere else.
  const cut = parseInt(roomId.slice(0, 8), 16);
  const card = cards[(cut + turns) % cards.length] ?? cards[0];
  if (typeof card === 'string') return { lang, prompt: card, role: null };

  const [prompt, firstRole, secondRole] = card;
  return { lang, prompt, role: place % 2 === 0 ? firstRole : secondRole };
}
