import { TRPCError, type TRPC_ERROR_CODE_KEY } from '@trpc/server';
import * as z from 'zod';

import type { RefusalBody, RefusalReason, RefusalValues } from '@/schemas/refusal';

import type { Logger } from './logger';
import { texts } from './texts';

/** An expected "no". Throw it anywhere: HTTP, tRPC and the socket each pass it on. */
export class Refusal extends TRPCError {
  readonly body: RefusalBody;

  constructor(code: TRPC_ERROR_CODE_KEY, reason: RefusalReason, values: RefusalValues = {}) {
    const message = texts.t(reason, { defaultValue: reason, replace: values });
    super({ code, message });
    this.body = { reason, values, message };
  }
}

/** Also the answer for what belongs to someone else, so that an id reveals nothing. */
export function notFound(): Refusal {
  return new Refusal('NOT_FOUND', 'server:refusals.notFound');
}

export function invalidInput(detail: string): Refusal {
  return new Refusal('BAD_REQUEST', 'server:refusals.invalidInput', { detail });
}

export function tooFrequent(waitMs: number): Refusal {
  const retryAfterSeconds = Math.max(1, Math.ceil(waitMs / 1000));
  return new Refusal('TOO_MANY_REQUESTS', 'server:refusals.tooFrequent', { retryAfterSeconds });
}

function isRefusalReason(message: string): message is RefusalReason {
  return /^\w+:refusals\.\w+$/.test(message);
}

function refusalOfIssues([issue]: z.core.$ZodIssue[]): Refusal {
  if (issue && isRefusalReason(issue.message)) return new Refusal('BAD_REQUEST', issue.message);
  return invalidInput([issue?.path.join('.'), issue?.message].filter(Boolean).join(': '));
}

/** What to tell the caller about any error. One that nobody expected is logged, and not told. */
export function toRefusal(error: unknown, logger: Logger | undefined): Refusal {
  if (error instanceof Refusal) return error;
  logger?.error({ error }, 'unexpected failure');
  return new Refusal('INTERNAL_SERVER_ERROR', 'server:refusals.unexpected');
}

/** Unwraps what tRPC caught, or what it refused by itself. */
export function refusalOfCall(error: TRPCError, logger: Logger | undefined): Refusal {
  if (error instanceof Refusal) return error;
  if (error.code === 'INTERNAL_SERVER_ERROR') return toRefusal(error.cause, logger);
  if (error.cause instanceof z.ZodError) return refusalOfIssues(error.cause.issues);
  return new Refusal(error.code, 'server:refusals.invalidInput', { detail: error.message });
}

export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw invalidInput('it is not JSON');
  }
}

export function parseInput<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const parsed = schema.safeParse(input);
  if (!parsed.success) throw refusalOfIssues(parsed.error.issues);
  return parsed.data;
}
