import { cpSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { migrate } from 'drizzle-orm/node-postgres/migrator';

import { openChat } from '@/tests/support/chat';
import { clientOf } from '@/tests/support/client';
import { createTestDatabase } from '@/tests/support/database';
import { startTestServer } from '@/tests/support/server';

import { createPool, databaseOver } from '../db/database';
import journal from '../db/migrations/meta/_journal.json';
import { fingerprint } from '../platform';
import { createLogger } from '../platform/logger';

const [ANA, BEN, SESSION, LINE, CHAT, AVATAR] = [1, 2, 3, 4, 5, 6].map(
  (number) => `00000000-0000-4000-8000-00000000000${number}`
);
const THEN = `'2027-02-28T09:00Z'`;

/** What a server would have stored, by the migration after which it could first do so. */
const ROWS = {
  '0000_accounts': `
    insert into profiles (id, email, display_name, spoken_langs, learning, active_lang, is_onboarded, created_at)
    values ('${ANA}', 'ana@example.com', 'Ana 安娜', '["en"]', '[{"lang":"es","level":"A2"}]', 'es', true, ${THEN}),
      ('${BEN}', 'ben@example.com', 'Ben', '["de"]', '[{"lang":"es","level":"B1"}]', 'es', true, ${THEN});
    insert into profiles (status, created_at) values ('deleted', ${THEN});
    insert into logins (user_id, token_hash, last_used_at) values ('${ANA}', '${fingerprint('old')}', ${THEN});
    insert into avatars values ('${AVATAR}', '${ANA}', 'picture');
    insert into sign_in_codes (email_hash, code_hash, start_attempt_hash, expires_at) values ('a', 'b', 'c', ${THEN});
    insert into rate_windows values ('exports:a', 2, ${THEN})`,
  '0001_tutor_sessions': `
    insert into ai_sessions (id, user_id, kind, lang, level, started_at, last_active_at, message_count)
    values ('${SESSION}', '${ANA}', 'chat', 'es', 'A2', ${THEN}, ${THEN}, 1);
    insert into ai_messages (id, session_id, turn, role, text, created_at, client_id, input_mode, reason_lang, checked)
    values ('${LINE}', '${SESSION}', 1, 'user', 'Yo soy cansado', ${THEN}, 'one', 'typed', 'en', true),
      (gen_random_uuid(), '${SESSION}', 1, 'tutor', '¿Por qué?', ${THEN}, null, null, null, null);
    insert into corrections (id, message_id, position, original, corrected, reason, category)
    values (gen_random_uuid(), '${LINE}', 0, 'Yo soy cansado', 'Estoy cansado', 'A state.', 'grammar')`,
  '0002_billing_and_progress': `
    insert into payments (user_id, product, amount_minor, currency, at, store_txn_id)
    values ('${ANA}', 'instant', 299, 'USD', ${THEN}, 'first');
    insert into credit_grants (user_id, product, voice_seconds, messages, used_messages, valid_from, expires_at, purchase_ref)
    values ('${ANA}', 'instant', 900, 60, 1, ${THEN}, '2027-03-07T09:00Z', 'first');
    insert into practice_days (user_id, date, timezone, ai_seconds, streak, next_day_ends_at)
    values ('${ANA}', '2027-02-28', 'UTC', 120, 1, '2027-03-02T00:00Z')`,
  '0006_rooms_matching_safety': `
    insert into meetings (user_id, other_id, room_id, met_at) values ('${ANA}', '${BEN}', gen_random_uuid(), ${THEN})`,
  '0010_friends': `
    insert into friendships (id, requester_id, addressee_id, state, was_ever_accepted, active_at, last_seq)
    values ('${CHAT}', '${ANA}', '${BEN}', 'accepted', true, ${THEN}, 1);
    insert into direct_messages (friendship_id, seq, from_id, to_id, client_id, text, sent_at)
    values ('${CHAT}', 1, '${BEN}', '${ANA}', 'one', '¡Hola!', ${THEN})`,
};

const migrationsFolder = mkdtempSync(path.join(tmpdir(), 'saywren-migrations-'));
let database, pool, server;

beforeAll(() => cpSync(`${__dirname}/../db/migrations`, migrationsFolder, { recursive: true }));
beforeEach(async () => {
  database = await createTestDatabase();
  pool = createPool(database.url, createLogger('silent'), { size: 1 });
});
afterEach(async () => {
  await Promise.all([server?.stop(), pool.end()]);
  await database.drop();
});
afterAll(() => rmSync(migrationsFolder, { recursive: true }));

async function migrateUpTo({ idx }) {
  const shorter = { ...journal, entries: journal.entries.slice(0, idx + 1) };
  writeFileSync(`${migrationsFolder}/meta/_journal.json`, JSON.stringify(shorter));
  await migrate(databaseOver(pool), { migrationsFolder });
}

async function rowsOf(tables) {
  const read = async (table) => [table, (await pool.query(`table ${table} order by 1`)).rows];
  return Object.fromEntries(await Promise.all(tables.map(read)));
}

async function fill({ tag }) {
  if (!ROWS[tag]) return {};
  await pool.query(ROWS[tag]);
  return rowsOf(ROWS[tag].match(/(?<=insert into )\w+/g));
}

async function openWithTodaysServer() {
  server = await startTestServer({ environment: { DATABASE_URL: database.url } });
  return clientOf(server.url, 'old');
}

test('a database filled at the first migration opens whole after the last', async () => {
  const [first] = journal.entries;
  await migrateUpTo(first);
  const stored = await fill(first);

  const { api } = await openWithTodaysServer();

  expect(await rowsOf(Object.keys(stored))).toMatchObject(stored);
  expect(await api.home.summary.query()).toMatchObject({ streak: 0, balance: { messages: 0 } });
  expect((await api.account.export.mutate()).profile.displayName).toBe('Ana 安娜');
  expect(await (await fetch(`${server.url}/avatars/${AVATAR}`)).text()).toBe('picture');
});

test('so does one that was in use through every migration', async () => {
  const stored = {};
  for (const migration of journal.entries) {
    await migrateUpTo(migration);
    Object.assign(stored, await fill(migration));
  }

  const ana = await openWithTodaysServer();
  const { home, history, review, safety, dm } = ana.api;

  const applied = await pool.query('table drizzle.__drizzle_migrations');
  expect(applied.rowCount).toBe(journal.entries.length);
  expect(await rowsOf(Object.keys(stored))).toMatchObject(stored);
  expect(await home.summary.query()).toMatchObject({ streak: 1, balance: { messages: 59 } });
  expect((await history.get.query({ id: SESSION })).messages).toHaveLength(2);
  expect((await review.due.query()).items).toMatchObject([{ corrected: 'Estoy cansado' }]);
  expect((await safety.recentPeople.query({})).items).toMatchObject([{ person: { id: BEN } }]);
  expect((await dm.list.query({ userId: BEN })).items).toMatchObject([{ text: '¡Hola!' }]);

  const chat = await openChat(ana);
  await chat.send();
  expect(await chat.messagesLeft()).toBe(58);
});
