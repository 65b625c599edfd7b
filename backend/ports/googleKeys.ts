import type { JWTVerifyGetKey } from 'jose';

/** Finds the public key that signed a Google ID token. */
export type GoogleKeys = JWTVerifyGetKey;
