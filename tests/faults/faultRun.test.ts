import { hasNatsFor } from '@/tests/support/nats';

import { startCluster } from './support/cluster';
import { FAULTS, planFaults, startFaultRun } from './support/faultRun';

const PLAN = planFaults(Number(process.env.FAULTS ?? 100), Number(process.env.FAULT_SEED ?? 1));
const PATIENCE_MS = 60_000 + PLAN.length * 5000;

const sorted = (rows) => rows.map(({ client_id }) => client_id).sort();

(hasNatsFor('the fault run') ? describe : describe.skip)(`after ${PLAN.length} faults`, () => {
  let cluster, run, runSeconds;

  beforeAll(async () => {
    cluster = await startCluster();
    run = await startFaultRun(cluster);
    for (const [index, fault] of PLAN.entries()) {
      await run.suffer(fault).catch((cause) => {
        throw new Error(`Fault ${index + 1}, ${JSON.stringify(fault)}: ${cause.stack}`);
      });
    }
    runSeconds = (cluster.clock.now() - cluster.office.clock.now()) / 1000;

    // Everyone goes without a goodbye, and the longest deadline, a paused call's, passes.
    for (const { socket } of run.apps) socket.raw.terminate();
    for (let minutes = 0; minutes < 20; minutes += 1) await cluster.pass(60);
  }, PATIENCE_MS);
  afterAll(() => cluster.stop());

  test('of every kind, each call had moved to the other server within 20 s', () => {
    expect(new Set(PLAN.map(({ kind }) => kind))).toEqual(new Set(Object.keys(FAULTS)));
    expect(run.secondsToMove).toHaveLength(PLAN.filter(({ kind }) => FAULTS[kind].strike).length);
    expect(Math.max(...run.secondsToMove)).toBeLessThan(20);
  });

  test('no acknowledged message is lost or doubled', async () => {
    const acknowledged = run.apps.flatMap((app) => app.acknowledged);
    const delivered = run.apps.flatMap((app) => app.delivered);
    const direct = await cluster.rows('select client_id, seq from direct_messages order by seq');
    const inRoom = await cluster.rows('select client_id from room_messages');

    expect(acknowledged).toHaveLength(PLAN.length * 6);
    expect(sorted([...direct, ...inRoom])).toEqual(acknowledged.sort());
    expect(direct.map(({ seq }) => seq)).toEqual(direct.map((_, index) => index + 1));
    // One that is announced twice has the same `seq`, by which the app keeps it once.
    expect(direct).toEqual(expect.arrayContaining(delivered));
  });

  test('each answered turn is stored once', async () => {
    const stored = sorted(
      await cluster.rows(`select client_id from ai_messages where role = 'user'`)
    );

    expect(run.answeredTurns.length).toBeGreaterThan(PLAN.length / 3);
    expect(stored).toEqual(expect.arrayContaining(run.answeredTurns));
    expect([...new Set(stored)]).toEqual(stored);
  });

  test('every ledger adds up', async () => {
    const [{ messages, seconds }] = await cluster.rows(`select
      array[
        (select count(*) from ai_messages where role = 'user'),
        (select sum(used_messages) from credit_grants),
        (select sum(messages) from usage_lines),
        (select sum(message_count) from ai_sessions),
        (select sum(ai_messages) from practice_days)
      ]::int[] as messages,
      array[
        (select sum(used_seconds) from credit_grants),
        (select sum(voice_seconds) from usage_lines),
        (select sum(voice_seconds) from ai_sessions)
      ]::int[] as seconds`);

    expect(messages).toEqual(Array(5).fill(messages[0]));
    expect(seconds).toEqual(Array(3).fill(seconds[0]));
    expect(seconds[0]).toBeGreaterThan(0);
    expect(seconds[0]).toBeLessThan(runSeconds);
  });

  test('no room, request, reservation or call is stuck', async () => {
    const stuck = await cluster.rows(`
      select 'room' as what from rooms where state <> 'closed'
      union all select 'seat' from room_members where left_at is null
      union all select 'request' from match_requests where state = 'waiting'
      union all select 'place in the queue' from match_places
      union all select 'reservation' from message_reservations
      union all select 'claim on the model' from model_claims
      union all select 'meter' from voice_meters`);
    expect(stuck).toEqual([]);
  });
});
