import type { Context, MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import type * as z from 'zod';

import { parseInput, parseJson, Refusal } from '../platform/refusal';

// Room for 1,000 of the longest characters, each written as JSON escapes.
export const MAX_JSON_BYTES = 128 * 1024;

export function bodyUpTo(maxBytes: number): MiddlewareHandler {
  return bodyLimit({
    maxSize: maxBytes,
    onError() {
      const limitKb = Math.round(maxBytes / 1024);
      throw new Refusal('PAYLOAD_TOO_LARGE', 'server:refusals.tooLarge', { limitKb });
    },
  });
}

export async function readBody<Body>(c: Context, schema: z.ZodType<Body>): Promise<Body> {
  return parseInput(schema, parseJson(await c.req.text()));
}
