import { useMutation } from '@tanstack/react-query';
import { exchangeCodeAsync, type AuthRequest } from 'expo-auth-session';
import { discovery, useIdTokenAuthRequest } from 'expo-auth-session/providers/google';
import { maybeCompleteAuthSession } from 'expo-web-browser';

import { signInWithGoogle } from './signInCalls';

// In a browser, Google sends its pop-up back to this page, which hands the answer to its opener.
maybeCompleteAuthSession();

/** A browser is given the ID token. A phone is given a code to exchange for it. */
async function idTokenFrom(params: Record<string, string>, request: AuthRequest) {
  if (!params.code) return params.id_token;
  const { clientId, redirectUri, codeVerifier = '' } = request;
  const exchange = {
    clientId,
    redirectUri,
    code: params.code,
    extraParams: { code_verifier: codeVerifier },
  };
  return (await exchangeCodeAsync(exchange, discovery)).idToken;
}

export function useGoogleSignIn(clientId: string) {
  // The library's own exchange drops its errors, which would leave the button spinning.
  const [request, , prompt] = useIdTokenAuthRequest(
    { clientId, selectAccount: true, shouldAutoExchangeCode: false },
    { path: 'welcome' }
  );

  const mutation = useMutation({
    async mutationFn(loaded: AuthRequest) {
      const result = await prompt();
      const wasDeclined = !('params' in result) || result.params.error === 'access_denied';
      if (wasDeclined) return;

      const idToken = result.type === 'success' && (await idTokenFrom(result.params, loaded));
      if (!idToken) throw new Error('Google gave no ID token', { cause: result.error });
      await signInWithGoogle(idToken);
    },
  });

  return {
    /** Missing for a moment, while the request's secrets are made. */
    start: request ? () => mutation.mutate(request) : undefined,
    isPending: mutation.isPending,
    error: mutation.error,
  };
}
