import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryObserver } from '@tanstack/react-query';
import WebSocket from 'ws';

import { createStoppedClock } from '@/dev/stand-ins/clock';
import { MINUTE_MS } from '@/domain/durations';
import { createRealtime } from '@/lib/realtime';
import { eventually } from '@/tests/support/eventually';
import { serverForFile } from '@/tests/support/serverForFile';

jest.mock('react-native', () => ({ AppState: { addEventListener: () => ({ remove() {} }) } }));
jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'sha256' },
  digestStringAsync: async (...args) => jest.requireActual('node:crypto').hash(...args),
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock')
);

const server = serverForFile();
const clock = createStoppedClock();
let app;
let stopApp;
let ana;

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

async function launchSignedOut() {
  const openSocket = () => new WebSocket(`${server.url}/ws`);
  const realtime = createRealtime({ clock, openSocket });
  const network = { onChange: () => () => {} };
  stopApp = app.runSession({ clock, realtime, network, tokenStore: app.tokenStore });

  await eventually(() => app.useSession.getState().status === 'signedOut');
  return realtime;
}

beforeEach(async () => {
  await AsyncStorage.clear();
  const realtime = await launchSignedOut();
  ana = await signInAs('Ana');
  await eventually(() => realtime.status() === 'ready');
});
afterEach(() => stopApp());

async function signInAs(displayName) {
  const learner = await server.addLearner({ displayName });
  await app.signIn({ token: learner.token, profile: learner.profile });
  return learner;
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

test('a first read that set out before the socket was ready is made again', async () => {
  stopApp();
  await AsyncStorage.clear();
  const realtime = await launchSignedOut();
  await signInAs('Ben');
  let deliver;
  const queryFn = jest.fn(async () => 'fresh');
  queryFn.mockReturnValueOnce(new Promise((resolve) => (deliver = resolve)));
  const screen = new QueryObserver(app.queryClient, { queryKey: ['first'], queryFn });
  const closeScreen = screen.subscribe(() => {});

  await eventually(() => realtime.status() === 'ready');
  deliver('out of date');
  await new Promise(setImmediate);

  expect(app.queryClient.getQueryData(['first'])).toBe('fresh');
  closeScreen();
});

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

describe('a login that was signed out offline', () => {
  const stored = async () =>
    JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));

  async function isRevoked({ headers }) {
    const { status } = await fetch(`${server.url}/trpc/profile.get`, { headers });
    return status === 401;
  }

  beforeEach(async () => {
    await eventually(() => app.queryClient.isFetching() === 0);
    const offline = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('No network'));
    app.signOut();
    await new Promise(setImmediate);
    offline.mockRestore();
  });

  test('leaves no token on the device, and nothing once it is revoked', async () => {
    expect(await stored()).not.toContain(ana.token);

    await clock.advance(MINUTE_MS);

    expect(await isRevoked(ana)).toBe(true);
    expect(await stored()).toBe('[]');
  });

  test('is revoked at the next launch', async () => {
    stopApp();
    await launchSignedOut();

    await eventually(() => isRevoked(ana));
  });

  test('is revoked when the next account reaches the server, which stays signed in', async () => {
    const ben = await signInAs('Ben');

    await eventually(() => isRevoked(ana));
    expect((await app.api.profile.get.query()).id).toBe(ben.id);
  });
});
