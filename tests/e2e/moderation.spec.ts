import { lastCodeFor, MODERATOR, report } from '@/tests/support/console';
import { addPeer, FRENCH_B1, gather } from '@/tests/support/rooms';

import { expect, expectAccessible, test } from './support';

const DESKTOP = { viewport: { width: 1280, height: 800 }, isMobile: false, hasTouch: false };
const INSULT = 'Tu es <b>nulle</b>';

test.use({ profile: { ...FRENCH_B1, displayName: 'Ben' }, permissions: ['microphone'] });

const button = (page, name) => page.getByRole('button', { name, exact: true });

async function openConsole(server, openDevice) {
  const { page } = await openDevice(null, DESKTOP);
  await page.goto('/console');
  await page.getByLabel('Email').fill(MODERATOR);
  await button(page, 'Send code').click();
  await expect(page.getByRole('heading', { name: 'Check your mail' })).toBeVisible();
  await expectAccessible(page);
  await page.getByLabel('Code').fill(lastCodeFor(server, MODERATOR));
  await button(page, 'Sign in').click();
  return page;
}

async function decide(staff, action, reason) {
  await staff.locator('summary', { hasText: action }).click();
  if (reason) await staff.getByLabel('Reason').fill(reason);
  await button(staff, action).click();
  await expect(staff.getByRole('status')).toBeVisible();
}

test('three reports mute, a moderator suspends, and reinstating restores the app', async ({
  page: ben,
  learner,
  server,
  openDevice,
}) => {
  const witnesses = [
    await addPeer(server, { displayName: 'Cleo' }),
    await addPeer(server, { displayName: 'Dev' }),
  ];
  const roomId = await gather(...witnesses);
  const { page: ana } = await openDevice(await server.addLearner(FRENCH_B1));
  await Promise.all([ana, ben].map((page) => page.goto(`/rooms/${roomId}`)));
  await expect(button(ana, 'Ben, Muted')).toBeVisible();
  await button(ben, 'Unmute').click();
  await expect(button(ana, 'Ben, Muted')).toBeHidden();
  await ben.getByRole('textbox', { name: 'Message' }).fill(INSULT);
  await button(ben, 'Send').click();
  await expect(ana.getByText(INSULT)).toBeVisible();

  for (const witness of witnesses) await report(witness, learner, { roomId });
  await ana.getByRole('button', { name: /^Ben/ }).first().click();
  await ana.getByRole('dialog').getByRole('button', { name: 'Report' }).click();
  await ana.getByText('Harassment').click();
  await ana.getByRole('switch', { name: 'Also block' }).click();
  await button(ana, 'Send report').click();
  await expect(ana.getByText('Your report has arrived')).toBeVisible();

  await expect(button(ana, 'Ben, Muted')).toBeVisible();
  await expect(ben.getByText('Your account is muted while we review')).toBeVisible();
  await expect(button(ben, 'Unmute')).toBeDisabled();

  const staff = await openConsole(server, openDevice);
  await expect(staff.getByRole('row', { name: 'Ben' })).toContainText('Auto-muted');
  await expectAccessible(staff);
  await staff.getByRole('link', { name: 'Ben' }).click();
  await expect(staff.getByText(INSULT)).toHaveCount(3);
  await expectAccessible(staff);
  await decide(staff, 'Suspend', 'Insults in a room');

  await expect(ana.getByText('A moderator has reviewed your report')).toBeVisible();
  await expect(button(ana, 'Ben, Muted')).toBeHidden();
  await expect(ben.getByText('Insults in a room')).toBeVisible();
  await expect(ben.getByRole('button')).toHaveText(['Check again', 'Sign out']);

  await decide(staff, 'Reinstate');
  await button(ben, 'Check again').click();
  await ben.getByRole('tab', { name: 'Rooms' }).click();
  await ben.getByRole('button', { name: 'Le cinéma' }).click();
  await expect(button(ben, 'Unmute')).toBeEnabled();
});

test('the community rules come before the first room, and only then', async ({
  page,
  learner,
  server,
}) => {
  const cleo = await addPeer(server, { displayName: 'Cleo' });
  const roomId = await gather(cleo);
  await page.goto('/health');
  await page.evaluate(
    (id) => localStorage.removeItem(`saywren.account/${id}/agreedToRules`),
    learner.id
  );

  await page.goto(`/rooms/${roomId}`);
  await expect(page.getByRole('heading', { name: 'Community rules' })).toBeVisible();
  await expectAccessible(page);
  expect((await cleo.api.rooms.list.query({ lang: 'fr' })).items[0].people).toHaveLength(1);

  await button(page, 'Agree and continue').click();
  await expect(button(page, 'Unmute')).toBeVisible();
  await page.reload();
  await expect(button(page, 'Unmute')).toBeVisible();
});
