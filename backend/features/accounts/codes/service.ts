import { randomInt } from 'node:crypto';

import { addMinutes } from 'date-fns/addMinutes';

import type { Sweep } from '@/backend/jobs';
import {
  fingerprint,
  holdLock,
  inTransaction,
  newToken,
  Refusal,
  spendAllowance,
  texts,
  type Platform,
  type RateLimit,
} from '@/backend/platform';
import type { Mail } from '@/backend/ports/mailer';
import { HOUR_MS, MINUTE_MS } from '@/domain/durations';
import { CODE_LENGTH, type StartSignIn, type VerifyCode } from '@/schemas/accounts';

import { judgeTry } from './rules';
import * as store from './store';

const CODE_LIFETIME_MINUTES = 10;
const CODES_PER_ADDRESS: RateLimit = { name: 'codes-per-address', max: 10, perMs: HOUR_MS };

function newCode(): string {
  return String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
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

async function lockCodesOf(tx: Platform, email: string): Promise<store.StoredCode[]> {
  const emailHash = fingerprint(email);
  await holdLock(tx, `sign-in:${emailHash}`);
  return store.findUnexpiredCodes(tx.db, emailHash, tx.clock.now());
}

/** Mails a new code, unless this is a retry of an attempt that already did. */
export async function sendCode(
  platform: Platform,
  request: StartSignIn,
  clientIp: string
): Promise<void> {
  const { email } = request;
  const startAttemptHash = hashAttempt(request.attemptId);
  const code = newCode();

  const stored = await inTransaction(platform, async (tx) => {
    const earlier = await lockCodesOf(tx, email);
    if (earlier.some((sent) => sent.startAttemptHash === startAttemptHash)) return undefined;

    const perIp = { name: 'codes-per-ip', max: tx.settings.SIGN_INS_PER_IP_HOUR, perMs: HOUR_MS };
    await spendAllowance(tx, perIp, clientIp);
    await spendAllowance(tx, CODES_PER_ADDRESS, email);
    return store.insertCode(tx.db, {
      emailHash: fingerprint(email),
      codeHash: hashCode(email, code),
      startAttemptHash,
      expiresAt: addMinutes(tx.clock.now(), CODE_LIFETIME_MINUTES),
    });
  });
  if (!stored) return;

  // Sent here and not by a job, which would have to store the code readably.
  try {
    await platform.mailer.send(codeMail(request, code));
  } catch (error) {
    platform.logger.error({ error }, 'sign-in mail was not sent');
    await store.deleteCodes(platform.db, [stored]);
    throw new Refusal('SERVICE_UNAVAILABLE', 'accounts:refusals.mailNotSent');
  }
}

/** Resolves only if the code proves that the caller reads this address's mail. */
export async function redeemCode(
  platform: Platform,
  { email, code, attemptId }: VerifyCode
): Promise<void> {
  const attemptHash = hashAttempt(attemptId);

  const isRight = await inTransaction(platform, async (tx) => {
    const codes = await lockCodesOf(tx, email);
    const verdict = judgeTry(codes, hashCode(email, code), attemptHash);

    if (verdict.kind === 'right') await store.markCodeUsed(tx.db, verdict.code.id, attemptHash);
    if (verdict.kind === 'wrong') await store.countWrongTry(tx.db, fingerprint(email));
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
