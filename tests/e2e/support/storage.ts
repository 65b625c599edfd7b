import type { SignedIn } from '@/schemas/accounts';

/** What a browser holds once this learner has signed in on it. */
export function storageOf(origin: string, learner: SignedIn | null) {
  const localStorage = learner
    ? [
        { name: 'saywren.token', value: learner.token },
        { name: 'saywren.profile', value: JSON.stringify(learner.profile) },
        { name: `saywren.account/${learner.profile.id}/agreedToRules`, value: 'true' },
      ]
    : [];
  return { cookies: [], origins: [{ origin, localStorage }] };
}
