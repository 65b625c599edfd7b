import { sql } from 'drizzle-orm';

import type { Platform } from '@/backend/platform';

interface Past {
  sessions: number;
  turnsEach: number;
}

/** An hour apart, with a card on each turn. Only the oldest 25 are French calls. */
export async function seedSessions(
  { db, clock }: Platform,
  learnerId: string,
  { sessions, turnsEach }: Past
): Promise<void> {
  await db.execute(sql`
    with new_sessions as (
      insert into ai_sessions
        (id, user_id, kind, lang, level, started_at, last_active_at, message_count)
      select gen_random_uuid(), ${learnerId},
        (case when age > ${sessions} - 25 then 'voice' else 'chat' end)::session_kind,
        (case when age > ${sessions} - 25 then 'fr' else 'es' end)::lang_code,
        'A2', ${clock.now()}::timestamptz - age * interval '1 hour', ${clock.now()}, ${turnsEach}
      from generate_series(1, ${sessions}::int) as age
      returning id, started_at
    ), new_messages as (
      insert into ai_messages
        (id, session_id, turn, role, text, created_at, client_id, input_mode, reason_lang, checked)
      select gen_random_uuid(), id, turn, role, 'Hoy yo soy cansado, porque trabajo mucho.',
        started_at, case when role = 'user' then turn end, 'typed', 'en', true
      from new_sessions, generate_series(1, ${turnsEach}::int) as turn,
        unnest(enum_range(null::message_role)) as role
      returning id, role
    )
    insert into corrections (id, message_id, position, original, corrected, reason, category)
    select gen_random_uuid(), id, 0, 'yo soy cansado', 'estoy cansado',
      'A passing state takes estar.', 'grammar'
    from new_messages where role = 'user'
  `);
  await db.execute(sql`analyze ai_sessions, ai_messages, corrections`);
}
