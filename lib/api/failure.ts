import { isTRPCClientError } from '@trpc/client';
import * as z from 'zod';

import type { RefusalBody, RefusalReason } from '@/schemas/refusal';

type Failure =
  | { kind: 'refusal'; refusal: RefusalBody }
  | { kind: 'unreachable'; isTimeout: boolean }
  | { kind: 'unexpected' };

export class RequestError extends Error {
  constructor(
    readonly failure: Failure,
    options?: ErrorOptions
  ) {
    super(failure.kind === 'refusal' ? failure.refusal.reason : failure.kind, options);
  }
}

export const refusalBodySchema = z.object({
  reason: z.custom<RefusalReason>((reason) => typeof reason === 'string'),
  values: z.record(z.string(), z.union([z.string(), z.number()])),
  message: z.string(),
});

const refusedCallSchema = z.object({ data: z.object({ refusal: refusalBodySchema }) });

/** Sorts whatever a call threw, or a socket's `refused` event, into what a screen can act on. */
export function toFailure(error: unknown): Failure {
  const source = isTRPCClientError(error) && error.cause ? error.cause : error;
  if (source instanceof RequestError) return source.failure;

  const refusal =
    refusedCallSchema.safeParse(error).data?.data.refusal ??
    refusalBodySchema.safeParse(error).data;
  return refusal ? { kind: 'refusal', refusal } : { kind: 'unexpected' };
}

/** The server was reached and broke, so the same call may work a moment later. */
export function isServerFault(error: unknown): boolean {
  return toFailure(error).kind === 'unexpected' || isRefusal(error, 'server:refusals.unexpected');
}

export function isRefusal(error: unknown, reason: RefusalReason): boolean {
  const failure = toFailure(error);
  return failure.kind === 'refusal' && failure.refusal.reason === reason;
}
