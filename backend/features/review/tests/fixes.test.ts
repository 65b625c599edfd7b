import { gatheringEvidence } from '@/backend/features/safety';
import { DAY_MS } from '@/domain/durations';
import { openChat } from '@/tests/support/chat';
import { refusal } from '@/tests/support/client';
import { buy } from '@/tests/support/credits';
import { befriend, tell } from '@/tests/support/friends';
import { cardsOf, scriptCorrection } from '@/tests/support/review';
import { addPeer, gather, join, received, write } from '@/tests/support/rooms';
import { serverForFile } from '@/tests/support/serverForFile';

import { suggestFix } from '../fixes/service';

const server = serverForFile();
const WRONG = 'Je suis faim';
const FIX = { corrected: 'J’ai faim', note: 'La faim va avec avoir.' };
const NOT_CORRECTABLE = refusal('review:refusals.notCorrectable');

const suggest = ({ api }, at, fix = {}) => api.review.suggestFix.mutate({ ...at, ...FIX, ...fix });
const offersOf = async ({ api }) => (await api.review.due.query()).offeredFixes;

async function inRoom() {
  const [ana, ben] = [await addPeer(server), await addPeer(server, { displayName: 'Ben' })];
  const roomId = await gather(ana, ben);
  const { seq } = await write(ana, roomId, WRONG);
  return { ana, ben, roomId, at: { chat: { roomId }, seq } };
}

async function inDirectChat(form = {}) {
  const [ana, ben] = [await addPeer(server, form), await addPeer(server)];
  await befriend(ana, ben);
  const { seq } = await tell(ana, ben, WRONG);
  return { ana, ben, at: { chat: { userId: ana.id }, seq } };
}

async function addOffer(learner, choice = {}) {
  const [{ id }] = await offersOf(learner);
  await learner.api.review.addFix.mutate({ id, ...choice });
  return id;
}

test('a fix is seen by the two alone, and becomes one card when its receiver adds it', async () => {
  const { ana, ben, roomId, at } = await inRoom();
  const cleo = await addPeer(server);
  await join(cleo, roomId);

  await Promise.all([suggest(ben, at), suggest(ben, at)]);
  const [fix, ...more] = await ana.api.review.fixes.query({ roomId });
  expect([fix, more]).toMatchObject([{ ...FIX, original: WRONG, state: 'offered' }, []]);
  expect(await received(ana, 'review.fixOffered')).toMatchObject([{ authorName: 'Ben' }]);
  expect(await cleo.api.review.fixes.query({ roomId })).toEqual([]);
  await expect(ben.api.review.addFix.mutate({ id: fix.id })).rejects.toMatchObject(
    refusal('server:refusals.notFound')
  );
  expect(await cardsOf(ana)).toEqual([]);

  await Promise.all([1, 2].map(() => ana.api.review.addFix.mutate({ id: fix.id })));
  expect(await cardsOf(ana)).toMatchObject([
    { original: WRONG, corrected: FIX.corrected, reason: FIX.note, source: 'partner', lang: 'fr' },
  ]);
  expect(await ben.api.review.fixes.query({ roomId })).toMatchObject([{ state: 'sent' }]);
});

test('a fix from a direct chat is added in a chosen language, and can be dismissed', async () => {
  const learning = ['es', 'fr'].map((lang) => ({ lang, level: 'A2' }));
  const { ana, ben, at } = await inDirectChat({ learning });
  await suggest(ben, at);

  const correctionId = await addOffer(ana, { lang: 'fr' });
  expect(await cardsOf(ana)).toMatchObject([{ correctionId, lang: 'fr' }]);

  await ana.api.review.record.mutate({ results: [{ kind: 'dismissal', correctionId }] });
  expect(await cardsOf(ana)).toEqual([]);
  expect(await ana.api.review.fixes.query({ userId: ben.id })).toMatchObject([
    { state: 'dismissed' },
  ]);
});

test("a partner's words never reach the model, even on a card that Wren shares", async () => {
  const { ana, ben, roomId, at } = await inRoom();
  await buy(ana);
  scriptCorrection(server, 'Hier je suis faim', 'Hier j’ai faim');
  await (await openChat(ana, { lang: 'fr' })).send('Hier je suis faim');
  await suggest(ben, at);
  await addOffer(ana);
  const { seq } = await write(ana, roomId, 'Un pamplemouse');
  await suggest(ben, { ...at, seq }, { corrected: 'Un pamplemousse' });
  await addOffer(ana);

  await (await openChat(ana, { lang: 'fr' })).send('Salut');
  const { input, body } = server.tutor.requests.at(-1);
  expect(await cardsOf(ana)).toHaveLength(2);
  expect(input.stubbornMistakes).toEqual([
    { original: 'Hier je suis faim', corrected: 'Hier j’ai faim' },
  ]);
  expect(JSON.stringify(body)).not.toMatch(/pamplemous|va avec avoir/);
});

test("only someone else's message that one was shown, in a chat that one is in, takes a fix", async () => {
  const { ana, ben, roomId, at } = await inRoom();
  const [latecomer, stranger] = [await addPeer(server), await addPeer(server)];
  await join(latecomer, roomId);
  ben.socket.send({ type: 'room.leave', roomId });
  await ben.socket.next('room.left');

  for (const author of [ana, ben, latecomer, stranger]) {
    await expect(suggest(author, at)).rejects.toMatchObject(NOT_CORRECTABLE);
  }
  await expect(suggest(stranger, { chat: { userId: ana.id }, seq: 1 })).rejects.toMatchObject(
    NOT_CORRECTABLE
  );
});

test.each([
  ['room', inRoom],
  ['direct chat', inDirectChat],
])('a block hides the fixes in a %s, and stops new ones as for a stranger', async (_, open) => {
  const { ana, ben, at } = await open();
  await suggest(ben, at);
  await ana.api.safety.block.mutate({ userId: ben.id });

  expect(await offersOf(ana)).toEqual([]);
  await expect(suggest(ben, at)).rejects.toMatchObject(NOT_CORRECTABLE);
});

test('bad fixes are refused by name', async () => {
  const { ben, at } = await inDirectChat();
  await suggest(ben, at);

  for (const [fix, reason] of [
    [{ corrected: ' Je  suis faim\n' }, 'unchanged'],
    [{ corrected: ' ' }, 'fixLength'],
    [{ corrected: 'a'.repeat(1001) }, 'fixLength'],
    [{ note: 'a'.repeat(201) }, 'noteLength'],
    [{ corrected: 'J’ai très faim' }, 'alreadyFixed'],
    [{ seq: 2 ** 40 }, 'notCorrectable'],
  ]) {
    await expect(suggest(ben, at, fix)).rejects.toMatchObject(refusal(`review:refusals.${reason}`));
  }
});

test('someone who is muted sends no fix, and nobody more than ten a minute', async () => {
  const { ana, ben, at } = await inDirectChat();
  const muted = { ...ben.profile, isMuted: true };
  await expect(suggestFix(server.platform, muted, { ...at, ...FIX })).rejects.toMatchObject({
    body: { reason: 'safety:refusals.muted' },
  });

  for (let sent = 0; sent < 10; sent += 1) {
    await suggest(ben, { ...at, seq: (await tell(ana, ben, WRONG)).seq });
  }
  await expect(suggest(ben, at)).rejects.toMatchObject(refusal('server:refusals.tooFrequent'));
});

test('a fix is evidence in a report, is in both exports, and goes with its author', async () => {
  const { ana, ben, at } = await inDirectChat();
  await suggest(ben, at);
  await addOffer(ana);

  const evidence = await gatheringEvidence.call(server.platform, {
    reporterId: ana.id,
    targetId: ben.id,
    limit: 50,
  });
  expect(evidence.flat()).toContainEqual(
    expect.objectContaining({ senderId: ben.id, text: `${FIX.corrected}\n${FIX.note}` })
  );
  expect(await ana.api.account.export.mutate()).toMatchObject({ fixesReceived: [FIX] });
  expect(await ben.api.account.export.mutate()).toMatchObject({ fixesGiven: [FIX] });

  await ben.api.account.delete.mutate({ confirmation: 'DELETE' });
  await server.runDue();
  expect(await ana.api.account.export.mutate()).toMatchObject({
    fixesReceived: [],
    reviewCards: [],
  });
});

test('a fix from a room goes after 30 days, unless it is in Review', async () => {
  const [kept, left] = [await inRoom(), await inRoom()];
  for (const { ben, at } of [kept, left]) await suggest(ben, at);
  await addOffer(kept.ana);

  await server.advance(29 * DAY_MS);
  expect([await offersOf(left.ana), await cardsOf(kept.ana)].flat()).toHaveLength(2);
  await server.advance(2 * DAY_MS);
  expect(await offersOf(left.ana)).toEqual([]);
  expect(await cardsOf(kept.ana)).toHaveLength(1);
});
