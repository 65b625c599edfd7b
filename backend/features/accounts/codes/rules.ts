import type { StoredCode } from './store';

const MAX_WRONG_TRIES = 5;

type Verdict = { kind: 'right'; code: StoredCode } | { kind: 'wrong' } | { kind: 'usedUp' };

/** Judges one try against an address's unexpired codes. */
export function judgeTry(codes: StoredCode[], codeHash: string, attemptHash: string): Verdict {
  const open = codes.filter((code) => code.verifyAttemptHash === null);
  const retried = codes.filter((code) => code.verifyAttemptHash === attemptHash);

  const code = [...retried, ...open].find((candidate) => candidate.codeHash === codeHash);
  if (code) return { kind: 'right', code };

  const wasLastTry = open.some(({ wrongTries }) => wrongTries + 1 >= MAX_WRONG_TRIES);
  return { kind: wasLastTry ? 'usedUp' : 'wrong' };
}
