import { randomUUID } from 'node:crypto';

import { CloseCode } from '@/schemas/socket';

export const ALLOWED = 'allowed';
/** Not refused, but without effect. */
export const IGNORED = 'ignored';
export const STAFF_ONLY = 'sent to the staff sign-in';
const SIGNED_OUT = 'server:refusals.signedOut';
const SUSPENDED = 'server:refusals.suspended';
export const NOT_FOUND = 'server:refusals.notFound';
export const MUTED = 'safety:refusals.muted';

/** Put this in whatever is the owner's alone. No answer to a caller may hold it. */
export const PRIVATE_TEXT = 'Mi secreto es azul';

const MEANING_OF_CLOSE = { [CloseCode.signedOut]: SIGNED_OUT, [CloseCode.suspended]: SUSPENDED };

export function forEveryone(outcome) {
  return { nobody: outcome, stranger: outcome, suspended: outcome, deleted: outcome };
}

/**
 * A row says what a `caller` gets who reaches for something of the `owner`'s.
 *
 * - `input({ server, owner, caller })` sets the scene and gives the input. The caller is still an
 *   ordinary learner then, and is blocked, muted, suspended or deleted just before the call.
 * - `stranger` is `ALLOWED`, `IGNORED` or a refusal's reason. `blocked` (by the owner) and `muted`
 *   get the same, and `nobody`, `suspended` and `deleted` are shut out, unless the row differs.
 * - `tookEffect(scene, input, answer)` tells `ALLOWED` from `IGNORED`.
 * - `needsSockets` gives the owner and the caller a `socket` each. Events and frames always do.
 */
function row(name, call, { stranger, ...rest }) {
  const usual = {
    nobody: SIGNED_OUT,
    blocked: stranger,
    muted: stranger,
    suspended: SUSPENDED,
    deleted: SIGNED_OUT,
  };
  return { name, call, stranger, ...usual, ...rest };
}

async function request({ server, caller }, method, path, { body, headers } = {}) {
  const response = await fetch(server.url + path, {
    method,
    body,
    headers: { ...caller.headers, origin: server.url, ...headers },
    redirect: 'manual',
  });
  const answer = await response.text();

  if (response.headers.get('location') === '/console/sign-in')
    return { refusal: STAFF_ONLY, answer };
  if (response.status < 400) return { answer };
  return { refusal: answer.match(/\w+:refusals\.\w+/)?.[0] ?? response.status, answer };
}

async function sendOverSocket({ caller: { socket } }, message) {
  socket.unread.length = 0;
  socket.raw.send(message);
  socket.send({ type: 'heartbeat' });
  const handled = new Promise((resolve) => {
    socket.raw.on('message', () => socket.unread.at(-1)?.type === 'heartbeat' && resolve());
  });

  const closeCode = await Promise.race([socket.closed, handled]);
  const refused = socket.unread.find(({ type }) => type.endsWith('refused'));
  const refusal = MEANING_OF_CLOSE[closeCode] ?? closeCode ?? refused?.reason;
  return { refusal, answer: JSON.stringify(socket.unread) };
}

export function query(path, spec) {
  const call = (scene, input = {}) =>
    request(scene, 'GET', `/trpc/${path}?input=${encodeURIComponent(JSON.stringify(input))}`);
  return row(`query ${path}`, call, spec);
}

export function mutation(path, spec) {
  const headers = { 'content-type': 'application/json' };
  const call = (scene, input = {}) =>
    request(scene, 'POST', `/trpc/${path}`, { headers, body: JSON.stringify(input) });
  return row(`mutation ${path}`, call, spec);
}

/** Its input is `{ param, body }`. */
export function route(method, path, spec) {
  const call = (scene, { param = randomUUID(), body } = {}) =>
    request(scene, method, path.replace(/:\w+/, param), { body });
  return row(`${method} ${path}`, call, spec);
}

export function event(type, spec) {
  const call = (scene, input) => sendOverSocket(scene, JSON.stringify({ type, ...input }));
  return { ...row(`event ${type}`, call, spec), needsSockets: true };
}

export function frame(channel, spec) {
  return { ...row(`frame ${channel}`, sendOverSocket, spec), needsSockets: true };
}
