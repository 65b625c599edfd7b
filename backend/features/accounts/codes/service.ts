import { randomInt } from 'node:crypto';

import { addMinutes } from 'date-fns/addMinutes';

import type { Sweep } from '@/backend/jobs';
import {
  fingerprint,
  holdLock,
  inTransaction,
  newToken,
  refundAllowance,
  Refusal,
  spendAllowance,
  texts,
  type Platform,
  type RateLimit,
} from '@/backend/platform';
import type { Mail } from '@/backend/ports/mailer';
import { HOUR_MS, MINUTE_MS } from '@/domain/durations';
import { CODE_LENGTH, type StartSignIn, type VerifyCode } from '@/schemas/signIn';

import { judgeTry } from './rules';
import * as store from './store';

export const CODE_LIFETIME_MINUTES = 10;
const CODES_PER_ADDRESS: RateLimit = { name: 'codes-per-address', max: 10, perMs: HOUR_MS };

function newCode(): string {
  return String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
}

/** A code opens only the door that it was asked for, and each door counts its own tries. */
type Door = 'app' | 'console';

function hashAddress(door: Door, email: string): string {
  return fingerprint(`${door} ${email}`);
}

function hashCode(email: string, code: string): string {
  return fingerprint(`${email} ${code}`);
}

// A caller that names no attempt gets one that nobody can repeat.
function hashAttempt(attemptId = newToken()): string {
  return fingerprint(attemptId);
}

function codeMail({ email, interfaceLang }: StartSignIn, code: string): Mail {
  const values = { lng: interfaceLang, code, minutes: CODE_LIFETIME_MINUTES };
  return {
    to: email,
    subject: texts.t('accounts:codeMail.subject', values),
    text: texts.t('accounts:codeMail.text', values),
  };
}

async function lockCodesOf(tx: Platform, emailHash: string): Promise<store.StoredCode[]> {
  await holdLock(tx, `sign-in:${emailHash}`);
  return store.findUnexpiredCodes(tx.db, emailHash, tx.clock.now());
}

/** Makes a code for the caller to mail, unless this is a retry of an attempt that has one. */
export function issueCode(
  platform: Platform,
  door: Door,
  { email, attemptId }: Pick<StartSignIn, 'email' | 'attemptId'>,
  clientIp: string
): Promise<{ code: string; stored: store.StoredCode } | undefined> {
  const emailHash = hashAddress(door, email);
  const startAttemptHash = hashAttempt(attemptId);

  return inTransaction(platform, async (tx) => {
    const earlier = await lockCodesOf(tx, emailHash);
    if (earlier.some((sent) => sent.startAttemptHash === startAttemptHash)) return undefined;

    const perIp = { name: 'codes-per-ip', max: tx.settings.SIGN_INS_PER_IP_HOUR, perMs: HOUR_MS };
    await spendAllowance(tx, perIp, clientIp);
    await spendAllowance(tx, CODES_PER_ADDRESS, emailHash);
    const code = newCode();
    const stored = await store.insertCode(tx.db, {
      emailHash,
      codeHash: hashCode(email, code),
      startAttemptHash,
      expiresAt: addMinutes(tx.clock.now(), CODE_LIFETIME_MINUTES),
    });
    return { code, stored };
  });
}

export async function sendCode(
  platform: Platform,
  request: StartSignIn,
  clientIp: string
): Promise<void> {
  const issued = await issueCode(platform, 'app', request, clientIp);
  if (!issued) return;

  // Sent here and not by a job, which would have to store the code readably.
  try {
    await platform.mailer.send(codeMail(request, issued.code));
  } catch (error) {
    platform.logger.error({ error }, 'sign-in mail was not sent');
    await store.deleteCodes(platform.db, [issued.stored]);
    await refundAllowance(platform, CODES_PER_ADDRESS, issued.stored.emailHash);
    throw new Refusal('SERVICE_UNAVAILABLE', 'accounts:refusals.mailNotSent');
  }
}

/** Resolves only if the code proves that the caller reads this address's mail. */
export async function redeemCode(
  platform: Platform,
  door: Door,
  { email, code, attemptId }: VerifyCode
): Promise<void> {
  const emailHash = hashAddress(door, email);
  const attemptHash = hashAttempt(attemptId);

  const isRight = await inTransaction(platform, async (tx) => {
    const codes = await lockCodesOf(tx, emailHash);
    const verdict = judgeTry(codes, hashCode(email, code), attemptHash);

    if (verdict.kind === 'right') await store.markCodeUsed(tx.db, verdict.code.id, attemptHash);
    if (verdict.kind === 'wrong') await store.countWrongTry(tx.db, emailHash);
    if (verdict.kind === 'usedUp') await store.deleteCodes(tx.db, codes);
    return verdict.kind === 'right';
  });

  // Thrown after the commit, or the wrong try would be rolled back and never count.
  if (!isRight) throw new Refusal('UNAUTHORIZED', 'accounts:refusals.codeNotValid');
}

export const forgetExpiredCodes: Sweep = {
  name: 'forget expired sign-in codes',
  everyMs: 10 * MINUTE_MS,
  run: ({ db, clock }) => store.deleteExpiredCodes(db, clock.now()),
};
