import { act, screen } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';
import { AppState, Linking } from 'react-native';

import { createCallAudioStandIn } from '@/dev/stand-ins/callAudio';
import { createRecogniserStandIn } from '@/dev/stand-ins/recogniser';
import { createSpeakerStandIn } from '@/dev/stand-ins/speaker';
import { phoneForFile, press } from '@/tests/native/support/phone';
import { clientOf } from '@/tests/support/client';

jest.mock('expo-haptics', () => ({ impactAsync: jest.fn(), ImpactFeedbackStyle: {} }));

const phone = phoneForFile();

const createDevices = () => ({
  callAudio: createCallAudioStandIn(),
  recogniser: createRecogniserStandIn(),
  speaker: createSpeakerStandIn(),
});

test("a denied microphone leads to the phone's Settings", async () => {
  await phone.addLearner();
  const ports = createDevices();
  ports.callAudio.microphone = 'denied';
  phone.launch({ path: '/voice', ports });

  await press('Open Settings');
  expect(Linking.openSettings).toHaveBeenCalled();
});

test('a call starts with a tap that is felt, and pauses in the background', async () => {
  const { token } = await phone.addLearner();
  const { post, api } = clientOf('http://saywren.test', token);
  await api.billing.redeem.mutate((await post('/dev/receipt', { productId: 'instant' })).body);
  const ports = createDevices();
  AppState.addEventListener.mockClear();
  phone.launch({ path: '/voice', ports });

  await press('Start call');
  await screen.findByRole('button', { name: /Pause|Cut in/ });
  expect(impactAsync).toHaveBeenCalled();
  expect(ports.recogniser.isListening()).toBe(true);

  act(() => AppState.addEventListener.mock.calls.forEach(([, tell]) => tell('background')));
  expect(await screen.findByText('Paused. No time is used.')).toBeOnTheScreen();
  expect(ports.recogniser.isListening()).toBe(false);
});
