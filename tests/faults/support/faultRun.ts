import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import fc from 'fast-check';

import { clientOf } from '@/tests/support/client';
import { buy } from '@/tests/support/credits';
import { eventually } from '@/tests/support/eventually';
import { befriend } from '@/tests/support/friends';
import { createRoom, FRENCH_B1 } from '@/tests/support/rooms';

import { createApp } from './app';

const STEP_SECONDS = 2;
const MAX_STEPS = 100;

function stopping(signal) {
  return { strike: (server) => server.stop(signal), mend: (server) => server.start() };
}

export const FAULTS = {
  kill: stopping('SIGKILL'),
  terminate: stopping('SIGTERM'),
  cutDatabase: {
    strike: ({ links }) => links.database.cut(),
    mend: ({ links }) => links.database.restore(),
  },
  cutNats: {
    strike: ({ links }) => links.nats.cut(),
    mend({ links, isReady }) {
      links.nats.restore();
      return eventually(isReady);
    },
  },
  stallModel: { ending: 'stall' },
};

/** The seed fixes the faults. Where exactly each lands in the work under way is up to the machine. */
export function planFaults(count, seed) {
  const fault = fc.record({
    kind: fc.constantFrom(...Object.keys(FAULTS)),
    caller: fc.nat(2),
    delayMs: fc.nat(25),
    isModelAnswering: fc.boolean(),
    isTurnRetried: fc.boolean(),
    movers: fc.subarray([0, 1, 2, 3, 4]),
  });
  return fc.sample(fc.noBias(fault), { numRuns: count, seed });
}

/** Two friends in a room, one learner who calls and writes to Wren, and two who seek a partner. */
async function gatherCast({ office, servers }) {
  const learners = await Promise.all(Array.from({ length: 5 }, () => office.addLearner(FRENCH_B1)));
  const [ana, ben, pupil] = learners;
  await befriend(ana, ben);
  await buy(pupil, 'premium_month');
  const roomId = await createRoom(ana);
  const call = await pupil.api.tutor.start.mutate({ kind: 'voice', lang: 'fr' });
  const chat = await pupil.api.tutor.start.mutate({ kind: 'chat', lang: 'fr' });

  const chooseServer = (last) => servers.find((server) => server !== last);
  const doings = [{ roomId }, { roomId }, { sessionId: call.id }];
  const apps = learners.map((one, index) => createApp(one, { chooseServer, ...doings[index] }));
  return { apps, roomId, chatId: chat.id, otherThan: chooseServer };
}

export async function startFaultRun(cluster) {
  const { apps, roomId, chatId, otherThan } = await gatherCast(cluster);
  const [ana, ben, pupil, ...seekers] = apps;
  const stepAll = () => Promise.all(apps.map((app) => app.step()));
  const areAllAtRest = () => apps.every((app) => app.isAtRest());
  const answeredTurns = [];
  const secondsToMove = [];

  async function stepUntil(holds) {
    for (let steps = 0; steps < MAX_STEPS; steps += 1) {
      if (await holds()) return steps * STEP_SECONDS;
      await cluster.pass(STEP_SECONDS);
      await stepAll();
    }
    throw new Error(`Still not ${holds}`);
  }

  function sendTurn(server, clientId = randomUUID()) {
    const turn = { clientId, outcome: undefined };
    clientOf(server.url, pupil.token)
      .api.tutor.send.mutate({ sessionId: chatId, clientId, text: 'Je suis faim' })
      .then(
        () => (turn.outcome = 'answered'),
        () => (turn.outcome = 'failed')
      );
    return turn;
  }

  async function finishTurn(turn, retryAt) {
    await stepUntil(() => turn.outcome);
    if (turn.outcome === 'answered') answeredTurns.push(turn.clientId);
    else if (retryAt) await finishTurn(sendTurn(retryAt, turn.clientId), retryAt);
  }

  function startTraffic() {
    for (const [from, to] of [
      [ana, ben],
      [ben, ana],
    ]) {
      from.queue({ type: 'dm.send', toId: to.id });
      from.queue({ type: 'room.message', roomId });
      from.queue({ type: 'dm.send', toId: to.id });
    }
    for (const seeker of seekers) seeker.seekPartner();
    return stepAll();
  }

  async function suffer({ kind, caller, delayMs, isModelAnswering, isTurnRetried, movers }) {
    const { strike, mend, ending } = FAULTS[kind];
    const victim = apps[caller].server;
    const model = cluster.office.tutor.hold({ ending });
    const turn = sendTurn(victim);
    await Promise.all([model.arrived, cluster.pass(STEP_SECONDS)]);

    const traffic = startTraffic();
    if (isModelAnswering) model.release();
    await sleep(delayMs);
    await Promise.all([strike?.(victim), model.release(), traffic]);

    if (strike) {
      const haveMoved = () => apps.every((app) => app.server !== victim && app.isBack());
      secondsToMove.push(await stepUntil(haveMoved));
    }
    await finishTurn(turn, isTurnRetried && otherThan(victim));
    await mend?.(victim);
    await stepUntil(victim.isReady);

    await Promise.all(movers.map((index) => apps[index].socket?.close()));
    await stepUntil(areAllAtRest);
  }

  await stepUntil(areAllAtRest);
  return { apps, answeredTurns, secondsToMove, suffer };
}
