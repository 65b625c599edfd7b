import { addPeer, ask, FRENCH_B1, join, roomFound, write } from '@/tests/support/rooms';

import { expect, expectAccessible, test } from './support';

test.use({ profile: FRENCH_B1 });

const button = (page, name) => page.getByRole('button', { name, exact: true });

test('preferences are remembered, the wait shows who else is waiting, and Cancel ends it', async ({
  page,
  server,
}) => {
  const ben = await addPeer(server);
  const waitingBesideBen = async () => (await ben.api.matching.waiting.query({ lang: 'fr' })).count;
  await page.goto('/match');
  await page.getByRole('radio', { name: 'Text' }).click();
  await page.reload();
  await expect(page.getByRole('radio', { name: 'Text' })).toBeChecked();

  await ask(ben, { mode: 'voice' });
  await button(page, 'Match').click();
  await expect(page.getByText('1 other person is waiting')).toBeVisible();
  await expect.poll(waitingBesideBen).toBe(1);
  await button(page, 'Cancel').click();
  await expect.poll(waitingBesideBen).toBe(0);
});

test('when the partner cancels at the last moment, the search goes on', async ({
  page,
  server,
}) => {
  const [ben, cleo] = [
    await addPeer(server, { displayName: 'Ben' }),
    await addPeer(server, { displayName: 'Cleo' }),
  ];
  await page.goto('/match');
  await button(page, 'Match').click();
  await ask(ben);
  await expect(button(page, 'Ben B1 Connecting')).toBeVisible();

  ben.socket.send({ type: 'match.cancel' });
  await expect(page.getByRole('heading', { name: 'Looking for a partner' })).toBeVisible();
  await expect(page).toHaveURL(/\/match$/);
  await ask(cleo);
  await expect(button(page, 'Cleo B1 Connecting')).toBeVisible();
});

test('a partner who leaves can still be reported and blocked, and later unblocked', async ({
  page,
  server,
  learner,
}) => {
  const ben = await addPeer(server, { displayName: 'Ben' });
  await page.goto('/match');
  await button(page, 'Match').click();
  await ask(ben);
  const roomId = await roomFound(ben);
  await join(ben, roomId);
  await write(ben, roomId, '<img src=x> Achète ça');
  await expect(page.getByRole('log')).toContainText('<img src=x> Achète ça');

  await button(page, 'Report or block').click();
  const sheet = page.getByRole('dialog');
  await sheet.getByRole('button', { name: 'Report' }).click();
  await sheet.getByRole('radio', { name: 'Spam or scam' }).click();
  ben.socket.send({ type: 'room.leave', roomId });
  await expect(page.getByText('Your partner has left')).toBeVisible();
  await sheet.getByRole('textbox', { name: 'Details' }).fill('Il vend des choses');
  await expectAccessible(page);
  await button(page, 'Send report').click();
  await expect(page.getByText('Your report has arrived')).toBeVisible();
  expect(await learner.api.account.export.mutate()).toMatchObject({
    reportsMade: [{ targetId: ben.id, roomId, reason: 'spam', note: 'Il vend des choses' }],
  });

  await button(page, 'See open rooms').click();
  await button(page, 'Recent people').click();
  await expect(page.getByRole('button', { name: /^Ben.*Blocked/ })).toBeVisible();
  await page.goto('/settings/blocked-people');
  await button(page, 'Unblock Ben').click();
  await expect(page.getByText('Nobody is blocked')).toBeVisible();
});
