import { addMilliseconds } from 'date-fns/addMilliseconds';

import { CODE_LIFETIME_MINUTES, issueCode, redeemCode } from '@/backend/features/accounts';
import type { Sweep } from '@/backend/jobs';
import { fingerprint, newToken, Refusal, type Platform } from '@/backend/platform';
import type { Mail } from '@/backend/ports/mailer';
import { HOUR_MS } from '@/domain/durations';
import type { VerifyCode } from '@/schemas/signIn';

import * as store from './store';

export const STAFF_LOGIN_LIFETIME_MS = 12 * HOUR_MS;

export interface Moderator {
  email: string;
  tokenHash: string;
  /** Every form carries it. Another site cannot work it out, as it cannot read the cookie. */
  formToken: string;
}

function isStaff({ settings }: Platform, email: string): boolean {
  return settings.MODERATOR_EMAILS.includes(email);
}

function codeMail(to: string, code: string): Mail {
  return {
    to,
    subject: `${code} is your Saywren console code`,
    text: [
      `Your code for the moderators' console is ${code}.`,
      `It works once, for ${CODE_LIFETIME_MINUTES} minutes. Never pass it on.`,
    ].join('\n\n'),
  };
}

/** Any address gets the same answer, limits and delay, so that nobody learns who is staff. */
export async function sendStaffCode(platform: Platform, email: string, clientIp: string) {
  const issued = await issueCode(platform, 'console', { email }, clientIp);
  if (issued && isStaff(platform, email)) {
    platform.inBackground(platform.mailer.send(codeMail(email, issued.code)));
  }
}

/** Gives the token for the browser's cookie. */
export async function openStaffLogin(
  platform: Platform,
  { email, code }: VerifyCode
): Promise<string> {
  await redeemCode(platform, 'console', { email, code });
  if (!isStaff(platform, email))
    throw new Refusal('UNAUTHORIZED', 'accounts:refusals.codeNotValid');

  const token = newToken();
  const expiresAt = addMilliseconds(platform.clock.now(), STAFF_LOGIN_LIFETIME_MS);
  await store.insertStaffLogin(platform.db, { tokenHash: fingerprint(token), email, expiresAt });
  return token;
}

/** The list is checked each time, so that taking an address off it ends its logins too. */
export async function findModerator(
  platform: Platform,
  token: string
): Promise<Moderator | undefined> {
  const tokenHash = fingerprint(token);
  const email = await store.findStaffEmail(platform.db, tokenHash, platform.clock.now());
  if (!email || !isStaff(platform, email)) return undefined;
  return { email, tokenHash, formToken: fingerprint(`form ${token}`) };
}

export const forgetExpiredStaffLogins: Sweep = {
  name: 'forget expired staff logins',
  everyMs: HOUR_MS,
  run: ({ db, clock }) => store.deleteExpiredStaffLogins(db, clock.now()),
};
