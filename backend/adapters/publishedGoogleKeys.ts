import { createRemoteJWKSet } from 'jose';

import type { GoogleKeys } from '../ports/googleKeys';

export function createPublishedGoogleKeys(): GoogleKeys {
  return createRemoteJWKSet(new URL('https://www.googleapis.com/oauth2/v3/certs'));
}
