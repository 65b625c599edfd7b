import { randomUUID } from 'node:crypto';

import { openChat } from '@/tests/support/chat';
import { report, reportHost, signInModerator } from '@/tests/support/console';
import { buy } from '@/tests/support/credits';
import { addPeer, createRoom, gather, join, write } from '@/tests/support/rooms';
import { serverForFile } from '@/tests/support/serverForFile';

const server = serverForFile();
let moderator;

beforeAll(async () => {
  moderator = await signInModerator(server);
});

const peopleIn = (page) =>
  [...page.matchAll(/href="\/console\/people\/([\w-]+)"/g)].map(([, id]) => id);

test('the queue lists each person once, the auto-muted first and then the longest wait', async () => {
  const reporters = [await server.addLearner(), await server.addLearner()];
  const waiting = [];
  for (let count = 0; count < 26; count += 1) {
    const host = await server.addLearner();
    await createRoom(host);
    await report(reporters[count % 2], host);
    waiting.push(host);
  }
  await report(reporters[1], waiting[0]);
  const muted = await server.addLearner();
  await reportHost(server, muted, 3);

  const first = await moderator.read();
  const second = await moderator.read(first.match(/href="\/console(\?after=\w+)"/)[1]);

  expect(peopleIn(first + second)).toEqual([muted, ...waiting].map(({ id }) => id));
  expect(second).not.toContain('Next page');
});

test('markup in a name, topic, message, note, reason or search stays text', async () => {
  const markup = `"'><script>x()</script>`;
  const ben = await addPeer(server, { displayName: markup, interests: [markup] });
  const ana = await addPeer(server, { displayName: markup });
  const roomId = await createRoom(ben, { topic: markup });
  for (const peer of [ben, ana]) await join(peer, roomId);
  await write(ben, roomId, markup);
  await report(ana, ben, { roomId, note: markup });
  await reportHost(server, ben, 2);

  const pages = [await moderator.read(), await moderator.read('/rooms')];
  await moderator.act('suspend', ben, { reason: markup });
  for (const path of [`/people/${ben.id}`, '/record', `/people?q=${encodeURIComponent(markup)}`]) {
    pages.push(await moderator.read(path));
  }
  pages.push((await moderator.post('/sign-in', { email: markup })).text);

  for (const page of pages) {
    expect(page).toContain('&quot;&#39;&gt;&lt;script&gt;');
    expect(page).not.toContain('<script');
  }
});

test('staff see the reported evidence, and no tutor session or other chat', async () => {
  const [ana, ben, cleo] = [await addPeer(server), await addPeer(server), await addPeer(server)];
  await buy(ben);
  await (await openChat(ben, { lang: 'fr' })).send('Un secret pour Wren');
  await write(ben, await gather(ben, cleo), 'Un secret pour Cleo');
  await write(ben, await gather(ben, ana), 'Une menace');
  await report(ana, ben);

  const page = await moderator.read(`/people/${ben.id}`);
  expect(page).toContain('Une menace');
  expect(page).not.toContain('secret');
});

test('an account is found by its address, its id or the start of its name', async () => {
  const zoe = await server.addLearner({ displayName: 'Zoë 100%' });
  const find = async (q) => peopleIn(await moderator.read(`/people?${new URLSearchParams({ q })}`));

  for (const query of [` ${zoe.email.toUpperCase()} `, zoe.id, 'zoë', 'ZOë  100%']) {
    expect(await find(query)).toEqual([zoe.id]);
  }
  for (const query of ['%', 'Z_', '\\', '\0', 'nobody@example.com']) {
    expect(await find(query)).toEqual([]);
  }
});

test.each([
  ['/nowhere', 404],
  ['/people/x', 404],
  [`/people/${randomUUID()}`, 404],
  ['?after=x', 400],
  ['?after=99999_1', 200],
  ['/record?beforeSeq=1e99', 400],
  ['/rooms?cursor=x', 400],
])('an odd address gets a page, not a failure (%#)', async (path, status) => {
  expect(await moderator.get(path)).toMatchObject({
    status,
    text: expect.stringContaining('<h1>'),
  });
});
