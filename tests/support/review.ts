import { sql } from 'drizzle-orm';

import type { Platform } from '@/backend/platform';

import { seedSessions } from './seedSessions';
import type { TestLearner, TestServer } from './server';

/** Due or not, soonest first. */
export async function cardsOf({ api }: TestLearner) {
  const { items, upcoming } = await api.review.due.query();
  return [...items, ...upcoming];
}

/** Has the tutor's next answer correct the whole sentence, as real models do. */
export function scriptCorrection(server: TestServer, original: string, corrected: string) {
  const corrections = [{ original, corrected, reason: 'It is said so.', category: 'grammar' }];
  server.tutor.script({ output: { reply: 'Vale.', corrections } });
}

/** Each for a mistake of its own, and all overdue. */
export async function seedCards(platform: Platform, learnerId: string, count: number) {
  await seedSessions(platform, learnerId, { sessions: count / 4, turnsEach: 4 });
  await platform.db.execute(sql`
    with cards as (
      insert into review_cards (user_id, lang, mistake_key, due_at, slips, created_at)
      select user_id, 'es', corrections.id, started_at, turn, started_at
      from ai_sessions
      join ai_messages on session_id = ai_sessions.id
      join corrections on message_id = ai_messages.id
      where user_id = ${learnerId}
      returning id, mistake_key
    )
    insert into mistakes (card_id, correction_id) select id, mistake_key from cards
  `);
  await platform.db.execute(sql`analyze review_cards, mistakes`);
}
