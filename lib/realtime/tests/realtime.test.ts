import { WebSocket } from 'ws';

import { createStoppedClock } from '@/dev/stand-ins/clock';
import { startEchoSocketServer } from '@/dev/stand-ins/echoSocketServer';
import { CloseCode, FrameChannel } from '@/schemas/socket';
import { serverForFile } from '@/tests/support/serverForFile';

import { createRealtime } from '..';

const realServer = serverForFile();
let echo;
let clock;
let realtime;
let openSocket;

const next = (type) => new Promise((resolve) => realtime.on(type, resolve));
const nextStatus = () => new Promise((resolve) => realtime.onStatus(resolve));

async function connect(url = echo.url, token = 'token') {
  openSocket = jest.fn(() => new WebSocket(url));
  realtime = createRealtime({ clock, openSocket });
  realtime.connect(token);
  await nextStatus();
}

async function connectToRealServer() {
  const learner = await realServer.addLearner();
  await connect(`${realServer.url}/ws`, learner.token);
  return learner;
}

beforeEach(async () => {
  clock = createStoppedClock();
  echo = await startEchoSocketServer();
});
afterEach(async () => {
  realtime.disconnect();
  await echo.close();
});

test.each([
  ['the real server', () => connectToRealServer()],
  ['the stand-in', () => connect()],
])('%s lets it in and answers its heartbeat', async (_name, connectToIt) => {
  await connectToIt();
  expect(realtime.status()).toBe('ready');

  await clock.advance(5000);
  expect(await next('heartbeat')).toEqual({ type: 'heartbeat' });
});

test('a sign-out elsewhere ends the trying', async () => {
  const learner = await connectToRealServer();
  const [status] = await Promise.all([nextStatus(), learner.post('/auth/sign-out')]);
  await clock.advance(60_000);

  expect(status).toBe('signedOut');
  expect(openSocket).toHaveBeenCalledTimes(1);
});

test('a frame reaches only the listeners of its channel', async () => {
  await connect();
  const onTutorVoice = jest.fn();
  realtime.onFrame(FrameChannel.tutorVoice, onTutorVoice);
  realtime.sendFrame(FrameChannel.roomAudio, Uint8Array.of(2, 0, 7));

  const payload = await new Promise((resolve) => realtime.onFrame(FrameChannel.roomAudio, resolve));
  expect([...payload]).toEqual([2, 0, 7]);
  expect(onTutorVoice).not.toHaveBeenCalled();
});

test('after a restart it refuses to send, and is back within a quarter of a second', async () => {
  await connect();
  echo.hangUp(CloseCode.restarting);
  expect(await nextStatus()).toBe('connecting');
  expect(realtime.send({ type: 'heartbeat' })).toBe(false);

  await clock.advance(250);
  expect(await nextStatus()).toBe('ready');
});

test('in a call it rides out a stall of 5 s, and replaces a dead link within 10 s', async () => {
  await connect();
  realtime.quickenHeartbeat();
  echo.setSilent(true);

  for (let second = 1; second <= 10; second += 1) {
    await clock.advance(1000);
    if (second === 6) expect(realtime.status()).toBe('ready');
  }
  expect(openSocket).toHaveBeenCalledTimes(2);

  echo.setSilent(false);
  expect(await nextStatus()).toBe('ready');
});

test('the heartbeat rests again only when the last call has ended', async () => {
  await connect();
  const sent = jest.spyOn(openSocket.mock.results[0].value, 'send');
  const [endFirst, endSecond] = [realtime.quickenHeartbeat(), realtime.quickenHeartbeat()];

  endFirst();
  endFirst();
  await clock.advance(1000);
  expect(sent).toHaveBeenCalledTimes(1);

  endSecond();
  await clock.advance(4999);
  expect(sent).toHaveBeenCalledTimes(1);
});

test('with the server gone it tries at least every 3 s, and at once when asked', async () => {
  const failedTry = () =>
    new Promise((resolve) => openSocket.mock.results.at(-1).value.on('close', resolve));
  await connect();
  await Promise.all([nextStatus(), echo.close()]);

  for (let tries = 2; tries <= 10; tries += 1) {
    await clock.advance(3000);
    expect(openSocket).toHaveBeenCalledTimes(tries);
    await failedTry();
  }
  expect(realtime.status()).toBe('down');

  await clock.advance(1499);
  expect(openSocket).toHaveBeenCalledTimes(10);
  realtime.check();
  expect(openSocket).toHaveBeenCalledTimes(11);
});
