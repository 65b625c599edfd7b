import * as z from 'zod';

import { LANG_CODES } from '@/domain/languages';
import { LEVELS } from '@/domain/levels';
import { countCharacters, tidyLine, tidyText } from '@/domain/text';

import type { RefusalReason } from './refusal';

export const idSchema = z.uuid().toLowerCase();
export const langSchema = z.enum(LANG_CODES);
export const levelSchema = z.enum(LEVELS);

/** Chosen by the sender, so that a repeated request is recognised as the same one. */
export const clientIdSchema = z.string().regex(/^[\w.:-]{1,64}$/);

interface TextRule {
  min: number;
  max: number;
  /** Shown by the form and sent by the server when the length is outside the range. */
  reason: RefusalReason;
}

function withLength(schema: z.ZodString, { min, max, reason }: TextRule) {
  return schema.refine((text) => {
    const length = countCharacters(text);
    return length >= min && length <= max;
  }, reason);
}

/** Typed text that may span lines, such as a message. */
export function typedText(rule: TextRule) {
  return withLength(z.string().overwrite(tidyText), rule);
}

/** Typed text on one line, such as a name or a topic. */
export function typedLine(rule: TextRule) {
  return withLength(z.string().overwrite(tidyLine), rule);
}
