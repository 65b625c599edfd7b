import { befriend, seedChat, tell } from '@/tests/support/friends';
import { addPeer, ask, FRENCH_B1, gather, join, roomFound } from '@/tests/support/rooms';

import { expect, expectAccessible, test } from './support';
import { logOf, say } from './support/directChat';

const button = (page, name) => page.getByRole('button', { name });

test.use({ profile: FRENCH_B1, permissions: ['microphone'] });

test('an empty Friends screen leads to a partner, who is added from the 1:1 room', async ({
  page,
  server,
  learner,
}) => {
  const ben = await addPeer(server, { displayName: 'Ben' });
  await page.goto('/friends');
  await expect(page.getByText('No friends yet')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Find partner').click();
  await ask(ben);
  await button(page, /^Match$/).click();
  await join(ben, await roomFound(ben));

  await button(page, 'Add friend').click();
  await expect(button(page, 'Request sent')).toBeDisabled();
  await ben.api.friends.accept.mutate({ userId: learner.id });
  await expect(button(page, 'Friends')).toBeDisabled();
});

test('someone met in a discussion room is added there, or under Recent people', async ({
  page,
  server,
}) => {
  const ben = await addPeer(server, { displayName: 'Ben' });
  const cleo = await addPeer(server, { displayName: 'Cleo' });
  await page.goto(`/rooms/${await gather(ben, cleo)}`);
  await button(page, /^Ben/).click();
  await button(page, 'Add friend').click();
  expect((await ben.socket.next('friends.requested')).person.displayName).toBe('Ana');

  await page.goto('/recent-people');
  await button(page, /^Cleo/).click();
  await button(page, 'Add friend').click();
  await expect(button(page, 'Request sent')).toBeVisible();
});

test('requests are answered, a chat is read on one device, and a friend is removed', async ({
  page,
  server,
  learner,
  openDevice,
}) => {
  const ben = await addPeer(server, { displayName: '<i>Ben</i>' });
  const cleo = await server.addLearner({ displayName: 'Cleo' });
  for (const { api } of [ben, cleo]) await api.friends.request.mutate({ userId: learner.id });
  const { page: tablet } = await openDevice(learner);
  await tablet.goto('/');
  await page.goto('/friends');
  await expect(page.getByRole('tab', { name: /^Friends.*2/ })).toBeVisible();

  await button(page, 'Accept <i>Ben</i>').click();
  await expect(button(page, /^Online <i>Ben/)).toBeVisible();
  await tell(ben, learner, '<b>Salut</b>');
  await expect(button(page, '1 unread message')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Decline Cleo').click();
  await expect(page.getByText('Requests')).toBeHidden();
  await expect(tablet.getByRole('tab', { name: /^Friends.*1/ })).toBeVisible();

  await button(page, '1 unread message').click();
  await expect(logOf(page)).toContainText(/Today.*<b>Salut<\/b>/);
  await expect(tablet.getByRole('tab', { name: 'Friends', exact: true })).toBeVisible();

  const draft = page.getByRole('textbox', { name: 'Message' });
  await draft.fill('a'.repeat(1001));
  await draft.press('Enter');
  await expect(draft).toHaveValue('a'.repeat(1001));
  await say(page, 'Coucou');
  await expect(logOf(page)).toContainText('Sent');
  ben.socket.send({ type: 'dm.read', userId: learner.id });
  await expect(logOf(page)).toContainText('Read');
  await expectAccessible(page);

  await button(page, /^Options for/).click();
  await button(page, 'Remove friend').click();
  await button(page, /^Remove$/).click();
  await button(page, 'Back').click();
  await expect(page.getByText('No friends yet')).toBeVisible();
});

test('a long chat opens at its end, and keeps its place as earlier pages load', async ({
  page,
  server,
  learner,
}) => {
  const ben = await server.addLearner({ displayName: 'Ben' });
  await befriend(learner, ben);
  await seedChat(server.platform, learner, ben, 130);
  const line = (number) => logOf(page).getByText(`Line ${number}`, { exact: true });
  await page.goto(`/friends/${ben.id}`);
  await expect(line(130)).toBeInViewport();

  await logOf(page).hover();
  for (const number of [90, 80, 50, 40, 1]) {
    await expect(async () => {
      await page.mouse.wheel(0, -400);
      await expect(line(number)).toBeInViewport({ timeout: 250 });
    }).toPass({ intervals: [0], timeout: 30_000 });
  }
});

test('a friend turns one invitation down and accepts the next', async ({
  page,
  server,
  learner,
  openDevice,
}) => {
  const ben = await server.addLearner({ displayName: 'Ben' });
  await befriend(learner, ben);
  const { page: bensPage } = await openDevice(ben);
  await bensPage.goto('/');
  await page.goto(`/friends/${ben.id}`);

  await button(page, 'Invite to a 1:1 room').click();
  await page.getByRole('radio', { name: 'Text' }).click();
  await button(page, /^Invite$/).click();
  await button(bensPage, 'Not now').click();
  await expect(page.getByText('Ben is not free right now')).toBeVisible();

  await button(page, /^Invite$/).click();
  await button(bensPage, /^Join$/).click();
  await expect(page).toHaveURL(/rooms/);
  await say(bensPage, 'Me voilà');
  await expect(logOf(page)).toContainText('Me voilà');
});

test('newcomers read the community rules before an invitation holds their seats', async ({
  page,
  server,
  learner,
  openDevice,
}) => {
  const ben = await server.addLearner({ displayName: 'Ben' });
  await befriend(learner, ben);
  const { page: bensPage } = await openDevice(ben);
  for (const [device, { id }] of [
    [page, learner],
    [bensPage, ben],
  ]) {
    await device.goto('/health');
    await device.evaluate(
      (key) => localStorage.removeItem(key),
      `saywren.account/${id}/agreedToRules`
    );
  }
  await bensPage.goto('/');
  await page.goto(`/friends/${ben.id}`);

  for (const name of ['Invite to a 1:1 room', /agree/i, /^Invite$/])
    await button(page, name).click();
  for (const name of [/agree/i, /^Join$/]) await button(bensPage, name).click();
  await expect(page).toHaveURL(/rooms/);
  await say(bensPage, 'Me voilà');
  await expect(logOf(page)).toContainText('Me voilà');
});
