import type { Platform } from '@/backend/platform';
import type { Unsubscribe } from '@/backend/ports/bus';
import type { Connection, SocketHandlers } from '@/backend/realtime';
import type { JoinRequest } from '@/schemas/rooms';
import { FrameChannel } from '@/schemas/socket';

import { attend } from './attendance';
import { postMessage } from './chat/service';
import { createKeepAlive } from './keepAlive';
import { createAudioRelay } from './relay';
import { roomTopic, type RoomNews } from './roster';
import {
  giveUpSeats,
  holdSeatOf,
  joinRoom,
  leaveRoom,
  removeMember,
  setMuted,
} from './seats/service';
import { vouchForSeats } from './seats/store';

/** Subscribes now and holds the news back for later, so that none is missed during a join. */
async function collectNews(platform: Platform, roomId: string) {
  const heldBack: RoomNews[] = [];
  let receive = (news: RoomNews): unknown => heldBack.push(news);
  const unsubscribe = await roomTopic.subscribe(platform, roomId, (news) => receive(news));

  return {
    deliverTo(receiver: (news: RoomNews) => void) {
      receive = receiver;
      for (const news of heldBack) receiver(news);
    },
    stop: () => {
      unsubscribe();
      heldBack.length = 0;
    },
  };
}

export function roomSocket(platform: Platform): SocketHandlers {
  const { db, clock } = platform;
  const relay = createAudioRelay(platform);
  const keepAlive = createKeepAlive(platform, (ids) => vouchForSeats(db, ids, clock.now()));
  const attended = new Map<Connection, { roomId: string; stopNews: Unsubscribe }>();

  function release(connection: Connection): void {
    attended.get(connection)?.stopNews();
    attended.delete(connection);
    keepAlive.remove(connection.id);
    relay.unseat(connection);
  }

  async function join(connection: Connection, request: JoinRequest): Promise<void> {
    const { roomId } = request;
    const news = await collectNews(platform, roomId);
    const answer = await joinRoom(platform, connection, request).catch((error: unknown) => {
      news.stop();
      throw error;
    });
    if ('refused' in answer) {
      news.stop();
      connection.send({ type: 'room.refused', roomId, reason: answer.refused });
      return;
    }

    release(connection);
    attended.set(connection, { roomId, stopNews: news.stop });
    keepAlive.add(connection.id);
    const onDismissed = () => release(connection);
    news.deliverTo(attend({ platform, relay, connection, request, welcome: answer, onDismissed }));

    await giveUpSeats(platform, connection.learner.id, {
      reason: 'elsewhere',
      only: (stay) => stay.roomId !== roomId,
    });
  }

  return {
    events: {
      'room.join': join,
      'room.leave': (connection, { roomId }) => leaveRoom(platform, connection, roomId),
      'room.mute': (connection, event) => setMuted(platform, connection, event),
      'room.remove': (connection, event) => removeMember(platform, connection, event),
      'room.message': (connection, event) => postMessage(platform, connection, event),
    },
    frames: {
      [FrameChannel.roomAudio](connection, frame) {
        // The relay knows of an auto-mute too, but its news may come a moment later.
        if (!connection.learner.isMuted) relay.forward(connection, frame);
      },
    },
    async onClose(connection) {
      const roomId = attended.get(connection)?.roomId;
      if (!roomId) return;
      release(connection);
      await holdSeatOf(platform, connection, roomId);
    },
  };
}
