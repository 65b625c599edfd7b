import { act, screen, waitFor } from '@testing-library/react-native';
import { getCalendars } from 'expo-localization';

import { devPorts } from '@/dev/app/ports';
import { createStoppedClock } from '@/dev/stand-ins/clock';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/domain/durations';
import { queryClient } from '@/state/server';
import { phoneForFile } from '@/tests/native/support/phone';
import { clientOf } from '@/tests/support/client';

const phone = phoneForFile();

/** Home after a minute's practice with one mistake, on a phone whose clock is years out. */
async function openHomeAfterPractice() {
  const { token } = await phone.addLearner({ timezone: getCalendars()[0].timeZone });
  const { api, post } = clientOf('http://saywren.test', token);
  const advanceServer = (ms) => post('/dev/clock', { advanceSeconds: Math.ceil(ms / SECOND_MS) });
  const untilMidnightMs = async () => (await api.progress.untilMidnight.query()).ms;

  await advanceServer((await untilMidnightMs()) + 12 * HOUR_MS);
  await api.billing.redeem.mutate((await post('/dev/receipt', { productId: 'instant' })).body);
  const { id: sessionId } = await api.tutor.start.mutate({ kind: 'chat', lang: 'es' });
  await advanceServer(MINUTE_MS);
  await api.tutor.send.mutate({ sessionId, clientId: 'first', text: 'Yo soy cansado' });
  const restOfDayMs = await untilMidnightMs();

  const clock = createStoppedClock(new Date('2020-01-01T05:00Z'));
  const timers = jest.spyOn(clock, 'after').mock;
  phone.launch({ ports: { clock } });
  await screen.findByText('1 min');
  await screen.findByText(/^Next card/);
  await waitFor(() => {
    expect(devPorts.realtime.status()).toBe('ready');
    expect(queryClient.isFetching()).toBe(0);
    expect(timers.calls.some(([delayMs]) => delayMs > HOUR_MS)).toBe(true);
  });

  return {
    advanceServer,
    advancePhone: (ms) => act(() => clock.advance(ms)),
    restOfDayMs,
  };
}

test('an open Home starts the new day at midnight', async () => {
  const { advanceServer, advancePhone, restOfDayMs } = await openHomeAfterPractice();

  await advanceServer(restOfDayMs);
  await advancePhone(restOfDayMs + MINUTE_MS);

  expect(await screen.findByText('1 card is due')).toBeOnTheScreen();
  expect(await screen.findByText('0 min')).toBeOnTheScreen();
  expect(screen.getByText('1 day')).toBeOnTheScreen();
});

test("offline, yesterday's minutes are not shown as today's", async () => {
  const { advancePhone, restOfDayMs } = await openHomeAfterPractice();
  phone.cutLink();
  await screen.findByText(/You’re offline/);

  await advancePhone(restOfDayMs + MINUTE_MS);

  expect(await screen.findByText('0 min')).toBeOnTheScreen();
});
