import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AppState } from 'react-native';

import { createCallAudioStandIn } from '@/dev/stand-ins/callAudio';
import { createRecogniserStandIn } from '@/dev/stand-ins/recogniser';
import { createSpeakerStandIn } from '@/dev/stand-ins/speaker';
import { DAY_MS, SECOND_MS } from '@/domain/durations';
import { phoneForFile, press, type } from '@/tests/native/support/phone';
import { clientOf } from '@/tests/support/client';

const phone = phoneForFile();

async function openDueCard() {
  const { api, post } = clientOf('http://saywren.test', (await phone.addLearner()).token);
  await api.billing.redeem.mutate((await post('/dev/receipt', { productId: 'instant' })).body);
  const { id: sessionId } = await api.tutor.start.mutate({ kind: 'chat', lang: 'es' });
  await api.tutor.send.mutate({ sessionId, clientId: 'first', text: 'Yo soy cansado' });
  await post('/dev/clock', { advanceSeconds: DAY_MS / SECOND_MS });
  const [recogniser, speaker] = [createRecogniserStandIn(), createSpeakerStandIn()];
  AppState.addEventListener.mockClear();
  phone.launch({
    path: '/review',
    ports: { recogniser, speaker, callAudio: createCallAudioStandIn() },
  });
  await screen.findByText('Yo soy cansado');
  return { api, recogniser, speaker };
}

test('offline, a card is answered aloud and said back, and the background ends listening', async () => {
  const { recogniser, speaker } = await openDueCard();
  phone.cutLink();
  await screen.findByText(/You’re offline/);

  await press('Say it');
  await waitFor(() => expect(recogniser.isListening()).toBe(true));
  act(() => AppState.addEventListener.mock.calls.forEach(([, tell]) => tell('background')));
  expect(recogniser.isListening()).toBe(false);

  await press('Say it');
  await waitFor(() => expect(recogniser.isListening()).toBe(true));
  act(() => recogniser.hear('estoy cansado'));
  expect(await screen.findByText('This card comes back in 3 days.')).toBeOnTheScreen();
  expect(recogniser.isListening()).toBe(false);
  await waitFor(() => expect(speaker.said).toMatchObject([{ text: 'Estoy cansado', lang: 'es' }]));
});

test('a screen that covers Review ends listening, and a miss counts without Next', async () => {
  const { api, recogniser } = await openDueCard();
  await press('Say it');
  await waitFor(() => expect(recogniser.isListening()).toBe(true));
  act(() => router.push('/settings'));
  await waitFor(() => expect(recogniser.isListening()).toBe(false));

  act(() => router.back());
  await press('Show the fix');
  await screen.findByRole('button', { name: 'Next' });
  act(() => router.replace('/settings'));
  await waitFor(async () => {
    const { items, upcoming } = await api.review.due.query();
    expect([...items, ...upcoming]).toMatchObject([{ round: 1 }]);
  });
});

test('speech follows what was typed, replaces only earlier speech, and ends at a key', async () => {
  const { recogniser } = await openDueCard();
  const field = () => screen.getAllByLabelText('Say or type it right')[0];
  async function say(words) {
    await press('Say it');
    await waitFor(() => expect(recogniser.isListening()).toBe(true));
    act(() => recogniser.hear(words));
  }

  await type('Say or type it right', 'Estoy');
  await say('casado');
  expect(field()).toHaveDisplayValue('Estoy casado');

  await press('Done speaking');
  await say('pasado');
  expect(field()).toHaveDisplayValue('Estoy pasado');

  await type('Say or type it right', 'Estoy ');
  expect(recogniser.isListening()).toBe(false);
  await say('cansado');
  expect(await screen.findByText('This card comes back in 3 days.')).toBeOnTheScreen();
});
