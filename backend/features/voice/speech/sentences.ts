const SENTENCE_END = /[.!?…。！？।]+["'”’»」』)]*/gu;

// A full stop after one of these is part of a number, an initial or a title.
const NOT_AN_END = /(?:\d|(?<![\p{L}\p{M}'’])(?:\p{sc=Latin}|Mrs?|Ms|Dra?|Sra?|Srta|Mme|St))\.$/u;

export function hasWords(text: string): boolean {
  return /[\p{L}\p{N}]/u.test(text);
}

/**
 * Takes the finished sentences off a growing text, without waiting to see what follows them.
 * Joined, the sentences and the rest are the text.
 */
export function takeSentences(text: string): { sentences: string[]; rest: string } {
  const sentences: string[] = [];
  let start = 0;

  for (const { 0: marks, index } of text.matchAll(SENTENCE_END)) {
    const sentence = text.slice(start, index + marks.length);
    if (!hasWords(sentence) || NOT_AN_END.test(sentence)) continue;
    sentences.push(sentence);
    start += sentence.length;
  }
  return { sentences, rest: text.slice(start) };
}
