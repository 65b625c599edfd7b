import { randomInt } from 'node:crypto';

import { HTTPException } from 'hono/http-exception';

import { deleteAccountSchema } from '@/schemas/accounts';
import { suspensionSchema } from '@/schemas/safety';

import { changeProfile, deleteAccount, removeAvatar } from '../features/accounts';
import { grantPack } from '../features/billing';
import { closeGroupRoom } from '../features/rooms';
import {
  addToRecord,
  closeCase,
  lockCaseFile,
  reinstate,
  unmute,
  type CaseFile,
} from '../features/safety';
import { inTransaction, notFound, type Platform } from '../platform';
import { parseInput } from '../platform/refusal';
import type { Form } from './inputs';
import { findRooms } from './lookups';
import type { Moderator } from './staff/service';

export const PERSON_ACTIONS = [
  'dismiss',
  'unmute',
  'suspend',
  'reinstate',
  'resetName',
  'resetAvatar',
  'grantPack',
  'delete',
] as const;
export type PersonAction = (typeof PERSON_ACTIONS)[number];

interface Decision {
  kind: PersonAction;
  personId: string;
  /** The newest action and the newest report on the page that the moderator read. */
  lastActionSeq: number;
  lastReportSeq: number;
  form: Form;
}

interface ActionRule {
  appliesTo: (file: CaseFile) => boolean;
  perform: (tx: Platform, file: CaseFile, decision: Decision) => Promise<unknown>;
}

const isUndeleted = ({ profile }: CaseFile) => profile.status !== 'deleted';
const isSuspended = ({ standing }: CaseFile) => Boolean(standing?.suspensionReason);
const suspensionReasonIn = (form: Form) => parseInput(suspensionSchema, form).reason;
const neutralName = () => ({ displayName: `Learner ${randomInt(1000, 10_000)}` });

const RULES: Record<PersonAction, ActionRule> = {
  dismiss: {
    appliesTo: ({ openCase }) => openCase !== undefined,
    perform: (tx, file, { lastReportSeq }) => closeCase(tx, file, { lastReportSeq }),
  },
  unmute: { appliesTo: ({ standing }) => standing?.isMuted === true, perform: unmute },
  suspend: {
    appliesTo: (file) => file.standing !== undefined && !isSuspended(file),
    perform: (tx, file, { lastReportSeq, form }) =>
      closeCase(tx, file, { lastReportSeq, suspensionReason: suspensionReasonIn(form) }),
  },
  reinstate: { appliesTo: isSuspended, perform: reinstate },
  resetName: {
    appliesTo: ({ profile }) => profile.isOnboarded,
    perform: (tx, { profile }) => changeProfile(tx, profile.id, neutralName),
  },
  resetAvatar: {
    appliesTo: ({ profile }) => profile.avatarUrl !== null,
    perform: (tx, { profile }) => removeAvatar(tx, profile.id),
  },
  grantPack: { appliesTo: isUndeleted, perform: (tx, { profile }) => grantPack(tx, profile) },
  delete: {
    appliesTo: isUndeleted,
    async perform(tx, { profile }, { form }) {
      parseInput(deleteAccountSchema, form);
      await deleteAccount(tx, profile.id);
    },
  },
};

export function actionsOpenFor(file: CaseFile): PersonAction[] {
  return PERSON_ACTIONS.filter((kind) => RULES[kind].appliesTo(file));
}

/** Of two moderators who decide on the same page, or of two clicks, only the first has effect. */
export function actOnPerson(
  platform: Platform,
  moderator: Moderator,
  decision: Decision
): Promise<void> {
  const { kind, personId, form } = decision;

  return inTransaction(platform, async (tx) => {
    const file = await lockCaseFile(tx, personId);
    if (!file) throw notFound();
    if (file.lastActionSeq !== decision.lastActionSeq || !RULES[kind].appliesTo(file)) {
      const message =
        'Nothing was done: this account changed after you opened the page. Here is how it stands now.';
      throw new HTTPException(409, { message });
    }

    await RULES[kind].perform(tx, file, decision);
    await addToRecord(tx.db, {
      kind,
      subjectId: personId,
      moderatorEmail: moderator.email,
      note: kind === 'suspend' ? suspensionReasonIn(form) : null,
      at: tx.clock.now(),
    });
  });
}

/** It goes on the record of the room's host. */
export function closeRoom(platform: Platform, moderator: Moderator, roomId: string): Promise<void> {
  return inTransaction(platform, async (tx) => {
    const [room] = await findRooms(tx.db, [roomId]);
    if (!room?.hostId) throw notFound();
    if (!(await closeGroupRoom(tx, roomId))) {
      throw new HTTPException(409, { message: 'That room has already closed.' });
    }

    await addToRecord(tx.db, {
      kind: 'closeRoom',
      subjectId: room.hostId,
      moderatorEmail: moderator.email,
      at: tx.clock.now(),
    });
  });
}
