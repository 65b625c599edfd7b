import { readdirSync } from 'node:fs';

import { features } from '@/backend/features';
import { deleteAccount, setStanding } from '@/backend/features/accounts';
import { createHttpApp } from '@/backend/http';
import { api } from '@/backend/trpc/api';
import { clientEventSchema, FrameChannel } from '@/schemas/socket';
import { serverForFile } from '@/tests/support/serverForFile';
import { openSocket } from '@/tests/support/socket';

import { ALLOWED, IGNORED, PRIVATE_TEXT } from './rows';

const server = serverForFile();

const TABLE = readdirSync(`${__dirname}/table`).flatMap(
  (file) => jest.requireActual(`./table/${file}`).rows
);

const PROFILE = {
  learning: [
    { lang: 'es', level: 'A2' },
    { lang: 'fr', level: 'B1' },
  ],
};

/** How an ordinary learner becomes each kind of caller. */
const CALLERS = {
  async nobody({ caller }) {
    await caller.socket?.close();
    Object.assign(caller, server.nobody, {
      socket: caller.socket && (await openSocket(server.url)),
    });
  },
  stranger() {},
  blocked: ({ owner, caller }) => owner.api.safety.block.mutate({ userId: caller.id }),
  muted: ({ caller }) =>
    setStanding(server.platform, caller.id, { isMuted: true, suspensionReason: null }),
  suspended: ({ caller }) =>
    setStanding(server.platform, caller.id, { isMuted: false, suspensionReason: 'Spam' }),
  deleted: ({ caller }) => deleteAccount(server.platform, caller.id),
};

function entrancesInTheCode() {
  const app = createHttpApp(
    server.platform,
    features.flatMap(({ routes }) => routes ?? [])
  );
  const isMiddleware = ({ method, path }) =>
    path === '/trpc/*' || (method === 'ALL' && path.endsWith('*'));

  return [
    ...Object.entries(api._def.procedures).map(([path, { _def }]) => `${_def.type} ${path}`),
    ...app.routes
      .filter((route) => !isMiddleware(route))
      .map(({ method, path }) => `${method} ${path}`),
    ...clientEventSchema.options.map(({ shape }) => `event ${shape.type.value}`),
    ...Object.keys(FrameChannel).map((channel) => `frame ${channel}`),
  ];
}

async function addPerson({ needsSockets }) {
  const learner = await server.addLearner(PROFILE);
  return { ...learner, socket: needsSockets && (await learner.connect()) };
}

async function outcomeOf(row, callerKind) {
  const [owner, caller] = await Promise.all([addPerson(row), addPerson(row)]);
  const scene = { server, owner, caller };
  const input = await row.input?.(scene);
  await CALLERS[callerKind](scene);

  try {
    const { refusal, answer } = await row.call(scene, input);
    expect(answer).not.toContain(owner.email);
    expect(answer).not.toContain(PRIVATE_TEXT);
    if (refusal) return refusal;
    return !row.tookEffect || (await row.tookEffect(scene, input, answer)) ? ALLOWED : IGNORED;
  } finally {
    await Promise.all([owner.socket?.close(), caller.socket?.close()]);
  }
}

test('the table has every procedure, route, socket event and frame, and no other', () => {
  const distinct = (names) => [...new Set(names)].sort();
  expect(distinct(TABLE.map(({ name }) => name))).toEqual(distinct(entrancesInTheCode()));
});

test.each(TABLE)('$name', async (row) => {
  const kinds = Object.keys(CALLERS);
  const outcomes = await Promise.all(
    kinds.map(async (kind) => `${kind}: ${await outcomeOf(row, kind)}`)
  );
  expect(outcomes).toEqual(kinds.map((kind) => `${kind}: ${row[kind]}`));
});
