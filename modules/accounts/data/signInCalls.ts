import { SECOND_MS } from '@/domain/durations';
import { toFailure } from '@/lib/api';
import type { SignedIn } from '@/schemas/accounts';
import type { StartSignIn, VerifyCode } from '@/schemas/signIn';
import { http } from '@/state/server';
import { signIn } from '@/state/session';

const RETRY_AFTER_MS = 10 * SECOND_MS;

/** A slow call is sent once more, unchanged, so that the server knows it for the same attempt. */
async function postPatiently<Reply>(path: string, json: unknown): Promise<Reply> {
  const post = () => http<Reply>('POST', path, { json, timeoutMs: RETRY_AFTER_MS });
  try {
    return await post();
  } catch (error) {
    const failure = toFailure(error);
    if (failure.kind === 'unreachable' && failure.isTimeout) return post();
    throw error;
  }
}

export async function requestCode(request: Required<StartSignIn>): Promise<void> {
  await postPatiently('/auth/email/start', request);
}

export async function signInWithCode(request: Required<VerifyCode>): Promise<void> {
  await signIn(await postPatiently<SignedIn>('/auth/email/verify', request));
}

export async function signInWithGoogle(idToken: string): Promise<void> {
  await signIn(await postPatiently<SignedIn>('/auth/google', { idToken }));
}
