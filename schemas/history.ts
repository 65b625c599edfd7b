import * as z from 'zod';

import { idSchema, langSchema } from './common';
import { cursorSchema } from './paging';
import { sessionKindSchema, type AiSession } from './tutor';

export const historyPageSchema = z.object({
  lang: langSchema.optional(),
  kind: sessionKindSchema.optional(),
  cursor: cursorSchema,
});
export type HistoryPageRequest = z.infer<typeof historyPageSchema>;

export const savedSessionSchema = z.object({ id: idSchema });

export interface SessionSummary extends AiSession {
  /** How the learner's first message begins. */
  preview: string;
  correctionCount: number;
}
