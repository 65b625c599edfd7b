import * as z from 'zod';

const bodySchema = z.looseObject({
  messages: z.array(z.object({ role: z.string(), content: z.string() })).min(1),
  stream: z.boolean().default(false),
  response_format: z.object({ json_schema: z.looseObject({ name: z.string() }) }).optional(),
});

export interface TutorRequest {
  task: string | undefined;
  /** The last message, in which every task puts its input as JSON. */
  input: unknown;
  body: z.infer<typeof bodySchema>;
  authorization: string | undefined;
}

export function readRequest(json: unknown, authorization: string | undefined): TutorRequest {
  const body = bodySchema.parse(json);
  const input = parseInput(body.messages.at(-1)?.content ?? '');
  return { task: body.response_format?.json_schema.name, input, body, authorization };
}

function parseInput(content: string): unknown {
  try {
    return JSON.parse(content);
  } catch {
    return content;
  }
}
