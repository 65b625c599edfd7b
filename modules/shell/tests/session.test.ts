import AsyncStorage from '@react-native-async-storage/async-storage';
import WebSocket from 'ws';

import { createStoppedClock } from '@/dev/stand-ins/clock';
import { createRealtime } from '@/lib/realtime';
import { eventually } from '@/tests/support/eventually';
import { serverForFile } from '@/tests/support/serverForFile';

jest.mock('react-native', () => ({ AppState: { addEventListener: () => ({ remove() {} }) } }));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock')
);

const server = serverForFile();
const clock = createStoppedClock();
let app;
let stopApp;

// The app reads the server's address as it loads, so it is loaded once the server is up.
beforeAll(() => {
  const settings = { serverUrl: server.url, appVersion: '1' };
  jest.doMock('@/config/settings', () => ({ settings }));
  app = {
    ...jest.requireActual('@/state/server'),
    ...jest.requireActual('@/state/session'),
    ...jest.requireActual('@/lib/adapters/tokenStore.web'),
    ...jest.requireActual('../data/sessionLifecycle'),
  };
});

beforeEach(async () => {
  const openSocket = () => new WebSocket(`${server.url}/ws`);
  const realtime = createRealtime({ clock, openSocket });
  const network = { onChange: () => () => {} };
  await AsyncStorage.clear();
  stopApp = app.runSession({ clock, realtime, network, tokenStore: app.tokenStore });

  await eventually(() => app.useSession.getState().status === 'signedOut');
  await signInAs('Ana');
  await eventually(() => realtime.status() === 'ready');
});
afterEach(() => stopApp());

async function signInAs(displayName) {
  const { token, profile } = await server.addLearner({ displayName });
  await app.signIn({ token, profile });
}

/** Makes a call whose answer is put in the cache, and holds that answer on its way back. */
async function startSlowCall() {
  const realFetch = globalThis.fetch;
  let deliver;
  const spy = jest.spyOn(globalThis, 'fetch').mockImplementation(async (url, init) => {
    const response = await realFetch(url, init);
    if (!url.includes('account.export')) return response;
    const body = await response.json();
    await new Promise((resolve) => (deliver = resolve));
    return { ok: true, status: 200, json: async () => body };
  });
  app.api.account.export.mutate().then((data) => app.queryClient.setQueryData(['late'], data));
  await eventually(() => deliver);
  spy.mockRestore();

  return async () => {
    deliver();
    await new Promise(setImmediate);
  };
}

describe('an answer to the last account never reaches the next', () => {
  test('when it comes between the two', async () => {
    const finishCall = await startSlowCall();
    app.signOut();
    await finishCall();
    await signInAs('Ben');

    expect(app.queryClient.getQueryData(['late'])).toBeUndefined();
  });

  test('when it comes after the next has signed in', async () => {
    const finishCall = await startSlowCall();
    app.signOut();
    await signInAs('Ben');
    await finishCall();

    expect(app.queryClient.getQueryData(['late'])).toBeUndefined();
  });
});
