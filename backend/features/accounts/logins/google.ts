import { errors, jwtVerify } from 'jose';
import * as z from 'zod';

import { Refusal, type Platform } from '@/backend/platform';
import { emailSchema } from '@/schemas/accounts';

const GOOGLE_ISSUERS = ['https://accounts.google.com', 'accounts.google.com'];

const claimsSchema = z.object({ email: emailSchema, email_verified: z.literal(true) });

/** The address that Google vouches for in an ID token that was made for this app. */
export async function emailVerifiedByGoogle(
  { googleKeys, settings, clock }: Platform,
  idToken: string
): Promise<string> {
  try {
    const { payload } = await jwtVerify(idToken, googleKeys, {
      algorithms: ['RS256'],
      issuer: GOOGLE_ISSUERS,
      audience: settings.GOOGLE_CLIENT_IDS,
      requiredClaims: ['exp'],
      currentDate: clock.now(),
    });
    return claimsSchema.parse(payload).email;
  } catch (error) {
    const isBadToken = error instanceof errors.JOSEError || error instanceof z.ZodError;
    throw isBadToken ? new Refusal('UNAUTHORIZED', 'accounts:refusals.googleNotValid') : error;
  }
}
