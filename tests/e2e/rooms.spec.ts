import { addPeer, createRoom, FRENCH_B1, gather, join, write } from '@/tests/support/rooms';

import { expect, expectAccessible, test } from './support';

test.use({ profile: FRENCH_B1, permissions: ['clipboard-read', 'clipboard-write'] });

const button = (page, name) => page.getByRole('button', { name, exact: true });

test('a host creates a room, invites by link, removes someone and leaves', async ({
  page,
  server,
}) => {
  const [ben, cleo] = [
    await addPeer(server, { displayName: 'Ben' }),
    await addPeer(server, { displayName: 'Cleo' }),
  ];
  await page.goto('/rooms');
  await button(page, 'Create room').click();
  await page.getByRole('textbox', { name: 'Topic' }).fill('Le');
  await button(page, 'Create').click();
  await expect(page.getByText('A topic has 3 to 60 characters.')).toBeVisible();
  await page.getByRole('textbox', { name: 'Topic' }).fill('Le fromage');
  await button(page, 'Create').click();
  await expect(page.getByLabel('You, host, Muted')).toBeVisible();

  await button(page, 'Invite').click();
  await expect(page.getByText('The room’s link is copied.')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(page.url());
  for (const guest of [ben, cleo]) await join(guest, page.url().split('/').at(-1));
  await expectAccessible(page);

  await button(page, 'Ben, Muted').click();
  await page.getByRole('button', { name: 'Remove from room' }).click();
  expect(await ben.socket.next('room.left')).toMatchObject({ reason: 'removed' });

  await button(page, 'Back').click();
  await button(page.getByRole('dialog'), 'Leave').click();
  await expect(button(page, 'Le fromage, level B1, 1 of 8 seats taken')).toContainText(
    'Hosted by Cleo'
  );
  await expectAccessible(page);
});

test('with the microphone denied one can read and write, through a drop and a reload', async ({
  page,
  server,
  link,
}) => {
  const ben = await addPeer(server, { displayName: 'Ben' });
  await page.goto('/rooms');
  await expect(page.getByText('No open rooms yet')).toBeVisible();
  const roomId = await gather(ben);
  await page.getByRole('button', { name: 'Le cinéma' }).click();
  await expect(page.getByText('You can still listen and type')).toBeVisible();

  link.cut();
  await expect(page.getByText('Your seat is held')).toBeVisible();
  await write(ben, roomId, 'Tu es là ?');
  await page.getByRole('textbox', { name: 'Message' }).fill('Me voilà');
  await button(page, 'Send').click();
  link.restore();
  expect(await ben.socket.next('room.message')).toMatchObject({ text: 'Me voilà' });
  await expect(page.getByText('Tu es là ?')).toBeVisible();

  await page.reload();
  await expect(page.getByText('Me voilà')).toBeVisible();
  await button(page, 'Leave').click();
  await expect(page.getByRole('tab', { name: 'Rooms' })).toBeVisible();
});

test("a full room says so, and a blocker's room looks like a link to nothing", async ({
  page,
  server,
  learner,
}) => {
  const crowd = await Promise.all(Array.from({ length: 8 }, () => addPeer(server)));
  const roomId = await gather(...crowd);
  await createRoom(await server.addLearner(), { topic: 'Les voyages' });
  await page.goto(`/rooms/${roomId}`);
  await expect(page.getByRole('heading', { name: 'Room full' })).toBeVisible();

  await crowd[0].api.safety.block.mutate({ userId: learner.id });
  await button(page, 'Join again').click();
  await expect(page.getByText('This room is not available')).toBeVisible();
  await button(page, 'See open rooms').click();
  await expect(page.getByRole('button', { name: 'seats taken' })).toHaveText([/Les voyages/]);

  await page.goto(`/rooms/${roomId.slice(0, 20)}`);
  await expect(page.getByText('This room is not available')).toBeVisible();
});
