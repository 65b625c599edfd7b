import { randomUUID } from 'node:crypto';

import { ANYONE_IN_FRENCH } from '@/tests/support/rooms';
import { openSocket } from '@/tests/support/socket';

const LOSSES = ['room.refused', 'room.left', 'voice.ended', 'dm.refused', 'match.expired'];

/**
 * Does on the wire what the app does, one `step` at a time: it reconnects, takes its seat and its
 * call back, and sends again whatever has not been acknowledged.
 */
export function createApp(learner, { chooseServer, roomId, sessionId }) {
  const unacknowledged = new Map();
  let search, hasAsked, isSeated, isCalling, hasJoined, hasCalled;

  const isOpen = () => app.socket?.raw.readyState === 1;
  const unlessClosed = (answer) => Promise.race([answer, app.socket.closed]);

  async function reconnect() {
    app.socket?.unread.splice(0).forEach(hear);
    hasAsked = isSeated = isCalling = false;
    app.server = chooseServer(app.server);
    app.socket = await openSocket(app.server.url).catch(() => undefined);
    app.socket?.send({ type: 'auth', token: learner.token });
  }

  function* dueEvents() {
    if (roomId && !isSeated) {
      yield { type: 'room.join', roomId, clientId: 'phone', rejoin: hasJoined && { afterSeq: 0 } };
    }
    if (sessionId && !isCalling) {
      yield { type: hasCalled ? 'voice.rejoin' : 'voice.start', sessionId };
      yield { type: 'voice.resume' };
    }
    if (search && !hasAsked) {
      hasAsked = true;
      yield search;
    }
    yield* unacknowledged.values();
  }

  function hear(event) {
    const { type, clientId } = event;
    if (LOSSES.includes(type)) throw new Error(`An app was told ${JSON.stringify(event)}`);

    if (type === 'room.joined') hasJoined = isSeated = true;
    if (type === 'voice.started') hasCalled = isCalling = true;
    if (type === 'match.found') search = undefined;
    if (type === 'refused' && clientId === search?.clientId) hasAsked = false;
    if (type === 'dm.message') app.delivered.push({ client_id: clientId, seq: event.seq });
    if (['dm.sent', 'room.message'].includes(type) && unacknowledged.delete(clientId)) {
      app.acknowledged.push(clientId);
    }
  }

  const app = {
    ...learner,
    acknowledged: [],
    delivered: [],

    queue(event) {
      const clientId = randomUUID();
      unacknowledged.set(clientId, { ...event, clientId, text: 'Salut' });
    },
    seekPartner() {
      search = { type: 'match.request', clientId: randomUUID(), ...ANYONE_IN_FRENCH };
      hasAsked = false;
    },
    async step() {
      if (!isOpen()) await reconnect();
      if (!app.socket) return;
      for (const event of dueEvents()) app.socket.send(event);
      await unlessClosed(app.socket.roundTrip());
      app.socket.unread.splice(0).forEach(hear);
    },
    isBack: () => isOpen() && (!roomId || isSeated) && (!sessionId || isCalling),
    isAtRest: () => app.isBack() && !search && unacknowledged.size === 0,
  };
  return app;
}
