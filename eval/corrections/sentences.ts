import { readFile } from 'node:fs/promises';

import * as z from 'zod';

import { tidyText } from '@/domain/text';
import { langSchema } from '@/schemas/common';

const textSchema = z.string().overwrite(tidyText).min(1);
const sentenceSchema = z.object({
  lang: langSchema,
  text: textSchema,
  /** Each accepted version. A good sentence lists itself. */
  corrected: z.array(textSchema).min(1),
});
export type Sentence = z.infer<typeof sentenceSchema>;

export function isGood({ text, corrected }: Sentence): boolean {
  return corrected.includes(text);
}

export async function readSentences(files: readonly string[]): Promise<Sentence[]> {
  const sentences: Sentence[] = [];
  for (const file of files) {
    const lines = (await readFile(file, 'utf8')).split('\n').map((line) => line.trim());
    for (const [index, line] of lines.entries()) {
      if (line) sentences.push(parseSentence(line, `${file}:${index + 1}`));
    }
  }
  if (sentences.length === 0) throw new Error(`No sentences in ${files.join(', ')}`);
  return sentences;
}

function parseSentence(line: string, place: string): Sentence {
  try {
    return sentenceSchema.parse(JSON.parse(line));
  } catch {
    throw new Error(`${place}: expected {"lang": "es", "text": "…", "corrected": ["…"]}`);
  }
}
