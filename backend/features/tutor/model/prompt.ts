import * as z from 'zod';

import type { ModelMessage, ModelRequest } from '@/backend/ports/tutorModel';

// llama.cpp compiles a schema into a grammar, and fails or crawls on lengths and patterns.
const PORTABLE_KEYWORDS = new Set([
  'type',
  'properties',
  'required',
  'additionalProperties',
  'items',
  'enum',
  'anyOf',
]);

export interface Prompt<Answer = unknown> {
  task: string;
  /** Our own words only, describing the answer's fields. What a learner typed goes in `input`. */
  instructions: string;
  examples?: readonly { input: object; answer: object }[];
  /** Sent as JSON, so it stays quoted. Put what changes last: servers cache a prompt's start. */
  input: object;
  answerSchema: z.ZodType<Answer>;
  maxTokens: number;
}

export function toRequest(prompt: Prompt, signal?: AbortSignal): ModelRequest {
  const examples = (prompt.examples ?? []).flatMap(({ input, answer }): ModelMessage[] => [
    { role: 'user', content: JSON.stringify(input) },
    { role: 'assistant', content: JSON.stringify(answer) },
  ]);
  return {
    task: prompt.task,
    messages: [
      { role: 'system', content: prompt.instructions },
      ...examples,
      { role: 'user', content: JSON.stringify(prompt.input) },
    ],
    jsonSchema: toPortableSchema(prompt.answerSchema),
    maxTokens: prompt.maxTokens,
    signal,
  };
}

function toPortableSchema(schema: z.ZodType): Record<string, unknown> {
  const root = z.toJSONSchema(schema, { override: ({ jsonSchema }) => dropUnportable(jsonSchema) });
  delete root.$schema;
  return root;
}

function dropUnportable(jsonSchema: Record<string, unknown>): void {
  for (const keyword of Object.keys(jsonSchema)) {
    if (!PORTABLE_KEYWORDS.has(keyword)) delete jsonSchema[keyword];
  }
}
