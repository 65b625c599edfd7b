import { TEST_LOGINS } from '@/dev/testLogins';

import { createRoom } from './rooms';
import type { TestLearner, TestServer } from './server';

export const MODERATOR = TEST_LOGINS.moderator.email;

type Fields = Record<string, string>;

export function lastCodeFor(server: TestServer, email: string): string {
  return server.mailbox.mailTo(email)[0]?.subject.match(/\d{6}/)?.[0] ?? '';
}

function hiddenFieldsIn(page: string): Fields {
  const fields = page.matchAll(/type="hidden" name="(\w+)" value="([^"]*)"/g);
  return Object.fromEntries([...fields].map(([, name, value]) => [name, value]));
}

/** Asks for the console's pages as a browser with this cookie does, and follows no redirect. */
export function consoleBrowser({ url }: TestServer, cookie = '') {
  async function request(path: string, headers: Fields, init: RequestInit = {}) {
    const options = { ...init, headers: { cookie, ...headers }, redirect: 'manual' } as const;
    const response = await fetch(`${url}/console${path}`, options);
    return { status: response.status, headers: response.headers, text: await response.text() };
  }

  return {
    get: (path = '') => request(path, {}),
    post: (path: string, fields: Fields, origin = url) =>
      request(path, { origin }, { method: 'POST', body: new URLSearchParams(fields) }),
  };
}

export async function signInModerator(server: TestServer, email = MODERATOR) {
  const visitor = consoleBrowser(server);
  await visitor.post('/sign-in', { email });
  const { headers } = await visitor.post('/sign-in/code', {
    email,
    code: lastCodeFor(server, email),
  });
  const setCookie = headers.get('set-cookie') ?? '';
  const cookie = setCookie.split(';')[0];
  const browser = consoleBrowser(server, cookie);

  /** Opens a page, and gives the function that sends one of its forms. */
  async function open(path: string) {
    const hidden = hiddenFieldsIn((await browser.get(path)).text);
    return (fields: Fields, { to = path, origin = server.url } = {}) =>
      browser.post(to, { ...hidden, ...fields }, origin);
  }

  return {
    ...browser,
    setCookie,
    cookie,
    open,
    read: async (path = '') => (await browser.get(path)).text,
    async act(kind: string, { id }: { id: string }, fields: Fields = {}) {
      const submit = await open(`/people/${id}`);
      return submit({ kind, ...fields });
    },
  };
}

/** The target hosts a room, for which this many new learners report them. Gives the reporters. */
export async function reportHost(
  server: TestServer,
  target: TestLearner,
  count: number,
  form = {}
) {
  const roomId = await createRoom(target);
  const reporters = await Promise.all(Array.from({ length: count }, () => server.addLearner()));
  await Promise.all(reporters.map((reporter) => report(reporter, target, { roomId, ...form })));
  return reporters;
}

export function report(reporter: TestLearner, { id }: { id: string }, form = {}) {
  return reporter.api.safety.report.mutate({ targetId: id, reason: 'harassment', ...form });
}
