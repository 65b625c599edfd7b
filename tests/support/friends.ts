import { randomUUID } from 'node:crypto';

import { sql } from 'drizzle-orm';

import type { Platform } from '@/backend/platform';

import type { Peer } from './rooms';
import type { TestLearner } from './server';

export async function befriend(requester: TestLearner, addressee: TestLearner) {
  await requester.api.friends.request.mutate({ userId: addressee.id });
  await addressee.api.friends.accept.mutate({ userId: requester.id });
}

function post({ socket }: Peer, to: { id: string }, text: string, clientId: string) {
  socket.send({ type: 'dm.send', toId: to.id, clientId, text });
  return (answer: { clientId?: string }) => answer.clientId === clientId;
}

export function tell(
  from: Peer,
  to: { id: string },
  text: string,
  clientId: string = randomUUID()
) {
  return from.socket.next('dm.sent', post(from, to, text, clientId));
}

export async function refusalToTell(from: Peer, to: { id: string }, text = 'Hola') {
  const { reason, values, message } = await from.socket.next(
    'dm.refused',
    post(from, to, text, randomUUID())
  );
  return { reason, values, message };
}

/** Fills the empty chat that `befriend` made with "Line 1", "Line 2"..., a minute apart and all read. */
export async function seedChat(
  { db, clock }: Platform,
  requester: TestLearner,
  addressee: TestLearner,
  count: number
) {
  await db.execute(sql`
    with chat as (
      update friendships set last_seq = ${count}
      where requester_id = ${requester.id} and addressee_id = ${addressee.id}
      returning id, array[requester_id, addressee_id] as pair
    )
    insert into direct_messages (friendship_id, seq, from_id, to_id, client_id, text, sent_at, read_at)
    select id, n, pair[1 + n % 2], pair[2 - n % 2], gen_random_uuid(), 'Line ' || n,
      ${clock.now()}::timestamptz - (${count} - n + 1) * interval '1 minute', ${clock.now()}
    from chat, generate_series(1, ${count}::int) as n`);
}
