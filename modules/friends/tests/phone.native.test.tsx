import { once } from 'node:events';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import { PermissionsAndroid, Platform } from 'react-native';

import { settings } from '@/config/settings';
import { notifier } from '@/lib/adapters/notifier';
import { signOut } from '@/state/session';
import { tray } from '@/tests/native/support/notificationTray';
import { phoneForFile, press, type } from '@/tests/native/support/phone';
import { clientOf } from '@/tests/support/client';

const phone = phoneForFile();
const request = (from, to) =>
  clientOf(settings.serverUrl, from.token).api.friends.request.mutate({ userId: to.profile.id });

async function signInWithFriend() {
  const ben = await phone.addLearner({ displayName: 'Ben' });
  const ana = await phone.addLearner();
  await request(ana, ben);
  await request(ben, ana);
  return `/friends/${ben.profile.id}`;
}

beforeEach(() => {
  Object.assign(tray, { isAllowed: false, willAllow: true });
  jest.spyOn(PermissionsAndroid, 'request').mockImplementation(async () => {
    tray.isAllowed = tray.willAllow;
  });
});

test.each([true, false])(
  'the answer %s to the permission question is passed on',
  async (answer) => {
    tray.willAllow = answer;
    expect(await notifier.askPermission()).toBe(answer);
  }
);

test('a chat has one notification at a time, which can be taken back', async () => {
  const notice = { title: 'Ben', category: 'Friends' };
  await notifier.show({ ...notice, path: '/friends/a', body: 'uno' });
  await notifier.show({ ...notice, path: '/friends/a', body: 'dos' });
  await notifier.show({ ...notice, path: '/friends/b', body: 'tres' });
  await notifier.dismiss('/friends/b');

  expect([...tray.shown.values()]).toMatchObject([{ title: 'Ben', body: 'dos' }]);
  expect([...tray.channels.values()]).toEqual(Platform.OS === 'android' ? ['Friends'] : []);
  await notifier.dismissAll();
});

test('a notification tapped while the app is closed opens that chat', async () => {
  tray.tap({ path: await signInWithFriend() });
  phone.launch();

  await screen.findByText('No messages yet');
  await type('Message', 'Hola');
  await press('Send');
  expect(await screen.findByText('Sent')).toBeOnTheScreen();
});

test('a request is notified once that is turned on, and sign-out takes it back', async () => {
  const cleo = await phone.addLearner({ displayName: 'Cleo' });
  const ana = await phone.addLearner();
  phone.launch({ path: '/settings' });
  await press(/^Notifications/, 'switch');
  await screen.findByRole('switch', { name: /^Notifications/, checked: true });
  await phone.untilConnected();

  void request(cleo, ana);
  await waitFor(() =>
    expect([...tray.shown.values()]).toMatchObject([{ title: 'Cleo', path: '/friends' }])
  );
  await act(async () => signOut());
  expect(tray.shown.size).toBe(0);
});

test('a message that is announced twice is notified once', async () => {
  const ben = await phone.addLearner({ displayName: 'Ben' });
  const ana = await phone.addLearner();
  phone.launch({ path: '/settings' });
  await press(/^Notifications/, 'switch');
  await screen.findByRole('switch', { name: /^Notifications/, checked: true });
  await phone.untilConnected();
  const show = jest.spyOn(notifier, 'show');
  const notified = () => show.mock.calls.map(([{ body }]) => body);
  await act(async () => {
    await request(ana, ben);
    await request(ben, ana);
  });

  const socket = new WebSocket(`${settings.serverUrl}/ws`);
  const send = (event) => socket.send(JSON.stringify(event));
  await act(() => once(socket, 'open'));
  send({ type: 'auth', token: ben.token });
  for (const text of ['uno', 'uno', 'dos']) {
    send({ type: 'dm.send', toId: ana.profile.id, clientId: text, text });
  }

  await waitFor(() => expect(notified()).toContain('dos'));
  socket.close();
  expect(notified()).toEqual(['uno', 'dos']);
  await notifier.dismissAll();
});

test('the app opens, and sends what was queued, when its cache is too large to read', async () => {
  const path = await signInWithFriend();
  const { id } = JSON.parse(await AsyncStorage.getItem('saywren.profile'));
  const queue = [{ toId: path.split('/').at(-1), clientId: 'queued', text: 'uno' }];
  await AsyncStorage.setItem(`saywren.account/${id}/friends.outbox`, JSON.stringify(queue));
  await AsyncStorage.setItem(`saywren.account/${id}/cache`, 'x'.repeat(3_000_000));
  const read = AsyncStorage.getItem.getMockImplementation();
  AsyncStorage.getItem.mockImplementation(async (key) => {
    const value = await read(key);
    if (value?.length > 2_000_000) throw new Error('Row too big to fit into CursorWindow');
    return value;
  });
  phone.launch({ path });

  await screen.findByText('Sent');
  expect(screen.getByText('uno')).toBeOnTheScreen();
});
