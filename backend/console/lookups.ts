import { and, eq, inArray, isNull, ne } from 'drizzle-orm';

import { emailSchema, type Profile } from '@/schemas/accounts';
import { idSchema } from '@/schemas/common';

import type { Database } from '../db/database';
import { newestFirst } from '../db/paging';
import {
  findProfileByEmail,
  findProfiles,
  findProfilesNamed,
  personColumns,
} from '../features/accounts';
import { profiles } from '../features/accounts/tables';
import { roomMembers, rooms } from '../features/rooms/tables';
import { listRecord, listReportsAgainst, lockCaseFile } from '../features/safety';
import { inTransaction, notFound, type Platform } from '../platform';

export const MAX_ACCOUNTS_FOUND = 50;
const ROOMS_PER_PAGE = 50;

export type OpenRoom = Awaited<ReturnType<typeof listOpenRooms>>['items'][number];
export type Dossier = Awaited<ReturnType<typeof readDossier>>;

export async function findAccounts(db: Database, query: string): Promise<Profile[]> {
  const id = idSchema.safeParse(query).data;
  if (id) return findProfiles(db, [id]);

  const email = emailSchema.safeParse(query).data;
  const owner = email && (await findProfileByEmail(db, email));
  return owner ? [owner] : findProfilesNamed(db, query, MAX_ACCOUNTS_FOUND);
}

export async function listOpenRooms(
  db: Database,
  { hostId, cursor }: { hostId?: string; cursor?: string }
) {
  const { id, topic, lang, level, createdAt } = rooms;
  const page = newestFirst({ time: createdAt, id, cursor, size: ROOMS_PER_PAGE });
  const isListed = and(eq(rooms.type, 'group'), ne(rooms.state, 'closed'));
  const seatsTaken = db.$count(
    roomMembers,
    and(eq(roomMembers.roomId, id), isNull(roomMembers.leftAt))
  );

  const rows = await db
    .select({ id, topic, lang, level, createdAt, seatsTaken, host: personColumns })
    .from(rooms)
    .innerJoin(profiles, eq(profiles.id, rooms.hostId))
    .where(and(isListed, hostId ? eq(rooms.hostId, hostId) : undefined, page.where))
    .orderBy(...page.orderBy)
    .limit(page.limit);
  return page.toPage(rows, (room) => [room.createdAt, room.id]);
}

export function findRooms(db: Database, ids: string[]) {
  const { id, type, topic, hostId } = rooms;
  return db.select({ id, type, topic, hostId }).from(rooms).where(inArray(id, ids));
}

/** All that staff may see of a person. The lock makes the parts agree with each other. */
export function readDossier(platform: Platform, personId: string, reportsBeforeSeq?: number) {
  return inTransaction(platform, async (tx) => {
    const file = await lockCaseFile(tx, personId);
    if (!file) throw notFound();

    const reports = await listReportsAgainst(tx.db, personId, reportsBeforeSeq);
    const roomIds = reports.items.flatMap(({ roomId }) => roomId ?? []);
    return {
      file,
      reports,
      reportedRooms: await findRooms(tx.db, roomIds),
      hostedRooms: await listOpenRooms(tx.db, { hostId: personId }),
      record: await listRecord(tx.db, { personId }),
    };
  });
}
