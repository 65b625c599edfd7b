import { sql } from 'drizzle-orm';
import * as z from 'zod';

import { CloseCode } from '@/schemas/socket';
import { openChat } from '@/tests/support/chat';
import { clientOf, refusal } from '@/tests/support/client';
import { buy } from '@/tests/support/credits';
import { twoServersForFile } from '@/tests/support/twoServers';

import { setStanding } from '../features/accounts';
import { defineJob } from '../jobs';

const jobRuns = [];
const countedJob = defineJob({
  name: 'counted',
  input: z.object({ number: z.number() }),
  run: async (_platform, { number }) => void jobRuns.push(number),
});

const { east, west, people, pass } = twoServersForFile({ jobs: [countedJob] });
const inTheWest = ({ token }) => clientOf(west.url, token);

test('a sign-out and a suspension close sockets on the other server', async () => {
  const [ana, ben] = await people(2);

  await inTheWest(ana).post('/auth/sign-out');
  await setStanding(east.platform, ben.id, { isMuted: false, suspensionReason: 'Spam' });

  expect(await ana.socket.closed).toBe(CloseCode.signedOut);
  expect(await ben.socket.closed).toBe(CloseCode.suspended);
});

test('a sign-out, a suspension or a mute that was stored and never told holds within 30 s', async () => {
  const [signedOut, suspended, muted, bystander] = await people(4);
  const { db } = east.platform;
  await db.execute(sql`delete from logins where user_id = ${signedOut.id}`);
  await db.execute(sql`update profiles set status = 'suspended' where id = ${suspended.id}`);
  await db.execute(sql`update profiles set is_muted = true where id = ${muted.id}`);

  await east.advance(30_000);

  const codes = await Promise.all([signedOut, suspended, muted].map(({ socket }) => socket.closed));
  expect(codes).toEqual(Array(3).fill(CloseCode.restarting));
  await bystander.socket.roundTrip();
});

test('a reply streams to a socket on the other server', async () => {
  const [ana] = await people(1);
  await buy(ana);
  const { reply } = await (await openChat(inTheWest(ana), { lang: 'fr' })).send('Bonjour');

  await ana.socket.roundTrip();
  const deltas = ana.socket.unread.filter(({ type }) => type === 'tutor.delta');
  expect(deltas.map(({ text }) => text).join('')).toBe(reply);
});

test('a call that a device on the other server takes over is metered once', async () => {
  const [ana] = await people(1);
  await buy(ana);
  const { id: sessionId } = await ana.api.tutor.start.mutate({ kind: 'voice', lang: 'fr' });
  const tablet = await inTheWest(ana).connect();

  ana.socket.send({ type: 'voice.start', sessionId });
  await ana.socket.next('voice.started');
  await pass(3);
  tablet.send({ type: 'voice.start', sessionId });
  expect((await ana.socket.next('voice.ended')).reason).toBe('takenOver');
  await pass(4);
  await tablet.roundTrip();

  expect((await ana.api.billing.summary.query()).voiceSeconds).toBe(900 - 7);
});

test('a limit counts the calls to both servers', async () => {
  const [ana] = await people(1);
  const exportFrom = ({ api }) => api.account.export.mutate();
  await Promise.all([ana, ana, ana, inTheWest(ana), inTheWest(ana)].map(exportFrom));

  await expect(exportFrom(inTheWest(ana))).rejects.toMatchObject(
    refusal('server:refusals.tooFrequent')
  );
});

test('each job runs once, though both servers reach for it', async () => {
  const numbers = Array.from({ length: 40 }, (_, number) => number);
  await Promise.all(numbers.map((number) => countedJob.enqueue(east.platform, { number })));

  await Promise.all([east.runDue(), west.runDue()]);

  expect(jobRuns.toSorted((a, b) => a - b)).toEqual(numbers);
});
