import { getHTTPStatusCodeFromError } from '@trpc/server/http';
import type { Context } from 'hono';
import { HTTPException } from 'hono/http-exception';
import type { ContentfulStatusCode } from 'hono/utils/http-status';

import type { HttpEnv } from '../middleware/requestScope';
import { toRefusal, type Platform } from '../platform';
import { problemPage } from './views/layout';

const FORGED = 'That form did not come from this console, or is out of date. Nothing was done.';

interface Problem {
  status: ContentfulStatusCode;
  message: string;
}

export function problemOf({ logger }: Platform, error: unknown): Problem {
  if (error instanceof HTTPException) {
    return { status: error.status, message: error.status === 403 ? FORGED : error.message };
  }

  const refusal = toRefusal(error, logger);
  // tRPC gives every error a status of 400 or above.
  const status = getHTTPStatusCodeFromError(refusal) as ContentfulStatusCode;
  return { status, message: refusal.message };
}

export function answerProblem<Env extends HttpEnv>(error: Error, c: Context<Env>) {
  const { status, message } = problemOf(c.get('platform'), error);
  return c.html(problemPage(message), status);
}
