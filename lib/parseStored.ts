import type * as z from 'zod';

/** What the device holds may be cut short, or from another version: then it counts as absent. */
export function parseStored<Value>(
  schema: z.ZodType<Value>,
  json: string | null | undefined
): Value | undefined {
  if (!json) return undefined;
  try {
    return schema.parse(JSON.parse(json));
  } catch {
    return undefined;
  }
}
