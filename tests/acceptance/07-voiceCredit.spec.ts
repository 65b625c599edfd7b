import { expect, test } from '@/tests/e2e/support';
import { expectStatus, speak, startCall } from '@/tests/e2e/voiceSteps';
import { leaveCredit } from '@/tests/support/credits';

test.use({ permissions: ['microphone'] });

test('7. With 40 s left, a call warns at 30 s, ends at 0 and is saved', async ({
  page,
  server,
  learner,
}) => {
  const warnedAt = [];
  let heartbeats = 0;
  page.on('websocket', (socket) =>
    socket.on('framereceived', ({ payload }) => {
      const event = typeof payload === 'string' ? JSON.parse(payload) : {};
      if (event.type === 'heartbeat') heartbeats += 1;
      if (event.type === 'credits.low') warnedAt.push(event.remainingSeconds);
    })
  );
  const warning = page.getByText('30 seconds or less are left');

  // The server's clock is moved on a little after each heartbeat, to spare the test the whole 40 s.
  async function talkUntil(sight) {
    while (!(await sight.isVisible())) {
      await server.advance(4000);
      const earlier = heartbeats;
      await expect.poll(() => heartbeats, { intervals: [50] }).toBeGreaterThan(earlier);
    }
  }

  await leaveCredit(server, learner, { voiceSeconds: 40 });
  await startCall(page);
  await expect(warning).toBeHidden();
  await expectStatus(page, 'Listening…');
  await speak(page, 'yo soy cansado');
  await expect(page.getByRole('group', { name: 'Correction' })).toBeVisible();

  await talkUntil(warning);
  expect(warnedAt).toHaveLength(1);
  expect(warnedAt[0]).toBeGreaterThan(20);
  expect(warnedAt[0]).toBeLessThanOrEqual(30);

  await talkUntil(page.getByText('Your call time is used up'));
  await expect(page.getByRole('timer')).toContainText('0:00 left');
  const { items } = await learner.api.history.list.query({});
  expect(items).toMatchObject([{ kind: 'voice', voiceSeconds: 40, endedAt: expect.any(String) }]);

  await page.getByRole('button', { name: 'Get more minutes' }).click();
  await page.getByRole('button', { name: 'Buy Instant Session' }).click();
  await page.getByRole('button', { name: 'Call again' }).click();
  await expect(page.getByRole('timer')).toContainText('15:00 left');
});
