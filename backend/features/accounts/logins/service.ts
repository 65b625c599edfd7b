import { differenceInHours } from 'date-fns/differenceInHours';
import { subMilliseconds } from 'date-fns/subMilliseconds';
import type { HonoRequest } from 'hono';

import type { Sweep } from '@/backend/jobs';
import { fingerprint, inTransaction, newToken, type Platform } from '@/backend/platform';
import { learnerTopic } from '@/backend/realtime';
import { DAY_MS, HOUR_MS } from '@/domain/durations';
import type { Profile, SignedIn } from '@/schemas/accounts';
import { CloseCode } from '@/schemas/socket';

import { admittingNewcomer } from '../hooks';
import { findOrCreateProfile, findProfile } from '../profiles/store';
import * as store from './store';

const UNUSED_LOGIN_LIFETIME_MS = 60 * DAY_MS;

function expiryCutoff(now: Date): Date {
  return subMilliseconds(now, UNUSED_LOGIN_LIFETIME_MS);
}

async function accountOf(tx: Platform, email: string): Promise<Profile> {
  const profile = await findOrCreateProfile(tx.db, email, tx.clock.now());
  if (profile.isOnboarded) return profile;

  await admittingNewcomer.call(tx, profile);
  // A listener may have changed it.
  return (await findProfile(tx.db, profile.id)) ?? profile;
}

/** Signs a device in as the owner of a verified address, whose account is made on first use. */
export function openLogin(platform: Platform, verifiedEmail: string): Promise<SignedIn> {
  return inTransaction(platform, async (tx) => {
    const token = newToken();
    const profile = await accountOf(tx, verifiedEmail);
    await store.insertLogin(tx.db, {
      userId: profile.id,
      tokenHash: fingerprint(token),
      lastUsedAt: tx.clock.now(),
    });
    return { token, profile };
  });
}

export async function findLogin(
  { db, clock }: Platform,
  token: string
): Promise<store.Login | undefined> {
  const now = clock.now();
  const login = await store.findLoginUsedAfter(db, fingerprint(token), expiryCutoff(now));

  // Noted once an hour at most, so that a read stays a read.
  if (login && differenceInHours(now, login.lastUsedAt) >= 1) {
    await store.markLoginUsed(db, login.id, now);
  }
  return login;
}

export async function loginOfRequest(
  platform: Platform,
  request: Pick<HonoRequest, 'header'>
): Promise<store.Login | undefined> {
  const token = request.header('authorization')?.match(/^Bearer +(\S+)$/i)?.[1];
  return token ? findLogin(platform, token) : undefined;
}

export async function closeLogin(platform: Platform, login: store.Login): Promise<void> {
  await store.deleteLogin(platform.db, login.id);
  learnerTopic.publish(platform, login.profile.id, {
    kind: 'close',
    code: CloseCode.signedOut,
    onlyLoginId: login.id,
  });
}

/** For a device that signed out while offline, and kept only its token's SHA-256, in hex. */
export async function revokeLogin(platform: Platform, tokenDigest: string): Promise<void> {
  const { db, clock } = platform;
  const tokenHash = Buffer.from(tokenDigest, 'hex').toString('base64url');
  const login = await store.findLoginUsedAfter(db, tokenHash, expiryCutoff(clock.now()));
  if (login) await closeLogin(platform, login);
}

export async function closeAllLogins(platform: Platform, learnerId: string): Promise<void> {
  await store.deleteLoginsOf(platform.db, learnerId);
  learnerTopic.publish(platform, learnerId, { kind: 'close', code: CloseCode.signedOut });
}

export const forgetUnusedLogins: Sweep = {
  name: 'forget unused logins',
  everyMs: HOUR_MS,
  run: ({ db, clock }) => store.deleteLoginsUnusedSince(db, expiryCutoff(clock.now())),
};
