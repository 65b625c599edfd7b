import { and, eq, sql } from 'drizzle-orm';
import type { WebSocket } from 'ws';

import { SECOND_MS } from '@/domain/durations';
import { CloseCode } from '@/schemas/socket';

import type { Database } from '../db/database';
import { logins, profiles } from '../features/accounts/tables';
import type { Platform } from '../platform';
import type { SignedInConnection } from './connection';

const RECHECK_EVERY_MS = 30 * SECOND_MS;

export interface LoginWatch {
  add(socket: WebSocket, connection: SignedInConnection): void;
  remove(socket: WebSocket): void;
  stop(): void;
}

/** Has no entry for a login that has ended, or whose account is suspended. */
async function findMutesByLogin(db: Database, loginIds: string[]): Promise<Map<string, boolean>> {
  const rows = await db
    .select({ id: logins.id, isMuted: profiles.isMuted })
    .from(logins)
    .innerJoin(profiles, eq(profiles.id, logins.userId))
    .where(and(sql`${logins.id} = any(${sql.param(loginIds)})`, eq(profiles.status, 'active')));
  return new Map(rows.map(({ id, isMuted }) => [id, isMuted]));
}

/**
 * The bus tells a socket of a sign-out, a suspension or a mute at once. This catches the one whose
 * server died between storing it and telling of it.
 */
export function watchLogins(platform: Platform): LoginWatch {
  const connections = new Map<WebSocket, SignedInConnection>();

  async function recheck(): Promise<void> {
    const checked = [...connections];
    if (checked.length === 0) return;

    const loginIds = checked.map(([, { loginId }]) => loginId);
    const mutes = await findMutesByLogin(platform.db, loginIds);
    for (const [socket, { loginId, learner }] of checked) {
      if (mutes.get(loginId) !== learner.isMuted) socket.close(CloseCode.restarting);
    }
  }

  return {
    add: (socket, connection) => connections.set(socket, connection),
    remove: (socket) => connections.delete(socket),
    stop: platform.clock.every(RECHECK_EVERY_MS, recheck),
  };
}
