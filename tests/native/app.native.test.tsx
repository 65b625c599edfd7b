import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, TextInput } from 'react-native';

import { createCallAudioStandIn } from '@/dev/stand-ins/callAudio';
import { tokenStore } from '@/lib/adapters/tokenStore';
import { i18n } from '@/lib/i18n';
import { useDraft } from '@/state/drafts';
import { http } from '@/state/server';
import { clientOf } from '@/tests/support/client';

import { phoneForFile, press, type } from './support/phone';

const phone = phoneForFile();

let isBroken = false;

function Notepad() {
  const [text, setText] = useDraft('notepad');
  if (isBroken) throw new Error('Broken on purpose');
  return <TextInput aria-label="Note" value={text} onChangeText={setText} />;
}

const openNotepad = () =>
  phone.launch({ path: '/notepad', extraRoutes: { './(app)/notepad.tsx': Notepad } });

test('a learner signs in by code, and signing out leaves nothing on the phone', async () => {
  const { profile } = await phone.addLearner();
  await tokenStore.clear();
  phone.launch();

  await type('Email', profile.email);
  await press('Send code');
  await screen.findByText('Check your email');
  const [mail] = await http('GET', `/dev/mail?to=${profile.email}`);
  await type('Code digit', mail.text.match(/\d{6}/)[0]);
  await screen.findByText('¡Hola, Ana!');
  expect(await tokenStore.read()).toEqual(expect.any(String));

  await press('Settings');
  await press('Sign out');
  await screen.findByText('Sign out?');
  fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1));
  await screen.findByLabelText('Email');
  expect(await tokenStore.read()).toBeNull();
  await waitFor(async () => expect(await AsyncStorage.getAllKeys()).toEqual([]));
});

test('a learner buys a pack, is corrected, and finds it in History and Progress', async () => {
  await phone.addLearner();
  phone.launch();

  await screen.findByText('0 days');
  await press(/^Chat/);
  await type('Message', 'Yo soy cansado');
  await press('Send');
  await press('Buy Instant Session');
  await screen.findByText(/60 messages left/);
  await press('Send');
  expect(await screen.findByLabelText('Correction')).toHaveTextContent(/Estoy cansado/);
  await screen.findByText(/59 messages left/);
  await waitFor(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      expect.stringContaining('Correction: Estoy cansado.')
    )
  );

  await press('Back');
  await press('History', 'tab');
  await screen.findByText(/1 correction\b/);
  await press('Progress', 'tab');
  expect(await screen.findByText('Badges')).toBeOnTheScreen();
});

test('a lesson is built, and a typed answer gets its card', async () => {
  const { api, post } = clientOf('http://saywren.test', (await phone.addLearner()).token);
  await api.billing.redeem.mutate((await post('/dev/receipt', { productId: 'instant' })).body);
  phone.launch({ path: '/lessons' });

  await press(/^Small talk/);
  await type('Message', 'Yo soy cansado');
  await press('Send');
  expect(await screen.findByLabelText('Correction')).toHaveTextContent(/Estoy cansado/);
});

test('a room is created, written in and left', async () => {
  await phone.addLearner();
  phone.launch({ path: '/rooms', ports: { callAudio: createCallAudioStandIn() } });

  await press('Create room');
  await press('Agree and continue');
  await type('Topic', 'El cine');
  await press('Create');
  await type('Message', 'Hola a todos');
  await press('Send');
  await screen.findByText('Hola a todos');
  await waitFor(() => expect(screen.queryByText('Sending')).toBeNull());

  await press('Leave');
  expect(await screen.findByText('Discussion rooms')).toBeOnTheScreen();
});

test('a sheet opens and closes', async () => {
  await phone.addLearner();
  phone.launch();

  await press(/^Learning language/);
  await screen.findByText('Add or edit languages');
  await press('Close');
  expect(screen.queryByText('Add or edit languages')).toBeNull();
});

test('a chosen language outlives a restart, with its own plurals', async () => {
  await phone.addLearner();
  const firstRun = phone.launch({ path: '/settings' });
  await press(/App language/);
  await press(/Français/, 'radio');
  await screen.findByText('Réglages');
  firstRun.unmount();
  await i18n.changeLanguage('en');

  phone.launch();
  expect(await screen.findByText('0 jour')).toBeOnTheScreen();
});

test('a screen that throws offers Retry, and its draft is still there', async () => {
  const errorLog = jest.spyOn(console, 'error').mockImplementation(() => {});
  await phone.addLearner();
  openNotepad();
  await screen.findByLabelText('Note');

  isBroken = true;
  await type('Note', 'Quiero decir');
  await screen.findByText('This screen ran into a problem');
  isBroken = false;
  await press('Retry');

  expect(await screen.findByLabelText('Note')).toHaveDisplayValue('Quiero decir');
  errorLog.mockRestore();
});

test('offline, with a cache too big for Android to read, it opens with the rest intact', async () => {
  const { profile } = await phone.addLearner();
  const firstRun = openNotepad();
  await type('Note', 'uno');
  firstRun.unmount();

  await AsyncStorage.setItem(`saywren.account/${profile.id}/cache`, 'x'.repeat(3_000_000));
  const read = AsyncStorage.getItem.getMockImplementation();
  AsyncStorage.getItem.mockImplementation(async (key) => {
    const value = await read(key);
    if (value?.length > 2_000_000) throw new Error('Row too big to fit into CursorWindow');
    return value;
  });
  phone.cutLink();
  openNotepad();

  expect(await screen.findByText(/You’re offline/)).toBeOnTheScreen();
  expect(await screen.findByLabelText('Note')).toHaveDisplayValue('uno');
});
