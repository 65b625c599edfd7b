import * as z from 'zod';

import { emailSchema } from './accounts';
import { langSchema } from './common';

export const CODE_LENGTH = 6;

/** The digits of a code, however it was pasted or typed: `123 456`, `１２３４５６`. */
export function codeDigits(typed: string): string {
  return typed.normalize('NFKC').replace(/\D/g, '');
}

/** A random secret that the device makes for one tap, and sends again when it retries. */
const attemptIdSchema = z.string().min(16).max(128);

export const startSignInSchema = z.object({
  email: emailSchema,
  attemptId: attemptIdSchema.optional(),
  interfaceLang: langSchema.default('en'),
});
export type StartSignIn = z.infer<typeof startSignInSchema>;

export const verifyCodeSchema = z.object({
  email: emailSchema,
  code: z.string().max(64, 'accounts:refusals.codeNotValid').overwrite(codeDigits),
  attemptId: attemptIdSchema.optional(),
});
export type VerifyCode = z.infer<typeof verifyCodeSchema>;

export const googleSignInSchema = z.object({ idToken: z.string().max(8192) });

export const revocationSchema = z.object({ tokenDigest: z.string().regex(/^[0-9a-f]{64}$/) });
