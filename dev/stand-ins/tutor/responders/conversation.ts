import * as z from 'zod';

import { languageNameSchema } from '../languages';

/** What the input of every conversational task holds. */
export const conversationInputSchema = z.object({
  language: languageNameSchema,
  explainIn: languageNameSchema,
  knows: z.array(languageNameSchema),
  conversation: z.array(z.object({ wren: z.string(), learner: z.string() }).partial()),
});
