import { befriend, tell } from '@/tests/support/friends';
import { addPeer } from '@/tests/support/rooms';

import { expect, test } from './support';

test('a chat with a friend who deletes their account loses their name and words', async ({
  page,
  learner,
  server,
}) => {
  const ben = await addPeer(server, { displayName: 'Benedikt' });
  await befriend(ben, learner);
  await tell(ben, learner, 'Mi secreto');
  await page.goto(`/friends/${ben.id}`);
  await expect(page.getByText('Mi secreto')).toBeVisible();

  await ben.api.account.delete.mutate({ confirmation: 'DELETE' });
  await server.runDue();

  await expect(page.getByRole('heading', { name: 'Deleted user' })).toBeVisible();
  await expect(page.getByText('This message was deleted.')).toBeVisible();
  await expect(page.getByText(/Benedikt|Mi secreto/)).toHaveCount(0);
});
