const OWN_LINK = /^(?:saywren:|https?:\/\/[^/?#]*)\/*(.*)$/i;
// Home opens by itself, and the others are only steps on the way in.
const NO_DESTINATION = /^(welcome|onboarding|suspended|expo-development-client)?([/?#]|$)/;
const SIGN_IN_RETURN = /^[\w.]+:\/+oauthredirect\b/;

/** The screen that a link asks for: both `saywren://history` and `https://…/history` name one. */
export function destinationOf(url: string | null): string | null {
  const path = url?.match(OWN_LINK)?.[1];
  return path === undefined || NO_DESTINATION.test(path) ? null : `/${path}`;
}

/** Android also hands the app the link that ends a Google sign-in, which names no screen. */
export function redirectSystemPath({ path }: { path: string }): string | null {
  return SIGN_IN_RETURN.test(path) ? null : path;
}
